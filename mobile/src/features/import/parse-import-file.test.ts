import { parseText } from '../../../test/import/parse-text';
import { parseImportFile } from './parse-import-file';

const ROWS = [
  ['Date', 'Odometer', 'FuelConsumed', 'Cost', 'IsFillToFull', 'MissedFuelUp', 'Notes'],
  ['2026-01-05', '8000', '40.125', '1234.5', 'True', 'False', '"Café, 2nd; ""exit"""'],
  ['2026-01-25', '8600', '38.5', '69.3', 'False', 'False', ''],
];

function joinRows(delimiter: string, rows = ROWS) {
  return rows.map((row) => row.join(delimiter)).join('\n');
}

const FILE = joinRows(',');
const EXPECTED_RESULT = {
  format: 'lubelogger',
  vehicles: [
    {
      entries: [
        {
          dateTime: '2026-01-05T00:00:00Z',
          odometer: 8000,
          quantity: 40.125,
          totalCost: 1234.5,
          full: true,
          note: 'Café, 2nd; "exit"',
        },
        {
          dateTime: '2026-01-25T00:00:00Z',
          odometer: 8600,
          quantity: 38.5,
          totalCost: 69.3,
          full: false,
          note: '',
        },
      ],
    },
  ],
  rowErrors: [],
  ambiguities: [],
};
const UNITS = { distanceUnit: 'km', quantityUnit: 'L' } as const;

function encodeText(text: string, encoding: BufferEncoding = 'utf8') {
  return new Uint8Array(Buffer.from(text, encoding));
}

describe('a file saved again by a spreadsheet', () => {
  it.each([
    ['semicolons', joinRows(';')],
    ['tabs', joinRows('\t')],
    ['a space after each comma', joinRows(', ')],
    ['decimal commas', joinRows(';').replaceAll('.', ',')],
    [
      'currency symbols and thousands separators',
      FILE.replace('1234.5', '"$1,234.50"').replace('8000', '"8,000"'),
    ],
    ['month-first dates', FILE.replace(/2026-01-(\d\d)/g, '1/$1/2026')],
    ['month names', FILE.replace(/2026-01-(\d\d)/g, '$1-Jan-26')],
    ['capitals', FILE.replace(/^.*|True|False/g, (text) => text.toUpperCase())],
    ['translated booleans', FILE.replaceAll('True', 'WAHR').replaceAll('False', 'FALSCH')],
    ['a BOM', `\ufeff${FILE}`],
    ['CR line ends', FILE.replaceAll('\n', '\r')],
    ['mixed line ends', FILE.replace('\n', '\r\n')],
    ['empty rows', `${FILE.replaceAll('\n', '\n\n')}\n,,,,,,\n  \n`],
    ['a title above the header', `Fuel log, 2026\n\n${joinRows(';')}`],
    ['a separator line', `sep=;\n${joinRows(';')}`],
    [
      'reordered columns',
      joinRows(
        ',',
        ROWS.map((row) => [...row].reverse()),
      ),
    ],
  ])('gives the same result with %s', (_, text) => {
    expect(parseText(text, UNITS)).toMatchObject(EXPECTED_RESULT);
  });
});

describe('a refused file', () => {
  const vehicleRows = Array.from({ length: 101 }, (_, index) => `\n2026-01-05,70,Van ${index}`);

  it.each([
    ['over 20 MB', () => new Uint8Array(20 * 1024 * 1024 + 1), 'fileTooLarge'],
    [
      'of 100,001 rows',
      () => encodeText(`Date,Total${'\n2026-01-05,70'.repeat(100_001)}`),
      'tooManyRows',
    ],
    [
      'of 101 vehicles',
      () => encodeText(`Date,Total,Vehicle${vehicleRows.join('')}`),
      'tooManyVehicles',
    ],
    ['in Windows-1252', () => encodeText(FILE, 'latin1'), 'unsupportedEncoding'],
    ['in UTF-16', () => encodeText(`\ufeff${FILE}`, 'utf16le'), 'unsupportedEncoding'],
    ['that is empty', () => new Uint8Array(), 'noRecords'],
    ['with only a header', () => encodeText(ROWS[0].join()), 'noRecords'],
    ['of prose', () => encodeText('Dear Sam,\nthe car is fine.'), 'noRecords'],
  ])('%s has one error with the reason', (_, createBytes, reason) => {
    expect(parseImportFile(createBytes())).toEqual({
      format: null,
      vehicles: [],
      rowErrors: [{ rowNumber: null, action: 'refused', reason }],
      ambiguities: [],
    });
  });
});
