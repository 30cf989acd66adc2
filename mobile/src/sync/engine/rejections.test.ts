import { buildEntry } from '../../../test/builders';
import { runInFlight } from '../../../test/sync/sync-device';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord, writeRecords } from '../../data/records/write-record';
import { listRejectedChanges } from '../../data/sync/push-repository';

const server = setUpSyncServer();
const entry = buildEntry({ quantity: 40 });
let deviceA;
let deviceB;

beforeEach(async () => {
  ({ deviceA, deviceB } = await createSyncedDevices(server, { entries: [entry] }));
  updateRecord(deviceA, 'entry', entry.id, { quantity: 501 });
});

it('uploads the valid records of a page that has a rejected one', async () => {
  const validEntry = buildEntry();
  writeRecords(deviceA, 'entry', [validEntry]);

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.findRecord('entry', validEntry.id)).not.toBeNull();
  expect(deviceA.countChanges()).toEqual({ pendingCount: 0, rejectedCount: 1 });
});

it("lists a rejected record with the server's message", async () => {
  await deviceA.runSync();

  expect(listRejectedChanges(deviceA.database, 10)).toMatchObject([
    {
      type: 'entry',
      record: { id: entry.id, quantity: 501 },
      rejection: { code: 'invalidRecord', message: expect.stringContaining('at most 500 L') },
    },
  ]);
});

it('does not push a rejected record again', async () => {
  await syncInOrder(deviceA, deviceA);

  expect(deviceA.requests.map((request) => request.changes.length)).toEqual([1, 0]);
});

it('queues a rejected record again when it is edited', async () => {
  await deviceA.runSync();

  updateRecord(deviceA, 'entry', entry.id, { quantity: 50 });
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.findRecord('entry', entry.id).quantity).toBe(50);
  expect(deviceA.countChanges().rejectedCount).toBe(0);
});

it('ignores the rejection of a version that was corrected in flight', async () => {
  deviceA.interceptRequests(
    runInFlight(() => updateRecord(deviceA, 'entry', entry.id, { quantity: 50 })),
  );

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.findRecord('entry', entry.id).quantity).toBe(50);
});

it.each([
  ['replaces a rejected record with a newer', '2027-03-22T09:42:00Z', 45],
  ['keeps a rejected record over an older', '2027-03-22T09:40:00Z', 501],
])('%s edit from another device', async (_, editTime, expectedQuantity) => {
  deviceB.clock.setTime(editTime);
  updateRecord(deviceB, 'entry', entry.id, { quantity: 45 });

  await syncInOrder(deviceA, deviceB, deviceA);

  expect(deviceA.findRecord('entry', entry.id).quantity).toBe(expectedQuantity);
});
