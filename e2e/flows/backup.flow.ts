import { readFile } from 'node:fs/promises';

import { buildEntry } from '../../mobile/test/builders';
import { expect, test } from '../support/app-test';
import { chooseBackupFile } from '../support/backup-page';

test('moves the data to a new phone through a backup file', async ({
  openApp,
  openSecondDevice,
  page,
}) => {
  await openApp({ route: '/backup', entries: [buildEntry()], settings: { currency: 'GBP' } });
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Back up now' }).click();
  const download = await downloadEvent;
  const newPhone = await openSecondDevice({ route: '/backup', isOnboarded: false });

  await chooseBackupFile(newPhone, await readFile(await download.path(), 'utf8'));
  await newPhone.getByRole('button', { name: 'Restore backup' }).click();

  await expect(newPhone.getByText('£12.50')).toBeVisible();
});
