import Papa from 'papaparse';

import { buildCharge, buildEntry, buildFuelType, buildVehicle } from '../../../../test/builders';
import { exportCsv } from '../../../../test/fixtures/export-csv';
import { MARCH_ENTRIES, SPECIAL_NOTES } from '../../../../test/fixtures/reports';
import { parseCsvHeader } from '../../../domain/reports/tankwatt-csv';
import { LANGUAGES } from '../../../i18n/languages';

async function exportRows(seed, settings) {
  return Papa.parse(await exportCsv(seed, settings), { header: true, skipEmptyLines: true }).data;
}

it('writes a BOM, a header and one CRLF-terminated row for each entry', async () => {
  expect(await exportCsv({ entries: MARCH_ENTRIES })).toBe(
    '\uFEFFDate,Time,Time zone (UTC),Vehicle,Fuel type,Odometer (km),Electric odometer (km),' +
      'Quantity (L),Unit,Unit price (EUR),Total (EUR),Full (1/0),Previous entry missed (1/0),' +
      'Note,Fuel type total (EUR),Grand total (EUR)\r\n' +
      '2027-03-01,08:00:00,UTC+01:00,Corolla,Diesel,10400,,40,L,1.25,50,1,0,,,\r\n' +
      '2027-03-12,17:30:00,UTC+01:00,Corolla,Diesel,10750,,36,L,1.25,45,1,0,,95,\r\n' +
      '2027-03-20,12:15:00,UTC+01:00,Corolla,E20,11000,,24,L,1.25,30,1,0,,30,125\r\n',
  );
});

it('writes values in the units in which they were typed', async () => {
  const entry = buildEntry({
    odometer: 10_001 * 1.609344,
    quantity: 10.567 * 3.785411784,
    unitPrice: 3.459 / 3.785411784,
  });

  const rows = await exportRows(
    { entries: [entry] },
    { distanceUnit: 'mi', volumeUnit: 'galUS', currency: 'USD' },
  );

  expect(rows).toMatchObject([
    { 'Odometer (mi)': '10001', 'Quantity (US gal)': '10.567', 'Unit price (USD)': '3.459' },
  ]);
});

it("leaves a REEV's kWh unconverted", async () => {
  const seed = { vehicles: [buildVehicle({ kind: 'reev' })], entries: [buildCharge()] };

  const rows = await exportRows(seed, { volumeUnit: 'galUS' });

  expect(rows).toMatchObject([
    { 'Quantity (US gal / kWh)': '40', Unit: 'kWh', 'Unit price (EUR)': '0.5' },
  ]);
});

it('tells a missing value from zero', async () => {
  const rows = await exportRows({ entries: [buildEntry({ quantity: null, totalCost: 0 })] });

  expect(rows).toMatchObject([
    { 'Quantity (L)': '', 'Total (EUR)': '0', 'Grand total (EUR)': '0' },
  ]);
});

it('keeps notes as text', async () => {
  const entries = SPECIAL_NOTES.map((note, index) =>
    buildEntry({ note, odometer: 10_400 + index }),
  );

  const rows = await exportRows({ entries });

  expect(rows.map((row) => row.Note)).toEqual(["'=1+1", ...SPECIAL_NOTES.slice(1)]);
});

it('guards vehicle and fuel type names against evaluation', async () => {
  const fuelType = buildFuelType({ name: '@home' });

  const rows = await exportRows({
    vehicles: [buildVehicle({ name: '=Van 1/2' })],
    fuelTypes: [fuelType],
    entries: [buildEntry({ fuelTypeId: fuelType.id })],
  });

  expect(rows).toMatchObject([{ Vehicle: "'=Van 1/2", 'Fuel type': "'@home" }]);
});

it('quotes a note that contains a semicolon', async () => {
  expect(await exportCsv({ entries: [buildEntry({ note: 'a;=1+1' })] })).toContain(',"a;=1+1",');
});

it.each(LANGUAGES)('writes a header that import recognizes in $englishName', async ({ code }) => {
  const [header] = Papa.parse(await exportCsv({ entries: MARCH_ENTRIES }, { language: code })).data;

  expect(parseCsvHeader(header)).toEqual({ distanceUnit: 'km', currency: 'EUR' });
});
