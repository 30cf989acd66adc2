import { getInitialRange } from './initial-range';

it.each([
  [{}, '2027-03-01', '2027-03-31'],
  [{ startDate: '2026-05-02', endDate: '2026-06-03' }, '2026-05-02', '2026-06-03'],
  [{ startDate: '2026-05-02' }, '2026-05-02', '2027-03-22'],
  [{ endDate: '2026-06-03' }, '2026-01-01', '2026-06-03'],
  [{ startDate: '2027-02-30', endDate: ['a', 'b'] }, '2027-03-01', '2027-03-31'],
])('completes the parameters %j as %s to %s', (parameters, startDate, endDate) => {
  expect(getInitialRange(parameters, '2027-03-22')).toEqual({ startDate, endDate });
});
