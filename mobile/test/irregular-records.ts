import { RECORD_LIMITS } from '@tankwatt/contract';

import {
  buildCharge,
  buildEntry,
  buildReminder,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from './builders';

const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

/** Valid records that no form produces, but that can arrive by sync, import, restore or Undo. */
export const IRREGULAR_RECORDS = {
  vehicles: [
    buildVehicle({ defaultFuelTypeId: UNKNOWN_ID }),
    buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Volt', kind: 'reev', startEvOdometer: 50_000 }),
  ],
  entries: [
    buildCharge({ odometer: null, fuelTypeId: UNKNOWN_ID, quantity: null, totalCost: 0 }),
    buildEntry({ vehicleId: UNKNOWN_ID }),
    buildEntry({ dateTime: '0000-01-01T00:00:00+14:00' }),
    buildEntry({ dateTime: '2027-02-10T08:00:00Z', odometer: RECORD_LIMITS.odometerKm }),
    buildEntry({ dateTime: '2027-02-28T23:59:59-12:00', odometer: 0 }),
    buildEntry({ quantity: RECORD_LIMITS.minimumQuantity, totalCost: RECORD_LIMITS.amount }),
    buildEntry({ dateTime: '9999-12-31T23:59:59-12:00' }),
    buildEntry({ vehicleId: SECOND_VEHICLE_ID, odometer: null, evOdometer: 90_000 }),
    buildCharge({ vehicleId: SECOND_VEHICLE_ID, dateTime: '2027-03-11T08:00:00Z', evOdometer: 1 }),
  ],
  serviceRecords: [
    buildServiceRecord({ vehicleId: UNKNOWN_ID, reminderId: UNKNOWN_ID, date: '0000-01-01' }),
    buildServiceRecord({ date: '9999-12-31', odometer: 20_000 }),
    buildServiceRecord({ cost: null, odometer: 0 }),
  ],
  reminders: [
    buildReminder({ mode: 'both', dueDate: null }),
    buildReminder({ dueDate: '0000-01-01' }),
    buildReminder({ dueDate: '9999-12-31', repeatDays: 365 }),
    buildReminder({ mode: 'odometer', dueOdometer: 30_000 }),
    buildReminder({ vehicleId: UNKNOWN_ID }),
  ],
};
