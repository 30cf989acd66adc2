import fc from 'fast-check';

import { buildEntry, buildFuelType, buildReminder, buildVehicle } from '../../../test/builders';
import {
  createSignedInDevice,
  dropRequest,
  dropResponse,
  forwardRequest,
  runInFlight,
} from '../../../test/sync/sync-device';
import { setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { writeRecords } from '../../data/records/write-record';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-DAY_MS, 0, DAY_MS];
const BUILDERS = {
  vehicle: buildVehicle,
  entry: buildEntry,
  fuelType: buildFuelType,
  reminder: buildReminder,
};
/** Shared by all record types and devices, so that most writes collide. */
const RECORD_IDS = [1, 2, 3].map((digit) => `aaaaaaaa-0000-4000-8000-00000000000${digit}`);
const INTERCEPTORS = { forwardRequest, dropRequest, dropResponse };

const deviceIndexArbitrary = fc.nat(CLOCK_SKEWS_MS.length - 1);
const writeArbitrary = fc.record({
  deviceIndex: deviceIndexArbitrary,
  type: fc.constantFrom(...Object.keys(BUILDERS)),
  id: fc.constantFrom(...RECORD_IDS),
  isDeletion: fc.constantFrom(false, false, false, true),
});
const syncArbitrary = fc.record({
  deviceIndex: deviceIndexArbitrary,
  interceptorName: fc.constantFrom('forwardRequest', ...Object.keys(INTERCEPTORS)),
  writesInFlight: fc.array(writeArbitrary, { maxLength: 3 }),
});
const stepArbitrary = fc.record({
  elapsedMs: fc.constantFrom(0, 1, 1000, 600_000),
  writes: fc.array(writeArbitrary, { maxLength: 3 }),
  concurrentSyncs: fc.uniqueArray(syncArbitrary, {
    selector: (sync) => sync.deviceIndex,
    maxLength: 3,
  }),
});

const server = setUpSyncServer();

function getVersion(record) {
  return record.name ?? record.title ?? record.note;
}

async function createSimulation() {
  const session = await server.createAccount();
  const devices = await Promise.all(
    CLOCK_SKEWS_MS.map(() => createSignedInDevice(server.url, session)),
  );
  const appliedWrites = [];
  const supersededVersions = [];

  function advanceTime(elapsedMs) {
    const timeMs = server.clock.now().getTime() + elapsedMs;
    server.clock.setTime(new Date(timeMs));
    devices.forEach(({ clock }, index) => clock.setTime(new Date(timeMs + CLOCK_SKEWS_MS[index])));
  }

  function applyWrite(write) {
    const { deviceIndex, type, id, isDeletion } = write;
    const device = devices[deviceIndex];
    const storedRecord = device.findRecord(type, id);
    if (isDeletion && storedRecord === null) return;
    if (storedRecord !== null) supersededVersions.push(getVersion(storedRecord));

    const version = `Version ${appliedWrites.length}`;
    const fields = { id, name: version, note: version, title: version, deleted: isDeletion };
    writeRecords(device, type, [BUILDERS[type](fields)]);
    appliedWrites.push(write);
  }

  async function runSync({ deviceIndex, interceptorName, writesInFlight }) {
    const applyWrites = runInFlight(() =>
      writesInFlight.forEach((write) => applyWrite({ ...write, deviceIndex })),
    );
    const device = devices[deviceIndex];
    device.interceptRequests((sendRequest) =>
      applyWrites(() => INTERCEPTORS[interceptorName](sendRequest)),
    );
    if (interceptorName === 'forwardRequest') await device.runSync();
    else await expect(device.runSync()).rejects.toThrow('Connection dropped');
  }

  async function runStep({ elapsedMs, writes, concurrentSyncs }) {
    advanceTime(elapsedMs);
    writes.forEach(applyWrite);
    await Promise.all(concurrentSyncs.map(runSync));
  }

  function listUndeletedWrites() {
    const deletions = appliedWrites.filter((write) => write.isDeletion);
    return appliedWrites.filter(
      ({ type, id }) => !deletions.some((deletion) => deletion.type === type && deletion.id === id),
    );
  }

  return { session, devices, runStep, listUndeletedWrites, supersededVersions };
}

it('converges three devices without losing a record or an edit under random writes and faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 12, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { session, devices, runStep, listUndeletedWrites, supersededVersions } =
      await createSimulation();
    const newDevice = await createSignedInDevice(server.url, session);

    for (const step of steps) await runStep(step);
    await syncInOrder(...devices, ...devices, newDevice);

    for (const device of devices) {
      expect(device.listAllRecords()).toEqual(newDevice.listAllRecords());
      expect(device.countChanges()).toEqual({ pendingCount: 0, rejectedCount: 0 });
    }
    for (const { type, id } of listUndeletedWrites()) {
      expect(newDevice.findRecord(type, id)).toMatchObject({ id, deleted: false });
    }
    for (const record of newDevice.listAllRecords()) {
      expect(supersededVersions).not.toContain(getVersion(record));
    }
  });

  await fc.assert(property, { seed: 20270322, numRuns: 40 });
}, 300_000);
