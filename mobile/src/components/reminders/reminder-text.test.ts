import { buildReminder } from '../../../test/builders';
import { createTestLocalization } from '../../../test/localization';
import { getReminderStatus } from '../../domain/reminders/status';
import {
  formatDueDetail,
  formatDueHeadline,
  formatRemainder,
  formatUpcomingDetail,
} from './reminder-text';

const today = '2027-03-22';
const context = { ...createTestLocalization(), today };

/** `dueValue` is a due date or a due odometer. The vehicle is at 24,620 km. */
function buildTrigger(dueValue: string | number) {
  const reminder = buildReminder(
    typeof dueValue === 'string'
      ? { dueDate: dueValue }
      : { mode: 'odometer', dueOdometer: dueValue },
  );
  const progress = { odometerKm: 24_620, readingDate: today, kmPerDay: 76 };
  return getReminderStatus({ reminder, vehicleName: 'Corolla' }, progress, today).nextTrigger;
}

it.each([
  ['2027-03-23', 'in 1 day'],
  ['2027-03-22', 'Due now'],
  ['2027-03-17', '5 days late'],
  [25_000, 'in 380\u00a0km'],
  [24_620, 'Due now'],
  [24_500, '120\u00a0km over'],
])('formats the remainder to %s as "%s"', (dueValue, expected) => {
  expect(formatRemainder(buildTrigger(dueValue), context)).toBe(expected);
});

it.each([
  ['2027-03-25', 'Tyres in 3 days', 'Due 25 March'],
  ['2027-03-22', 'Tyres due now', 'Due 22 March'],
  ['2026-12-01', 'Tyres overdue', 'Due 1 Dec 2026'],
  [25_000, 'Tyres in 380\u00a0km', 'Around 27 March at your pace'],
  [24_620, 'Tyres due now', 'Due at 24,620\u00a0km'],
  [24_500, 'Tyres overdue', 'Due at 24,500\u00a0km'],
])('describes the due value %s as "%s", "%s"', (dueValue, headline, detail) => {
  const trigger = buildTrigger(dueValue);

  expect(formatDueHeadline('Tyres', trigger, context)).toBe(headline);
  expect(formatDueDetail(trigger, context)).toBe(detail);
});

it.each([
  ['2027-05-14', 'Due 14 May, in 53 days'],
  [30_000, 'Due at 30,000\u00a0km, in 5,380\u00a0km'],
])('describes the upcoming value %s as "%s"', (dueValue, expected) => {
  expect(formatUpcomingDetail(buildTrigger(dueValue), context)).toBe(expected);
});
