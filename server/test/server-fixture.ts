import { createTestClient, type TestClient } from './test-client';
import { createTestClock, type TestClock } from './test-clock';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

export interface ServerFixture {
  clock: TestClock;
  getServer(): TestServer;
  createClient(token?: string): TestClient;
  /** Returns two signed-in clients of a new account. */
  createDevices(): Promise<[TestClient, TestClient]>;
}

/** Runs one server for the tests of the enclosing file or `describe` block. */
export function setUpServer(options: TestServerOptions = {}): ServerFixture {
  const clock = createTestClock();
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer({ clock, ...options });
  });
  beforeEach(() => clock.reset());
  afterAll(() => server.stop());

  return {
    clock,
    getServer: () => server,
    createClient: (token) => createTestClient(server.url, token),
    async createDevices() {
      const { token } = await server.createAccount();
      return [createTestClient(server.url, token), createTestClient(server.url, token)];
    },
  };
}
