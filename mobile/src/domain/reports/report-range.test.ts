import { findRangePreset, findReportRangeError, getPresetRange } from './report-range';

describe('getPresetRange', () => {
  it.each([
    ['thisMonth', '2027-03-22', '2027-03-01', '2027-03-31'],
    ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
    ['lastMonth', '2027-01-15', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-01-01', '2027-01-01', '2027-12-31'],
    ['lastYear', '2027-03-22', '2026-01-01', '2026-12-31'],
  ])('%s on %s is %s to %s', (preset, today, startDate, endDate) => {
    expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
  });
});

describe('findRangePreset', () => {
  it.each([
    ['2027-02-01', '2027-02-28', 'lastMonth'],
    ['2027-02-01', '2027-02-27', null],
  ])('matches %s to %s with %s', (startDate, endDate, expected) => {
    expect(findRangePreset({ startDate, endDate }, '2027-03-22')).toBe(expected);
  });
});

describe('findReportRangeError', () => {
  it.each([
    ['2027-03-01', '2027-03-01', null],
    ['2027-03-02', '2027-03-01', 'endBeforeStart'],
    ['2022-01-01', '2026-12-31', null],
    ['2022-01-01', '2027-01-01', 'tooLong'],
    ['2024-02-29', '2029-02-28', null],
    ['2024-02-29', '2029-03-01', 'tooLong'],
    ['2023-03-01', '2028-02-29', null],
  ])('gives %s to %s the error %s', (startDate, endDate, expected) => {
    expect(findReportRangeError({ startDate, endDate })).toBe(expected);
  });
});
