import { buildReminder } from '../../../test/builders';
import { getNextDueValues, getSuccessorId } from './successor';

const reminder = buildReminder({
  mode: 'both',
  dueDate: '2027-06-01',
  dueOdometer: 15_000,
  repeatDays: 30,
  repeatDistance: 10_000,
});

describe('getNextDueValues', () => {
  it.each([
    ['the logged service', { date: '2027-03-22', odometer: 15_300 }, '2027-04-21', 25_300],
    ['the due values without a service', null, '2027-07-01', 25_000],
    [
      'the due odometer without a reading',
      { date: '2027-03-22', odometer: null },
      '2027-04-21',
      25_000,
    ],
  ])('counts from %s', (_, service, dueDate, dueOdometer) => {
    expect(getNextDueValues(reminder, service)).toEqual({ mode: 'both', dueDate, dueOdometer });
  });

  it.each([
    [{ repeatDays: null }, { mode: 'odometer', dueDate: null, dueOdometer: 25_000 }],
    [{ repeatDistance: null }, { mode: 'date', dueDate: '2027-07-01', dueOdometer: null }],
  ])('drops the trigger that does not repeat with %o', (overrides, expected) => {
    expect(getNextDueValues({ ...reminder, ...overrides }, null)).toEqual(expected);
  });

  it('returns null without a repeat interval', () => {
    expect(getNextDueValues(buildReminder(), null)).toBeNull();
  });
});

it('derives a fixed successor id from the parent id', () => {
  expect(getSuccessorId('33333333-3333-4333-8333-333333333333')).toBe(
    '0d8e42e4-f7fb-57a1-b7d9-12d005dfdd2b',
  );
});
