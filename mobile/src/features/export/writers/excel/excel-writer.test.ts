import { ValueType, Workbook } from 'exceljs';

import { buildEntry, buildServiceRecord, buildVehicle } from '../../../../../test/builders';
import {
  buildReport,
  createReportContext,
  MARCH_ENTRIES,
  SPECIAL_NOTES,
} from '../../../../../test/fixtures/reports';
import { LANGUAGES } from '../../../../i18n/languages';
import { writeExcel } from './excel-writer';

async function exportWorkbook(seed, { settings, scope } = {}) {
  const bytes = await writeExcel(await buildReport(seed, scope), createReportContext(settings));
  return new Workbook().xlsx.load(Buffer.from(bytes));
}

/** Returns the cells below `header`. */
function readCells(workbook, sheetName, header) {
  const sheet = workbook.getWorksheet(sheetName);
  const columnNumber = sheet.getRow(1).values.indexOf(header);
  return sheet.getRows(2, sheet.rowCount - 1).map((row) => row.getCell(columnNumber));
}

function readValues(workbook, sheetName, header) {
  return readCells(workbook, sheetName, header).map((cell) => cell.value);
}

/** Maps the first value of each summary row to its last. */
function readSummary(workbook) {
  const rows = workbook.getWorksheet('Summary').getSheetValues().filter(Boolean);
  return Object.fromEntries(rows.map((values) => [values[1], values.at(-1)]));
}

describe('the entries sheet', () => {
  it('holds totals as numbers', async () => {
    const workbook = await exportWorkbook({ entries: MARCH_ENTRIES });

    expect(readValues(workbook, 'Entries', 'Total (EUR)')).toEqual([50, 45, 30]);
  });

  it.each([
    ['EUR', '#,##0.00'],
    ['JPY', '#,##0'],
    ['KWD', '#,##0.000'],
  ])('formats %s as %s', async (currency, expected) => {
    const workbook = await exportWorkbook({ entries: MARCH_ENTRIES }, { settings: { currency } });

    expect(readCells(workbook, 'Entries', `Total (${currency})`)[0].numFmt).toBe(expected);
  });

  it('holds the recorded local time as a date', async () => {
    const workbook = await exportWorkbook({
      entries: [buildEntry({ dateTime: '2027-03-31T18:00:00-07:00' })],
    });

    expect(readValues(workbook, 'Entries', 'Date')).toEqual([new Date('2027-03-31T18:00:00Z')]);
  });

  it("uses the user's units", async () => {
    const entries = [buildEntry({ odometer: 16_093.44 })];

    const workbook = await exportWorkbook({ entries }, { settings: { distanceUnit: 'mi' } });

    expect(readValues(workbook, 'Entries', 'Odometer (mi)')).toEqual([10_000]);
  });

  it('adds a column for electric readings', async () => {
    const workbook = await exportWorkbook({ entries: [buildEntry({ evOdometer: 4600 })] });

    expect(readValues(workbook, 'Entries', 'Electric odometer (km)')).toEqual([4600]);
  });

  it('has a frozen header with filters', async () => {
    const sheet = (await exportWorkbook({ entries: MARCH_ENTRIES })).getWorksheet('Entries');

    expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
    expect(sheet.autoFilter).toBe('A1:H4');
  });

  it('sets the width of every column', async () => {
    const sheet = (await exportWorkbook({ entries: MARCH_ENTRIES })).getWorksheet('Entries');

    expect(sheet.columns.map((column) => column.width)).toEqual([18, 22, 17, 12, 8, 20, 18, 50]);
  });

  it.each([...SPECIAL_NOTES, 'order_x0041_7'])('keeps the note %j as text', async (note) => {
    const workbook = await exportWorkbook({ entries: [buildEntry({ note })] });

    const [{ type, value }] = readCells(workbook, 'Entries', 'Note');
    expect({ type, value }).toEqual({ type: ValueType.String, value: note });
  });

  it('keeps emoji whole where the archive writer splits its input', async () => {
    const notes = Array.from({ length: 600 }, (_, index) => `${index}${'🚗'.repeat(95)}`);
    const entries = notes.map((note, index) => buildEntry({ note, odometer: 10_400 + index }));

    expect(readValues(await exportWorkbook({ entries }), 'Entries', 'Note')).toEqual(notes);
  });
});

describe('the summary sheet', () => {
  it('holds the figures and totals of the report', async () => {
    expect(readSummary(await exportWorkbook({ entries: MARCH_ENTRIES }))).toMatchObject({
      From: new Date('2027-03-01'),
      To: new Date('2027-03-31'),
      'Opening odometer (km)': 10_000,
      'Closing odometer (km)': 11_000,
      'Distance (km)': 1000,
      'Cost per 100 km (EUR)': 12.5,
      Diesel: 95,
      E20: 30,
      'Grand total': 125,
    });
  });

  it('names a vehicle whose name is not a valid sheet name', async () => {
    const workbook = await exportWorkbook({
      vehicles: [buildVehicle({ name: 'Van 1/2' })],
      entries: MARCH_ENTRIES,
    });

    expect(workbook.getWorksheet('Summary').getCell('A2').value).toBe('Van 1/2');
  });
});

describe('service records', () => {
  const seed = { entries: MARCH_ENTRIES, serviceRecords: [buildServiceRecord({ cost: 120 })] };
  const scope = { includesService: true };

  it('have no sheet by default', async () => {
    const { worksheets } = await exportWorkbook(seed);

    expect(worksheets.map((sheet) => sheet.name)).toEqual(['Summary', 'Entries']);
  });

  it('have their own sheet when they are included', async () => {
    expect(readValues(await exportWorkbook(seed, { scope }), 'Service', 'Total (EUR)')).toEqual([
      120,
    ]);
  });

  it('have their own total when they are included', async () => {
    expect(readSummary(await exportWorkbook(seed, { scope }))).toMatchObject({
      'Fuel and charging': 125,
      Service: 120,
      'Grand total': 245,
    });
  });

  it.each(LANGUAGES)(
    'give three $direction sheets in $englishName',
    async ({ code, direction }) => {
      const { worksheets } = await exportWorkbook(seed, { scope, settings: { language: code } });

      const directions = worksheets.map((sheet) => (sheet.views[0].rightToLeft ? 'rtl' : 'ltr'));
      expect(directions).toEqual([direction, direction, direction]);
    },
  );
});
