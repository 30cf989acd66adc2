import type { DateOrder } from '../parser/import-types';
import { parseDateTime, splitDateText } from './date-text';

function parseCell(cell: string, order: DateOrder = 'dmy') {
  const text = splitDateText(cell);
  return text && parseDateTime(text, order);
}

describe('a date in a cell', () => {
  it.each([
    '2024-01-31',
    '2024/1/31',
    '2024. 01. 31.',
    '2024年1月31日',
    '20240131',
    '31.01.2024',
    '31/1/24',
    '31 Jan 2024',
    '31-JAN-24',
    'Wednesday, January 31, 2024',
    '45322',
  ])('reads %s as the start of 31 January 2024', (cell) => {
    expect(parseCell(cell)).toBe('2024-01-31T00:00:00Z');
  });

  it.each([
    ['2024-01-31 18:05', '2024-01-31T18:05:00Z'],
    ['2024-01-31T18:05:09.250Z', '2024-01-31T18:05:09Z'],
    ['31/01/2024 6:05:09 PM', '2024-01-31T18:05:09Z'],
    ['31/01/2024 12:05 a.m.', '2024-01-31T00:05:00Z'],
    ['2024-01-31T18:05:09-07:00', '2024-01-31T18:05:09-07:00'],
    ['2024-01-31 18:05:09 UTC+05:45', '2024-01-31T18:05:09+05:45'],
    ['45322,75', '2024-01-31T18:00:00Z'],
    ['45322 18:05', '2024-01-31T18:05:00Z'],
  ])('reads the time of %s', (cell, expected) => {
    expect(parseCell(cell)).toBe(expected);
  });

  it.each([
    ['dmy', '2003-02-01'],
    ['mdy', '2003-01-02'],
    ['ymd', '2001-02-03'],
  ] as const)('reads 01/02/03 in the order %s as %s', (order, expected) => {
    expect(parseCell('01/02/03', order)).toBe(`${expected}T00:00:00Z`);
  });

  it.each([
    '31/02/2021',
    '2023-02-29',
    '2024-01-31 25:00',
    '2024-01-31 10:75',
    '1/2/3',
    '1899-12-30',
    'January 2024',
    'Total',
  ])('rejects %s', (cell) => {
    expect(parseCell(cell)).toBeNull();
  });
});
