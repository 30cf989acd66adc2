import { buildTableFile } from '../../../../test/import/files';
import { parseText } from '../../../../test/import/parse-text';
import type { ImportOptions } from './import-types';

function parseTable(text: string, options?: ImportOptions) {
  return parseText(text, {
    columns: { date: 0, odometer: 1, quantity: 2, totalCost: 3 },
    ...options,
  });
}

describe('the date order', () => {
  const AMBIGUOUS_ROW = '05/01/2026,8000,40,70';

  it('is asked when no date settles it', () => {
    expect(parseTable(buildTableFile(AMBIGUOUS_ROW)).ambiguities).toEqual([
      { kind: 'dateOrder', choices: ['dmy', 'mdy'], example: '05/01/2026' },
    ]);
  });

  it('follows the answer', () => {
    expect(parseTable(buildTableFile(AMBIGUOUS_ROW), { dateOrder: 'mdy' })).toMatchObject({
      entries: [{ dateTime: '2026-05-01T00:00:00Z' }],
      ambiguities: [],
    });
  });

  it('is settled by a later row', () => {
    const result = parseTable(buildTableFile(AMBIGUOUS_ROW, '05/25/2026,8600,40,70'));

    expect(result.ambiguities).toEqual([]);
    expect(result.entries[0].dateTime).toBe('2026-05-01T00:00:00Z');
  });

  it('is asked when rows contradict each other', () => {
    const file = buildTableFile(AMBIGUOUS_ROW, '05/25/2026,8600,40,70', '26/05/2026,9000,40,70');

    expect(parseTable(file).ambiguities).toMatchObject([{ kind: 'dateOrder' }]);
  });

  it('is not asked when every order gives the same date', () => {
    expect(parseTable(buildTableFile('05/05/2026,8000,40,70')).ambiguities).toEqual([]);
  });

  it('excludes year first when that gives a future date', () => {
    const result = parseTable(buildTableFile('31/01/26,8000,40,70'), { today: '2027-03-22' });

    expect(result).toMatchObject({
      entries: [{ dateTime: '2026-01-31T00:00:00Z' }],
      ambiguities: [],
    });
  });
});

describe('the decimal mark', () => {
  const AMBIGUOUS_ROW = '2026-01-05,8000,40,5.699';

  it('is asked when no number settles it', () => {
    expect(parseTable(buildTableFile(AMBIGUOUS_ROW)).ambiguities).toEqual([
      { kind: 'decimalMark', choices: ['.', ','], example: '5.699' },
    ]);
  });

  it('follows the answer', () => {
    expect(
      parseTable(buildTableFile(AMBIGUOUS_ROW), { decimalMark: ',' }).entries[0].totalCost,
    ).toBe(5699);
  });

  it('is settled by a quantity, which never has thousands', () => {
    expect(parseTable(buildTableFile('2026-01-05,8.000,"33,330",5.699'))).toMatchObject({
      entries: [{ odometer: 8000, quantity: 33.33, totalCost: 5699 }],
      ambiguities: [],
    });
  });

  it('is asked when numbers contradict each other', () => {
    const file = buildTableFile(AMBIGUOUS_ROW, '2026-02-03,8600,"38,5",69.3');

    expect(parseTable(file).ambiguities).toMatchObject([{ kind: 'decimalMark' }]);
  });
});

describe('the units', () => {
  it('are asked as US or UK for a bare gallon', () => {
    expect(parseTable('Date,Miles,Gallons,Total\n2026-01-05,5000,10,35').ambiguities).toMatchObject(
      [{ kind: 'quantityUnit', choices: ['galUS', 'galUK'] }],
    );
  });

  it('are taken from the cells when the header has none', () => {
    expect(parseTable('Date,Odometer,Quantity,Total\n2026-01-05,5000 mi,18 kWh,5')).toMatchObject({
      entries: [{ kind: 'charge', odometer: 8046.72, quantity: 18 }],
      ambiguities: [],
    });
  });

  it('follow an option instead of the header', () => {
    const result = parseTable(buildTableFile('2026-01-05,5000,40,70'), { distanceUnit: 'mi' });

    expect(result.entries[0].odometer).toBe(8046.72);
  });
});
