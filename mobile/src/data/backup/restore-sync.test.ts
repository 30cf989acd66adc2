import { buildEntry } from '../../../test/builders';
import { buildBackup } from '../../../test/fixtures/backups';
import { createSyncedDevices, setUpSyncServer, syncInOrder } from '../../../test/sync/sync-server';
import { updateRecord } from '../records/write-record';
import { restoreBackup } from './restore-backup';

const server = setUpSyncServer();
const entry = buildEntry();

it("sends a restored record to the account's other device", async () => {
  const { deviceA, deviceB } = await createSyncedDevices(server);

  restoreBackup(deviceA, buildBackup({ entry: [entry] }));
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.findRecord('entry', entry.id)).toEqual(entry);
});

it('undeletes a record on the device that deleted it', async () => {
  const { deviceA, deviceB } = await createSyncedDevices(server, { entries: [entry] });
  updateRecord(deviceB, 'entry', entry.id, { deleted: true });
  await syncInOrder(deviceB, deviceA);

  restoreBackup(deviceA, buildBackup({ entry: [entry] }));
  await syncInOrder(deviceA, deviceB);

  expect(deviceB.findRecord('entry', entry.id).deleted).toBe(false);
});
