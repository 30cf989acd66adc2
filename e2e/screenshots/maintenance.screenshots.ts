import { buildReminder } from '../../mobile/test/builders';
import type { AppScenario } from '../support/preview-page';
import { expect, test } from '../support/screenshot-test';
import {
  BRAKE_SERVICE,
  LONG_RECORDS,
  LONG_REMINDER,
  OIL_CHANGE_REMINDER,
  TYPICAL_RECORDS,
} from './maintenance-records';

const REMINDER_ROUTE = `/reminders/${OIL_CHANGE_REMINDER.id}`;
const SERVICE_ROUTE = `/service-records/${BRAKE_SERVICE.id}`;

const STATIC_SCENARIOS: Record<string, AppScenario> = {
  'calendar-empty': { route: '/maintenance' },
  'calendar-no-vehicle': { route: '/maintenance', vehicles: [] },
  'calendar-loading': { route: '/maintenance', faults: { stallReads: 'service_records' } },
  'calendar-error': { route: '/maintenance', faults: { failReads: 'service_records' } },
  'calendar-long-text': { route: '/maintenance?notifications=denied', ...LONG_RECORDS },
  'calendar-rtl': { route: '/maintenance', layoutDirection: 'rtl', ...TYPICAL_RECORDS },
  'card-due': TYPICAL_RECORDS,
  'card-upcoming': { reminders: [buildReminder()], entries: TYPICAL_RECORDS.entries },
  'reminder-edit': { route: `${REMINDER_ROUTE}?notifications=denied`, ...TYPICAL_RECORDS },
  'reminder-long-text': { route: `/reminders/${LONG_REMINDER.id}`, ...LONG_RECORDS },
  'reminder-closed': {
    route: REMINDER_ROUTE,
    reminders: [{ ...OIL_CHANGE_REMINDER, state: 'done' }],
  },
  'reminder-not-found': { route: REMINDER_ROUTE },
  'service-edit': { route: SERVICE_ROUTE, ...TYPICAL_RECORDS },
  'service-loading': { route: SERVICE_ROUTE, faults: { stallReads: 'service_records' } },
  'service-error': { route: SERVICE_ROUTE, faults: { failReads: 'service_records' } },
  'history-filled': { route: '/service-records', ...TYPICAL_RECORDS },
  'history-long-text': { route: '/service-records', ...LONG_RECORDS },
  'history-empty': { route: '/service-records' },
  'history-loading': { route: '/service-records', faults: { stallReads: 'service_records' } },
  'history-error': { route: '/service-records', faults: { failReads: 'service_records' } },
};

for (const [name, scenario] of Object.entries(STATIC_SCENARIOS)) {
  test(name, async ({ openApp, capture }) => {
    await openApp(scenario);
    await capture(`maintenance/${name}`, { isFullLength: true });
  });
}

test('calendar, Done and the prefilled service', async ({ openApp, page, capture }) => {
  await openApp({ route: '/maintenance', ...TYPICAL_RECORDS });
  await capture('maintenance/calendar-filled', { isFullLength: true });

  await page.getByRole('button', { name: /27 March, Estimate/ }).click();
  await capture('maintenance/calendar-day');

  await page.getByRole('button', { name: 'Mark Oil change done' }).click();
  await page.getByText('Marked done').locator('..').getByText('Log service').click();
  await expect(page.getByLabel('Title')).toHaveValue('Oil change');
  await capture('maintenance/service-prefilled');
});

test('calendar in another month', async ({ openApp, page, capture }) => {
  await openApp({ route: '/maintenance', ...TYPICAL_RECORDS });
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: 'Mark Insurance done' }).click();
  await capture('maintenance/calendar-done');
});

test('new reminder', async ({ openApp, page, capture }) => {
  await openApp({ route: '/reminders/new', ...TYPICAL_RECORDS });
  await capture('maintenance/reminder-new');

  await page.getByRole('radio', { name: 'Both' }).click();
  await page.getByRole('button', { name: 'Save reminder' }).click();
  await capture('maintenance/reminder-invalid');

  await page.getByRole('button', { name: /^Repeat/ }).click();
  await page.getByRole('radio', { name: '180 days' }).click();
  await capture('maintenance/reminder-repeat-sheet');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Advance notice/ }).click();
  await capture('maintenance/reminder-notice-sheet');
});

test('new service', async ({ openApp, page, capture }) => {
  await openApp({ route: '/service-records/new', ...TYPICAL_RECORDS });
  await page.getByLabel('Cost').fill('1.2.3');
  await page.getByRole('button', { name: 'Save service' }).click();
  await capture('maintenance/service-invalid');

  await page.getByRole('button', { name: /^Mark reminder done/ }).click();
  await capture('maintenance/service-reminder-sheet');
});
