import { Workbook } from 'exceljs';

import { MARCH_ENTRIES } from '../../mobile/test/fixtures/reports';
import { expect, test } from '../support/app-test';

test('writes a workbook with the bundled exceljs while offline', async ({
  openApp,
  page,
  context,
}) => {
  await openApp({ route: '/export', entries: MARCH_ENTRIES });
  await context.setOffline(true);

  await page.getByRole('radio', { name: 'Excel' }).click();
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share Excel' }).click();
  const download = await downloadEvent;

  const workbook = await new Workbook().xlsx.readFile(await download.path());
  expect(workbook.getWorksheet('Summary')?.lastRow?.getCell('E').value).toBe(125);
});
