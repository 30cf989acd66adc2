import { expect, test } from '@playwright/test';

import { LANGUAGES } from '../../mobile/src/i18n/languages';
import { SPECIAL_NOTES } from '../../mobile/test/fixtures/reports';
import { buildLongReport, buildOversizedReport, printReport } from '../support/report-pdf';

const SAMPLES = [
  { name: '300 entries on A4', regionCode: 'IE', createReport: buildLongReport },
  { name: '300 entries on Letter', regionCode: 'US', createReport: buildLongReport },
  { name: 'the longest names and notes', regionCode: 'US', createReport: buildOversizedReport },
  {
    name: 'notes of 100 lines',
    regionCode: 'US',
    createReport: () => buildLongReport({ entryCount: 20, getNote: () => 'a\n'.repeat(100) }),
  },
];

function countPdfPages(pdf: Buffer): number {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}

for (const { name, regionCode, createReport } of SAMPLES) {
  test(`prints ${name} without a page overflowing`, async ({ page }) => {
    const pdf = await printReport(page, await createReport(), {}, regionCode);

    expect(countPdfPages(pdf)).toBe(await page.locator('.page').count());
  });
}

test('prints every language without a page overflowing', async ({ page }) => {
  const report = await buildLongReport({ entryCount: 50 });

  for (const { code } of LANGUAGES) {
    const pdf = await printReport(page, report, { language: code }, 'IE');

    expect.soft(countPdfPages(pdf), code).toBe(await page.locator('.page').count());
  }
});

test('shows notes as they were typed', async ({ page }) => {
  const report = await buildLongReport({
    entryCount: SPECIAL_NOTES.length,
    getNote: (index) => SPECIAL_NOTES[index] ?? '',
  });

  await printReport(page, report, {}, 'IE');

  const notes = page.locator('table').first().locator('.note bdi');
  expect(await notes.allInnerTexts()).toEqual(SPECIAL_NOTES);
});
