import fc from 'fast-check';

import {
  DISTANCE_INPUT,
  formatNumberInput,
  getAmountInput,
  getUnitPriceInput,
  INTEGER_INPUT,
  parseNumberInput,
  QUANTITY_INPUT,
} from './number-input';

const FORMATS = {
  integer: INTEGER_INPUT,
  odometer: DISTANCE_INPUT,
  quantity: QUANTITY_INPUT,
  'EUR total': getAmountInput('EUR'),
  'JPY total': getAmountInput('JPY'),
  'KWD total': getAmountInput('KWD'),
  'EUR price': getUnitPriceInput('EUR'),
  'KRW price': getUnitPriceInput('KRW'),
  'IDR price': getUnitPriceInput('IDR'),
};

describe('parseNumberInput', () => {
  it.each([
    ['60.28', 'quantity', 60.28],
    ['60,28', 'quantity', 60.28],
    ['12,345', 'quantity', 12.345],
    ['2,179', 'EUR price', 2.179],
    ['4.337', 'KWD total', 4.337],
    ['10400,5', 'odometer', 10_400.5],
    ['0.125', 'KRW price', 0.125],
    [',5', 'quantity', 0.5],
    ['40.', 'quantity', 40],
  ] as const)('reads the separator of %s in a %s as the decimal mark', (text, field, expected) => {
    expect(parseNumberInput(text, FORMATS[field])).toBe(expected);
  });

  it.each([
    ['10,400', 'odometer', 10_400],
    ['10.400', 'odometer', 10_400],
    ['5,699', 'JPY total', 5699],
    ['1.250', 'EUR total', 1250],
    ['1,650', 'KRW price', 1650],
    ['10.000', 'IDR price', 10_000],
  ] as const)('reads the separator of %s in a %s as grouping', (text, field, expected) => {
    expect(parseNumberInput(text, FORMATS[field])).toBe(expected);
  });

  it.each([
    ['1,234.56', 1234.56],
    ['1.234,56', 1234.56],
    ['1\u202f234,56', 1234.56],
    ['1’234.56', 1234.56],
    ['1.234.567', 1_234_567],
    ['12,34,567.5', 1_234_567.5],
    [' 50 ', 50],
  ])('reads the grouped number %s', (text, expected) => {
    expect(parseNumberInput(text, FORMATS['EUR total'])).toBe(expected);
  });

  it.each(['٦٠٫٢٨', '٦٠،٢٨', '۶۰٫۲۸', '६०.२८', '৬০.২৮', '๖๐.๒๘', '６０．２８'])(
    'reads the non-Latin digits of %s',
    (text) => {
      expect(parseNumberInput(text, QUANTITY_INPUT)).toBe(60.28);
    },
  );

  it('rounds half up to the decimals of the field', () => {
    expect(parseNumberInput('1.00005', FORMATS['EUR price'])).toBe(1.0001);
  });

  it.each(['', ' ', '.', 'abc', '-5', '1e3', '0x10', '1.2.3', '1,,5', '4 0', '1.234.56', '40 L'])(
    'returns null for "%s"',
    (text) => {
      expect(parseNumberInput(text, QUANTITY_INPUT)).toBeNull();
    },
  );

  it('returns null for a number beyond the floating point range', () => {
    expect(parseNumberInput('9'.repeat(400), QUANTITY_INPUT)).toBeNull();
  });
});

describe('formatNumberInput', () => {
  it.each([
    [10_400, 'odometer', 'en-GB', '10,400'],
    [10_400, 'odometer', 'de-DE', '10.400'],
    [50, 'EUR total', 'en-GB', '50.00'],
    [1650, 'EUR price', 'en-GB', '1650.00'],
    [171.125, 'KRW price', 'en-GB', '171.1250'],
    [null, 'quantity', 'en-GB', ''],
  ] as const)('writes %s in a %s for %s as "%s"', (value, field, locale, expected) => {
    expect(formatNumberInput(value, FORMATS[field], locale)).toBe(expected);
  });

  it.each(
    'en-US en-IN de-DE de-CH de-AT fr-FR es-ES pt-PT sv-SE ar-EG fa-IR ur-IN he-IL bn-BD mr-IN my-MM th-TH-u-nu-thai'.split(
      ' ',
    ),
  )('writes text that parses to the same value in %s', (locale) => {
    const property = fc.property(
      fc.constantFrom(...Object.values(FORMATS)),
      fc.nat({ max: 9_999_999 }),
      fc.nat({ max: 4 }),
      (format, digits, scale) => {
        const value = digits / 10 ** Math.min(scale, format.maximumDecimals);

        expect(parseNumberInput(formatNumberInput(value, format, locale), format)).toBe(value);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
