import { startTestServer, type TestServer } from '../../../server/test/test-server';
import { createFakeClock } from '../fakes/fake-clock';
import type { SeedRecords } from '../test-database';
import { createSignedInDevice } from './sync-device';

/** Runs the real server on PostgreSQL for the tests of one file, on the devices' initial time. */
export function setUpSyncServer() {
  const clock = createFakeClock();
  const initialTime = clock.now();
  const server = { clock } as TestServer & { clock: typeof clock };

  beforeAll(async () => {
    Object.assign(server, await startTestServer({ clock }), { clock });
  }, 60_000);
  beforeEach(() => clock.setTime(initialTime));
  afterAll(() => server.stop());

  return server;
}

/** Returns two devices of a new account that have both synchronized `seed`. */
export async function createSyncedDevices(server: TestServer, seed: SeedRecords = {}) {
  const session = await server.createAccount();
  const deviceA = await createSignedInDevice(server.url, session, seed);
  const deviceB = await createSignedInDevice(
    server.url,
    await server.createSession(session.account.email),
  );
  await syncInOrder(deviceA, deviceB);
  deviceA.requests.length = 0;
  deviceB.requests.length = 0;
  return { session, deviceA, deviceB };
}

export async function syncInOrder(...devices: { runSync: () => Promise<void> }[]): Promise<void> {
  for (const device of devices) await device.runSync();
}
