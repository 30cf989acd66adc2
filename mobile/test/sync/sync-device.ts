import {
  RECORD_TYPES,
  type RecordType,
  type Session,
  type SyncRequest,
  type SyncResponse,
} from '@tankwatt/contract';

import { findRecord } from '../../src/data/records/record-store';
import { countChanges } from '../../src/data/sync/push-repository';
import { createApiClient } from '../../src/sync/api/api-client';
import { ApiError } from '../../src/sync/api/api-error';
import { startSession } from '../../src/sync/session/sign-in';
import { createSyncClient } from '../../src/sync/sync-client';
import { createFakeTokenStore } from '../fakes/fake-token-store';
import { createTestDataContext, listStoredRecords, type SeedRecords } from '../test-database';

/** Runs in place of one sync request. `sendRequest` performs the real one. */
export type Interceptor = (sendRequest: () => Promise<SyncResponse>) => Promise<SyncResponse>;

export const forwardRequest: Interceptor = (sendRequest) => sendRequest();

export const dropRequest: Interceptor = async () => {
  throw new ApiError({ code: 'unreachable', message: 'Connection dropped by the test' });
};

export const dropResponse: Interceptor = async (sendRequest) => {
  await sendRequest();
  return dropRequest(sendRequest);
};

/** Runs `action` after the server has answered and before the device receives the response. */
export function runInFlight(action: () => unknown): Interceptor {
  return async (sendRequest) => {
    try {
      return await sendRequest();
    } finally {
      await action();
    }
  };
}

/** A signed-out sync client with its own SQLite database, clock and token store. */
export async function createDevice(apiUrl: string, seed: SeedRecords = {}) {
  const context = await createTestDataContext(seed);
  const { database } = context;
  const apiClient = createApiClient(apiUrl);
  const requests: SyncRequest[] = [];
  const interceptors: Interceptor[] = [];

  const client = createSyncClient({
    ...context,
    tokenStore: createFakeTokenStore(),
    apiClient: {
      ...apiClient,
      syncPage: (token, request) => {
        requests.push(request);
        const intercept = interceptors.shift() ?? forwardRequest;
        return intercept(() => apiClient.syncPage(token, request));
      },
    },
  });

  function listRecords(type: RecordType) {
    return listStoredRecords(database, type);
  }

  return {
    ...client,
    ...context,
    requests,
    runSync: client.engine.runSync,
    /** Applies one interceptor to each of the next requests. */
    interceptRequests: (...nextInterceptors: Interceptor[]) =>
      interceptors.push(...nextInterceptors),
    findRecord: <Type extends RecordType>(type: Type, id: string) => findRecord(database, type, id),
    listRecords,
    listAllRecords: () => RECORD_TYPES.flatMap(listRecords),
    countChanges: () => countChanges(database),
  };
}

export async function createSignedInDevice(
  apiUrl: string,
  session: Session,
  seed: SeedRecords = {},
) {
  const device = await createDevice(apiUrl, seed);
  await startSession(device, session);
  return device;
}
