import { API_PATHS, syncResponseSchema, type SyncResponse } from '@tankwatt/contract';
import { randomBytes } from 'node:crypto';

export interface TestResponse {
  status: number;
  headers: Headers;
  body: unknown;
}

export interface TestClient {
  /** The cursor that `sync` sends. Each response replaces it. */
  cursor: string | null;
  sendRawRequest(path: string, init: RequestInit): Promise<TestResponse>;
  sendRequest(method: string, path: string, body?: unknown): Promise<TestResponse>;
  post(path: string, body?: unknown): Promise<TestResponse>;
  /** Exchanges one page, and throws unless the response matches the contract. */
  sync(changes?: unknown[]): Promise<SyncResponse>;
}

/** Each client claims its own documentation IPv6 subnet, so it has its own IP rate limits. */
export function createTestClient(serverUrl: string, token?: string): TestClient {
  const subnet = [randomBytes(2), randomBytes(2)].map((bytes) => bytes.toString('hex')).join(':');
  const clientHeaders = {
    'x-forwarded-for': `2001:db8:${subnet}::1`,
    ...(token === undefined ? {} : { authorization: `Bearer ${token}` }),
  };

  const client: TestClient = {
    cursor: null,

    async sendRawRequest(path, init) {
      const headers = { ...clientHeaders, ...init.headers };
      const response = await fetch(serverUrl + path, { ...init, headers });
      const text = await response.text();
      const body: unknown = text === '' ? null : JSON.parse(text);
      return { status: response.status, headers: response.headers, body };
    },

    sendRequest(method, path, body) {
      if (body === undefined) return client.sendRawRequest(path, { method });
      const headers = { 'content-type': 'application/json' };
      return client.sendRawRequest(path, { method, headers, body: JSON.stringify(body) });
    },

    post: (path, body) => client.sendRequest('POST', path, body),

    async sync(changes = []) {
      const { status, body } = await client.post(API_PATHS.sync, {
        cursor: client.cursor,
        changes,
      });
      if (status !== 200) throw new Error(`POST /sync returned ${status}: ${JSON.stringify(body)}`);
      const response = syncResponseSchema.parse(body);
      client.cursor = response.cursor;
      return response;
    },
  };
  return client;
}
