import { buildReminder } from '../../../test/builders';
import { compareReminderStatuses, getCalendarDates, getReminderStatus } from './status';

const TODAY = '2027-03-22';

function buildStatus(reminderOverrides, progressOverrides = {}) {
  return getReminderStatus(
    { reminder: buildReminder(reminderOverrides), vehicleName: 'Corolla' },
    { odometerKm: 14_000, readingDate: TODAY, kmPerDay: 50, ...progressOverrides },
    TODAY,
  );
}

describe('urgency', () => {
  it.each([
    ['2027-03-26', 'upcoming'],
    ['2027-03-25', 'due'],
    ['2027-03-22', 'due'],
    ['2027-03-21', 'overdue'],
  ])('of due date %s with 3 notice days is %s', (dueDate, expected) => {
    expect(buildStatus({ dueDate }).urgency).toBe(expected);
  });

  it.each([
    [14_501, 'upcoming'],
    [14_500, 'due'],
    [14_000, 'due'],
    [13_999, 'overdue'],
  ])('of due odometer %i at 14,000 km is %s', (dueOdometer, expected) => {
    expect(buildStatus({ mode: 'odometer', dueOdometer }).urgency).toBe(expected);
  });
});

describe('next trigger in both mode', () => {
  it.each([
    ['the earlier estimate', '2027-06-01', 15_000, 'odometer'],
    ['the earlier due date', '2027-04-01', 15_000, 'date'],
    ['the overdue odometer', '2027-03-23', 13_000, 'odometer'],
    ['the overdue date', '2027-03-01', 14_100, 'date'],
  ])('is %s', (_, dueDate, dueOdometer, expected) => {
    expect(buildStatus({ mode: 'both', dueDate, dueOdometer }).nextTrigger?.kind).toBe(expected);
  });
});

describe('estimated date', () => {
  const reminder = { mode: 'odometer', dueOdometer: 15_000 };

  it.each([
    ['divides the remaining distance by the pace', {}, ['2027-04-11']],
    ['counts from the date of the reading', { readingDate: '2027-03-12' }, ['2027-04-01']],
    ['is never in the past', { readingDate: '2027-01-10' }, [TODAY]],
    ['is absent without a pace', { kmPerDay: null }, []],
    ['is absent when it is more than ten years ahead', { kmPerDay: 0.1 }, []],
    ['is absent once the due odometer has been passed', { odometerKm: 15_001 }, []],
  ])('%s', (_, progress, expected) => {
    expect(getCalendarDates(buildStatus(reminder, progress))).toEqual(expected);
  });

  it('appears beside a later due date', () => {
    const status = buildStatus({ ...reminder, mode: 'both', dueDate: '2027-06-01' });

    expect(getCalendarDates(status)).toEqual(['2027-04-11', '2027-06-01']);
  });

  it('does not appear after an earlier due date', () => {
    const status = buildStatus({ ...reminder, mode: 'both', dueDate: '2027-04-01' });

    expect(getCalendarDates(status)).toEqual(['2027-04-01']);
  });
});

it('sorts by urgency, then date, then remaining distance', () => {
  const noPace = { kmPerDay: null };
  const statuses = [
    buildStatus({ title: 'no due value', dueDate: null }),
    buildStatus({ title: 'far odometer', mode: 'odometer', dueOdometer: 30_000 }, noPace),
    buildStatus({ title: 'near odometer', mode: 'odometer', dueOdometer: 20_000 }, noPace),
    buildStatus({ title: 'June', dueDate: '2027-06-01' }),
    buildStatus({ title: 'April', dueDate: '2027-04-01' }),
    buildStatus({ title: 'due', mode: 'odometer', dueOdometer: 14_200 }, noPace),
    buildStatus({ title: 'overdue', dueDate: '2027-03-01' }),
  ];

  const titles = statuses.sort(compareReminderStatuses).map(({ reminder }) => reminder.title);

  expect(titles).toEqual([
    'overdue',
    'due',
    'April',
    'June',
    'near odometer',
    'far odometer',
    'no due value',
  ]);
});
