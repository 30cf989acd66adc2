import {
  buildEntry,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../mobile/test/builders';

export const OIL_CHANGE_REMINDER = buildReminder({
  title: 'Oil change',
  mode: 'both',
  dueDate: '2027-06-01',
  dueOdometer: 25_000,
  repeatDays: 365,
  repeatDistance: 10_000,
});

export const BRAKE_SERVICE = buildServiceRecord({
  title: 'Brakes',
  date: '2027-03-12',
  odometer: 23_900,
  cost: 284.5,
  note: 'Front pads and discs',
});

export const TYPICAL_RECORDS = {
  vehicles: [
    buildVehicle({ name: 'Deepal S07', startOdometer: 22_500 }),
    buildVehicle({ id: SECOND_VEHICLE_ID, startOdometer: 84_000 }),
  ],
  entries: [
    buildEntry({ dateTime: '2027-03-02T08:00:00Z', odometer: 23_100 }),
    buildEntry({ dateTime: '2027-03-22T08:00:00Z', odometer: 24_620 }),
  ],
  reminders: [
    OIL_CHANGE_REMINDER,
    buildReminder({ vehicleId: SECOND_VEHICLE_ID, title: 'Insurance', dueDate: '2027-03-17' }),
    buildReminder({ vehicleId: SECOND_VEHICLE_ID, title: 'Summer tyres', dueDate: '2027-03-30' }),
    buildReminder({ vehicleId: SECOND_VEHICLE_ID }),
    buildReminder({
      vehicleId: SECOND_VEHICLE_ID,
      title: 'Timing belt',
      mode: 'odometer',
      dueDate: null,
      dueOdometer: 120_000,
    }),
  ],
  serviceRecords: [
    BRAKE_SERVICE,
    buildServiceRecord({ title: 'Cabin filter', date: '2027-03-03', cost: 32 }),
    buildServiceRecord({ title: 'Tyres', date: '2026-11-02', cost: 640 }),
    buildServiceRecord({ vehicleId: SECOND_VEHICLE_ID, date: '2026-09-18', odometer: 78_020 }),
    buildServiceRecord({ title: 'Software update', date: '2026-08-07', cost: null }),
  ],
};

const LONG_TITLE = 'Replace the timing belt, the water pump and both tensioners';

export const LONG_REMINDER = buildReminder({
  title: LONG_TITLE,
  mode: 'both',
  dueDate: '2027-03-22',
  dueOdometer: 1_250_000,
  repeatDays: 1825,
  repeatDistance: 120_000,
});

export const LONG_RECORDS = {
  vehicles: [buildVehicle({ name: 'Mercedes-Benz Sprinter 319 CDI long base' })],
  reminders: [LONG_REMINDER, buildReminder({ title: LONG_TITLE, dueDate: '2031-09-28' })],
  serviceRecords: [
    buildServiceRecord({
      title: LONG_TITLE,
      date: '2027-03-22',
      odometer: 1_204_500,
      cost: 12_480_550.75,
    }),
  ],
};
