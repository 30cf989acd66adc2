import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { buildReport, MARCH_ENTRIES } from '../../mobile/test/fixtures/reports';
import { buildLongReport, buildOversizedReport, printReport } from '../support/report-pdf';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots/report-pdf');
const LANGUAGE_CODES = (process.env.REPORT_LANGUAGES ?? 'en').split(',');

const SAMPLES = [
  {
    name: '3-entries',
    regionCode: 'IE',
    createReport: () => buildReport({ entries: MARCH_ENTRIES }),
  },
  { name: '300-entries', regionCode: 'IE', createReport: buildLongReport },
  { name: 'oversized-letter', regionCode: 'US', createReport: buildOversizedReport },
];

for (const language of LANGUAGE_CODES) {
  for (const { name, regionCode, createReport } of SAMPLES) {
    test(`PDF ${name} in ${language}`, async ({ page }) => {
      const pdf = await printReport(page, await createReport(), { language }, regionCode);

      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.${language}`);
      mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
      writeFileSync(`${outputPath}.pdf`, pdf);
      execFileSync('pdftoppm', ['-png', '-r', '96', `${outputPath}.pdf`, outputPath]);
    });
  }
}
