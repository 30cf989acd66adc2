import type { Page } from '@playwright/test';

import { buildEntry, buildVehicle } from '../../mobile/test/builders';
import { buildFuelioFile, buildLubeLoggerFile } from '../../mobile/test/import/files';
import { expect, test } from '../support/screenshot-test';
import { chooseFile } from '../support/user-actions';

const LONG_NAME = 'Volkswagen Transporter T6.1 Kombi 4M LWB';
const TWO_WEEKS_MS = 14 * 86_400_000;

function buildLog(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => {
    const date = new Date(Date.parse('2019-06-03') + index * TWO_WEEKS_MS)
      .toISOString()
      .slice(0, 10);
    return `${date},${12_000 + index * 420},34.5,1,58.62,,,0,1,0,1.699`;
  });
}

function buildHistoryFile() {
  const log = buildLog(200);
  log[35] = '31/02/2021,26700,34.5,1,58.62,,,0,1,0,1.699';
  log[91] = '2022-11-28,5022,34.5,1,58.62,,,0,1,0,1.699';
  return buildFuelioFile({ log });
}

async function chooseImportFile(page: Page, content: string | Buffer) {
  await chooseFile(page.getByRole('button', { name: /^Choose/ }), 'Fuel log.csv', content);
}

test('start, preview and done', async ({ openApp, page, capture, setFaults }) => {
  await openApp({
    route: '/import',
    vehicles: [buildVehicle({ name: 'Deepal S07', kind: 'reev' })],
  });
  await capture('import/start');

  await chooseImportFile(page, buildHistoryFile());
  await expect(page.getByText('Import 199 fill-ups')).toBeVisible();
  await capture('import/preview');

  await setFaults({ failWrites: true });
  await page.getByText('Import 199 fill-ups').click();
  await expect(page.getByText(/Couldn't save/)).toBeVisible();
  await capture('import/save-error');
  await expect(page.getByText(/Couldn't save/)).toBeHidden();

  await setFaults({});
  await page.getByText('Import 199 fill-ups').click();
  await expect(page.getByText('Your history is here')).toBeVisible();
  await capture('import/done');
});

test('sheets', async ({ openApp, page, capture }) => {
  await openApp({ route: '/import', vehicles: [buildVehicle({ name: LONG_NAME })] });
  await chooseImportFile(page, buildHistoryFile());

  await page.getByRole('button', { name: /^Add to/ }).click();
  await capture('import/target-sheet');
  await page.getByRole('radio', { name: LONG_NAME }).click();

  await page.getByRole('button', { name: /^Units in file/ }).click();
  await capture('import/units-sheet');
});

test('questions', async ({ openApp, page, capture }) => {
  await openApp({ route: '/import' });
  await chooseImportFile(page, buildLubeLoggerFile('5/8/2026,"20,400",8,16,True,False,'));
  await page.getByRole('radio', { name: 'Month first' }).click();
  await capture('import/questions');
});

test('a spreadsheet of several vehicles', async ({ openApp, page, capture }) => {
  await openApp({ route: '/import', vehicles: [buildVehicle({ name: LONG_NAME })] });
  const rows = [
    'Date,Car,Km,Fuel,Litres,kWh,Bayar (IDR),Driver,Comments',
    `2026-01-05,${LONG_NAME},8000,Pertamax Turbo,70,,1050000,Sari,Jakarta`,
    `2026-01-05,${LONG_NAME},8000,Pertamax Turbo,70,,1050000,Sari,Jakarta`,
    `2026-01-19,${LONG_NAME},8420,Public fast charger, motorway,,12,30000,Sari,`,
    `2026-01-26,${LONG_NAME},8610,EV,,12,30000,Sari,`,
    '2026-02-02,Scooter,500,95,4,,52000,Adi,',
  ];
  await chooseImportFile(page, rows.join('\n'));
  await expect(page.getByText('Match the columns')).toBeVisible();
  await capture('import/columns');

  await page.getByRole('button', { name: /^Bayar/ }).click();
  await capture('import/column-sheet');
  await page.getByRole('radio', { name: 'Total' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('The file has amounts in IDR')).toBeVisible();
  await capture('import/preview-long', { isFullLength: true });
});

test('incomplete columns', async ({ openApp, page, capture }) => {
  await openApp({ route: '/import' });
  await chooseImportFile(page, '2026-01-05,8000,40,70');
  await expect(page.getByText('Match the columns')).toBeVisible();
  await capture('import/columns-invalid');
});

test('nothing new', async ({ openApp, page, capture }) => {
  const entry = buildEntry({
    dateTime: '2019-06-03T00:00:00Z',
    odometer: 12_000,
    totalCost: 58.62,
  });
  await openApp({ route: '/import', entries: [entry] });
  await chooseImportFile(page, buildFuelioFile({ log: buildLog(1), costs: [] }));
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await capture('import/nothing-new');
});

test('progress', async ({ openApp, page, capture }) => {
  await openApp({ route: '/import' });
  // Stops the chunked work midway by dropping the timer that would start its next chunk.
  await page.evaluate(() => {
    const scheduleTimer = window.setTimeout;
    function scheduleUntilMidway(handler: TimerHandler, delayMs?: number) {
      const percentage = Number(document.querySelector('[aria-valuenow]')?.ariaValueNow);
      return delayMs === 0 && percentage >= 40 ? 0 : scheduleTimer(handler, delayMs);
    }
    Object.assign(window, { setTimeout: scheduleUntilMidway });
  });
  await chooseImportFile(page, buildFuelioFile({ log: buildLog(10_000) }));
  await expect(page.getByText('Reading the file')).toBeVisible();
  await capture('import/progress');
});

test('refusals', async ({ openApp, page, capture }) => {
  const refusals = [
    ['too-large', Buffer.alloc(21 * 1024 * 1024), /larger than 20 MB/],
    ['too-many-rows', '1,2\n'.repeat(100_002), /more than 100,000 rows/],
    ['encoding', Buffer.from('Datum;Währung', 'latin1'), /isn't UTF-8 text/],
    ['no-records', 'Date,Total', /no rows with a date/],
  ] as const;
  await openApp({ route: '/import' });

  for (const [name, content, message] of refusals) {
    await chooseImportFile(page, content);
    await expect(page.getByText(message)).toBeVisible();
    await capture(`import/refused-${name}`);
  }
});
