import { buildVehicle } from '../../../test/builders';
import { createFakeFileAccess } from '../../../test/fakes/fake-file-access';
import { buildReport, createReportContext, MARCH_ENTRIES } from '../../../test/fixtures/reports';
import { shareReport } from './share-report';

async function shareMarchReport(format, vehicleName = 'Corolla') {
  const report = await buildReport({
    vehicles: [buildVehicle({ name: vehicleName })],
    entries: MARCH_ENTRIES,
  });
  const fileAccess = createFakeFileAccess();
  await shareReport(report, { format, context: createReportContext(), fileAccess });
  return [...fileAccess.sharedFiles, ...fileAccess.sharedPdfs];
}

it.each([
  ['Corolla', 'tankwatt-corolla-2027-03-01-2027-03-31.pdf'],
  ['Van 1/2', 'tankwatt-van-1-2-2027-03-01-2027-03-31.pdf'],
  ['../Škoda: "A" #1 100%?', 'tankwatt-škoda-a-1-100-2027-03-01-2027-03-31.pdf'],
  ['รถตู้', 'tankwatt-รถตู้-2027-03-01-2027-03-31.pdf'],
  ['🏎️', 'tankwatt-2027-03-01-2027-03-31.pdf'],
])('names the report of %s %s', async (vehicleName, name) => {
  expect(await shareMarchReport('pdf', vehicleName)).toMatchObject([{ name }]);
});

it.each([
  ['csv', 'text/csv'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
])('shares a .%s file as %s', async (format, mimeType) => {
  const name = `tankwatt-corolla-2027-03-01-2027-03-31.${format}`;

  expect(await shareMarchReport(format)).toMatchObject([{ name, mimeType }]);
});
