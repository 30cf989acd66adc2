import type { DecimalMark } from '../parser/import-types';
import { parseNumberText, splitNumberText } from './number-text';

function parseCell(cell: string, decimalMark: DecimalMark = '.') {
  const text = splitNumberText(cell);
  return text && parseNumberText(text, decimalMark);
}

describe('a number in a cell', () => {
  it.each([
    ['60.28', 60.28],
    ['60,28', 60.28],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['3562,418', 3562.418],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1’234.50', 1234.5],
    ['1,23,456.5', 123_456.5],
    ['1.234.567', 1_234_567],
    ['$1,234.50', 1234.5],
    ['R$ 58,89', 58.89],
    ['Rs.120', 120],
    ['72,49 €', 72.49],
    ['45,- Kč', 45],
    ['CHF 59.–', 59],
    ['EUR 50', 50],
    ['40 L', 40],
    ['6.199E+00', 6.199],
    ['４０．５', 40.5],
    ['٤٠٫٥', 40.5],
    ['46.30099999999999', 46.301],
    ['-5', -5],
    ['($5.00)', -5],
    ['5.00-', -5],
  ])('reads %s as %d', (cell, expected) => {
    expect(parseCell(cell)).toBe(expected);
  });

  it.each([
    'NaN',
    'Infinity',
    'n/a',
    '#DIV/0!',
    'about 40',
    '40 or 50',
    '1.2.3',
    '12%',
    '2026-01-05',
  ])('rejects %s', (cell) => {
    expect(parseCell(cell)).toBeNull();
  });

  it.each([
    ['.', 1.234],
    [',', 1234],
  ] as const)('reads 1.234 with the decimal mark %s as %d', (decimalMark, expected) => {
    expect(parseCell('1.234', decimalMark)).toBe(expected);
  });
});
