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
    'mié 31/01/2024',
    'Mi 31.01.24',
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
    ['31.1.2024 18.05', '2024-01-31T18:05:00Z'],
    ['2024. 1. 31. 오후 6:05:09', '2024-01-31T18:05:09Z'],
    ['31/01/24 18.05', '2024-01-31T18:05:00Z'],
    ['2024-01-31 18 h 05', '2024-01-31T18:05:00Z'],
    ['31/1/24, 6:05 μ.μ.', '2024-01-31T18:05:00Z'],
    ['2024. 1. 31. PM 6:05', '2024-01-31T18:05:00Z'],
    ['2024/1/31 上午 12:05', '2024-01-31T00:05:00Z'],
    ['45322,75', '2024-01-31T18:00:00Z'],
    ['45322 18:05', '2024-01-31T18:05:00Z'],
  ])('reads the time of %s', (cell, expected) => {
    expect(parseCell(cell)).toBe(expected);
  });

  it.each([
    ['15-déc.-24', '2024-12-15'],
    ['15. März 2024', '2024-03-15'],
    ['15. marraskuuta 2024', '2024-11-15'],
    ['martes, 15 de octubre de 2024', '2024-10-15'],
    ['mar 15/10/2024', '2024-10-15'],
    ['15 мая 2024 г.', '2024-05-15'],
    ['15 июн. 2024 г.', '2024-06-15'],
    ['15 Sept 2024', '2024-09-15'],
  ])('reads the month of %s', (cell, expected) => {
    expect(parseCell(cell)).toBe(`${expected}T00:00:00Z`);
  });

  it('rejects a name that is a different month in two languages', () => {
    expect(parseCell('15 listopada 2024')).toBeNull();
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
    '5 Jan 11 12',
    'Total',
  ])('rejects %s', (cell) => {
    expect(parseCell(cell)).toBeNull();
  });
});
