import {
  buildEntry,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
} from '../../mobile/test/builders';
import { buildBackupText, buildSettingRecords } from '../../mobile/test/fixtures/backups';
import { chooseBackupFile } from '../support/backup-page';
import { expect, test } from '../support/screenshot-test';

const entries = Array.from({ length: 1284 }, () => buildEntry());
const backupText = buildBackupText({
  setting: buildSettingRecords({ currency: 'THB' }),
  vehicle: [buildVehicle()],
  entry: entries,
  serviceRecord: [buildServiceRecord(), buildServiceRecord()],
  reminder: [buildReminder()],
});

test('creating a backup', async ({ openApp, page, capture, setFaults }) => {
  await openApp({ route: '/backup' });
  await capture('backup/never');

  await setFaults({ failReads: 'entries' });
  await page.getByRole('button', { name: 'Back up now' }).click();
  await expect(page.getByText("Couldn't create backup")).toBeVisible();
  await capture('backup/create-failed');

  await setFaults({});
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('22 March 2027')).toBeVisible();
  await capture('backup/created');
});

test('refused files', async ({ openApp, page, capture }) => {
  await openApp({ route: '/backup' });
  const contentsByState = {
    'not-backup': 'Date,Odometer',
    truncated: backupText.slice(0, 1000),
    'newer-version': buildBackupText({}, 2),
    damaged: buildBackupText({ entry: [buildEntry({ totalCost: -1 })] }),
  };
  for (const [state, content] of Object.entries(contentsByState)) {
    await chooseBackupFile(page, content);
    await expect(page.getByText("Couldn't restore")).toBeVisible();
    await capture(`backup/${state}`);
  }

  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  await fileChooserEvent;
  await capture('backup/checking');
});

test('restoring on a new phone', async ({ openApp, page, capture, setFaults }) => {
  await openApp({ route: '/backup', isOnboarded: false });
  await capture('backup/new-phone');

  await chooseBackupFile(page, backupText);
  await expect(page.getByText('What will change')).toBeVisible();
  await capture('backup/preview');

  await setFaults({ failWrites: true });
  await page.getByRole('button', { name: 'Restore backup' }).click();
  await expect(page.getByText("Couldn't restore")).toBeVisible();
  await capture('backup/restore-failed');
});

test('merging into existing data', async ({ openApp, page, capture }) => {
  const [edited, deletedOnDevice, deletedInBackup] = [buildEntry(), buildEntry(), buildEntry()];
  const updatedAt = '2027-03-01T00:00:00.000Z';
  await openApp({
    route: '/backup',
    entries: [edited, { ...deletedOnDevice, deleted: true }, deletedInBackup],
  });

  await chooseBackupFile(
    page,
    buildBackupText({
      setting: buildSettingRecords({ currency: 'THB' }),
      vehicle: [buildVehicle()],
      entry: [
        ...entries,
        { ...edited, updatedAt },
        deletedOnDevice,
        { ...deletedInBackup, updatedAt, deleted: true },
      ],
    }),
  );
  await expect(page.getByText('What will change')).toBeVisible();
  await capture('backup/preview-merge', { isFullLength: true });

  await page.getByRole('button', { name: 'Close' }).click();
  await chooseBackupFile(page, buildBackupText({ vehicle: [buildVehicle()], entry: [edited] }));
  await expect(page.getByText('already has everything')).toBeVisible();
  await capture('backup/up-to-date');
});
