import { buildEntry } from '../../../test/builders';
import { dropRequest, forwardRequest, runInFlight } from '../../../test/sync/sync-device';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord, writeRecords } from '../../data/records/write-record';

const server = setUpSyncServer();
const entries = Array.from({ length: 2001 }, () => buildEntry());
let deviceA, deviceB;

beforeEach(async () => {
  ({ deviceA, deviceB } = await createSyncedDevices(server));
  writeRecords(deviceA, 'entry', entries);
});

it('requests the next page before it stores the previous one', async () => {
  let pendingCountAtSecondRequest;
  deviceA.interceptRequests(forwardRequest, (sendRequest) => {
    pendingCountAtSecondRequest = deviceA.countChanges().pendingCount;
    return sendRequest();
  });

  await deviceA.runSync();

  expect(pendingCountAtSecondRequest).toBe(2001);
});

it('stores the previous page when the next request fails', async () => {
  deviceA.interceptRequests(forwardRequest, dropRequest);

  await expect(deviceA.runSync()).rejects.toThrow('Connection dropped');

  expect(deviceA.countChanges().pendingCount).toBe(1001);
});

it('discards the previous page when the run is cancelled during the next request', async () => {
  deviceA.interceptRequests(forwardRequest, (sendRequest) => {
    deviceA.engine.cancelSync();
    return dropRequest(sendRequest);
  });

  await deviceA.runSync();

  expect(deviceA.countChanges().pendingCount).toBe(2001);
});

it.each([
  ['previous', 0],
  ['current', 1000],
  ['next', 2000],
])('pushes an edit made during a request to a row of the %s page', async (_, entryIndex) => {
  const { id } = entries[entryIndex];
  deviceA.interceptRequests(
    forwardRequest,
    runInFlight(() => updateRecord(deviceA, 'entry', id, { note: 'Edited' })),
  );

  await syncInOrder(deviceA, deviceB);

  expect(deviceB.findRecord('entry', id).note).toBe('Edited');
});
