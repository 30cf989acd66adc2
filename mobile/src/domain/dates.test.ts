import {
  addDaysToDate,
  addMonthsToMonth,
  countDaysBetween,
  getMonthRange,
  getRecordedDate,
} from './dates';

it('keeps 31 March 18:00 in Los Angeles in March', () => {
  expect(getRecordedDate('2027-03-31T18:00:00-07:00')).toBe('2027-03-31');
});

it('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
});

it('subtracts months across a year boundary', () => {
  expect(addMonthsToMonth('2027-03', -5)).toBe('2026-10');
});

it('counts the days to an earlier date as negative', () => {
  expect(countDaysBetween('2027-03-02', '2027-02-27')).toBe(-3);
});

it.each([
  ['9999-12-30', 365, '9999-12-31'],
  ['0000-01-02', -3, '0000-01-01'],
])('stops %s plus %d days at %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});
