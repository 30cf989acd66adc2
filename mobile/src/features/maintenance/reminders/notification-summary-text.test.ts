import { buildReminder } from '../../../../test/builders';
import { createTestLocalization } from '../../../../test/localization';
import { formatNotificationSummary } from './notification-summary-text';

const context = { ...createTestLocalization(), today: '2027-03-22' };
const state = {
  now: new Date('2027-03-22T09:41:00Z'),
  odometerKm: 20_000,
  notifiedThresholdKey: null,
  isPermissionDenied: false,
};
const schedule = buildReminder({ mode: 'both', dueDate: '2027-06-01', dueOdometer: 25_000 });

it.each([
  [{ mode: 'date' }, "We'll remind you on 29 May at 09:00."],
  [{ mode: 'odometer' }, "We'll remind you when you log 24,500\u00a0km or more."],
  [
    { mode: 'both' },
    "We'll remind you on 29 May at 09:00 or at 24,500\u00a0km, whichever comes first.",
  ],
  [{ dueDate: '2027-03-25' }, "We'll remind you as soon as you save."],
  [{ dueOdometer: 20_500 }, "We'll remind you as soon as you save."],
])('summarizes %o as "%s"', (overrides, expected) => {
  expect(formatNotificationSummary({ ...schedule, ...overrides }, state, context)).toBe(expected);
});

it('promises no notification for a threshold that has been notified', () => {
  const notifiedState = { ...state, notifiedThresholdKey: 'odometer:24500.000' };

  expect(formatNotificationSummary(schedule, notifiedState, context)).toMatch(
    /^We've already reminded you/,
  );
});

it('promises no immediate notification while the permission is denied', () => {
  const deniedState = { ...state, odometerKm: 24_600, isPermissionDenied: true };

  expect(formatNotificationSummary(schedule, deniedState, context)).toBe(
    "We'll remind you as soon as notifications are on.",
  );
});
