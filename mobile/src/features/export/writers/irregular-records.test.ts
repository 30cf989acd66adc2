import { IRREGULAR_RECORDS } from '../../../../test/fixtures/irregular-records';
import { buildReport, createReportContext } from '../../../../test/fixtures/reports';
import { writeCsv } from './csv-writer';
import { writePdf } from './pdf/pdf-writer';

it.each(['JPY', 'KWD'])(
  'writes only numbers in %s for records that no form allows',
  async (currency) => {
    const report = await buildReport(IRREGULAR_RECORDS, { includesService: true });
    const context = createReportContext({ currency, distanceUnit: 'mi', volumeUnit: 'galUS' });

    const csv = await writeCsv(report, context);
    const { html } = await writePdf(report, context);

    expect(csv + html).not.toMatch(/\b(NaN|Infinity|undefined|null)\b/);
  },
);
