import type { Entry, Reminder, ServiceRecord } from '@tankwatt/contract';

import { addDaysToDate, getRecordedDate, toIsoDate, type IsoDate } from '../../src/domain/dates';
import { SEED_SYNC_FIELDS } from '../seed-settings';
import { DEMO_VEHICLE_IDS, getDemoId } from './demo-vehicles';

const { reev, gas, electric } = DEMO_VEHICLE_IDS;

const SERVICES = [
  { vehicleId: reev, daysAgo: 5, title: 'Tyre rotation', cost: 35, note: '' },
  { vehicleId: reev, daysAgo: 205, title: 'Oil change', cost: 119, note: '0W-20 and a new filter' },
  { vehicleId: gas, daysAgo: 13, title: 'Wiper blades', cost: 27.9, note: '' },
  { vehicleId: gas, daysAgo: 96, title: 'Brake pads', cost: 214.5, note: 'Front axle' },
  { vehicleId: gas, daysAgo: 341, title: 'Inspection', cost: 89, note: '' },
  { vehicleId: electric, daysAgo: 150, title: 'Cabin filter', cost: 42, note: '' },
];

function findLastOdometer(entries: Entry[], vehicleId: string, date: IsoDate): number {
  const lastEntry = entries.findLast(
    (entry) => entry.vehicleId === vehicleId && getRecordedDate(entry.dateTime) <= date,
  );
  return lastEntry?.odometer ?? 0;
}

export function buildDemoServiceRecords(entries: Entry[], now: Date): ServiceRecord[] {
  return SERVICES.map(({ daysAgo, ...service }) => {
    const date = addDaysToDate(toIsoDate(now), -daysAgo);
    return {
      id: getDemoId(`service/${service.title}`),
      date,
      odometer: findLastOdometer(entries, service.vehicleId, date),
      reminderId: null,
      ...service,
      ...SEED_SYNC_FIELDS,
    };
  });
}

export function buildDemoReminders(entries: Entry[], now: Date): Reminder[] {
  const today = toIsoDate(now);
  const reminders = [
    {
      vehicleId: reev,
      title: 'Oil change',
      mode: 'odometer',
      dueOdometer: findLastOdometer(entries, reev, today) + 380,
      repeatDistance: 15_000,
    },
    {
      vehicleId: gas,
      title: 'Inspection',
      mode: 'date',
      dueDate: addDaysToDate(today, 24),
      repeatDays: 365,
    },
    {
      vehicleId: electric,
      title: 'Brake fluid',
      mode: 'both',
      dueDate: addDaysToDate(today, 70),
      dueOdometer: findLastOdometer(entries, electric, today) + 4200,
    },
  ] as const;

  return reminders.map((reminder) => ({
    id: getDemoId(`reminder/${reminder.title}`),
    dueDate: null,
    dueOdometer: null,
    repeatDays: null,
    repeatDistance: null,
    noticeDays: 3,
    noticeDistance: 500,
    state: 'scheduled',
    ...reminder,
    ...SEED_SYNC_FIELDS,
  }));
}
