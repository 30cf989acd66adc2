import fc from 'fast-check';

import {
  buildCsvHeader,
  formatCsvUtcOffset,
  parseCsvHeader,
  parseCsvQuantityUnit,
} from './tankwatt-csv';

const units = { distanceUnit: 'mi', currency: 'THB' };

describe('parseCsvHeader', () => {
  it('recognizes the header whatever its labels are', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (label) => {
        expect(parseCsvHeader(buildCsvHeader(() => label, units, ['L']))).toEqual(units);
      }),
      { seed: 5 },
    );
  });

  it('recognizes a label that has parentheses of its own', () => {
    expect(parseCsvHeader(buildCsvHeader(() => 'Stand (E)', units, ['L']))).toEqual(units);
  });

  it('ignores letter case', () => {
    const header = buildCsvHeader(() => 'Label', units, ['L']).map((cell) => cell.toLowerCase());

    expect(parseCsvHeader(header)).toEqual(units);
  });

  it('rejects a header from which a column was removed', () => {
    expect(parseCsvHeader(buildCsvHeader(() => 'Label', units, ['L']).slice(1))).toBeNull();
  });
});

describe('parseCsvQuantityUnit', () => {
  it.each([
    ['l', 'L'],
    ['US gal', 'galUS'],
    [' KWH ', 'kWh'],
    ['kg', null],
  ])('reads "%s" as %s', (cell, expected) => {
    expect(parseCsvQuantityUnit(cell)).toBe(expected);
  });
});

describe('formatCsvUtcOffset', () => {
  it.each([
    ['2027-03-31T18:00:00-07:00', 'UTC-07:00'],
    ['2027-03-31T18:00:00Z', 'UTC'],
  ])('writes %s as %s', (dateTime, expected) => {
    expect(formatCsvUtcOffset(dateTime)).toBe(expected);
  });
});
