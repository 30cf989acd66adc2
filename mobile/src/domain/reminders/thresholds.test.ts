import { buildReminder } from '../../../test/builders';
import { toStoredDistance } from '../units';
import { getNoticeTime, hasReachedNoticeOdometer } from './thresholds';

describe('getNoticeTime', () => {
  it.each([
    ['2027-06-01', 3, '2027-05-29T09:00:00Z'],
    ['2027-06-01', 0, '2027-06-01T09:00:00Z'],
    ['2028-03-01', 1, '2028-02-29T09:00:00Z'],
    ['2028-01-02', 7, '2027-12-26T09:00:00Z'],
  ])('maps due date %s with %i notice days to %s', (dueDate, noticeDays, expected) => {
    expect(getNoticeTime(buildReminder({ dueDate, noticeDays }))).toEqual(new Date(expected));
  });

  it('ignores the due date in odometer mode', () => {
    expect(getNoticeTime(buildReminder({ mode: 'odometer', dueDate: '2027-06-01' }))).toBeNull();
  });
});

describe('hasReachedNoticeOdometer', () => {
  it.each([
    [14_499, false],
    [14_500, true],
    [14_600, true],
    [16_000, true],
  ])('at %i km, with 15,000 km due and 500 km notice, is %s', (odometerKm, expected) => {
    const reminder = buildReminder({ mode: 'odometer', dueOdometer: 15_000 });

    expect(hasReachedNoticeOdometer(reminder, odometerKm)).toBe(expected);
  });

  it.each([
    [14_999.9, false],
    [15_000, true],
  ])('at %d mi, with 15,500 mi due and 500 mi notice, is %s', (odometerMiles, expected) => {
    const reminder = buildReminder({
      mode: 'odometer',
      dueOdometer: toStoredDistance(15_500, 'mi'),
      noticeDistance: toStoredDistance(500, 'mi'),
    });

    expect(hasReachedNoticeOdometer(reminder, toStoredDistance(odometerMiles, 'mi'))).toBe(
      expected,
    );
  });

  it('ignores the due odometer in date mode', () => {
    const reminder = buildReminder({ mode: 'date', dueOdometer: 15_000 });

    expect(hasReachedNoticeOdometer(reminder, 20_000)).toBe(false);
  });
});
