import { randomUUID } from 'node:crypto';

import type {
  Entry,
  FuelType,
  Reminder,
  ServiceRecord,
  Settings,
  Vehicle,
} from '@tankwatt/contract';

import { BUILT_IN_FUEL_TYPE_IDS } from '../src/domain/built-in-fuel-types';

/** The id of `buildVehicle()`, and the default `vehicleId` of the other builders. */
export const VEHICLE_ID = '11111111-1111-4111-8111-111111111111';
export const SECOND_VEHICLE_ID = '22222222-2222-4222-8222-222222222222';

export const TEST_SETTINGS: Settings = {
  currency: 'EUR',
  distanceUnit: 'km',
  volumeUnit: 'L',
  consumptionUnit: 'lPer100Km',
  theme: 'system',
  accent: 'green',
  language: 'en',
};

const SYNC_FIELDS = { updatedAt: '2027-01-01T00:00:00.000Z', deleted: false };

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: VEHICLE_ID,
    name: 'Corolla',
    kind: 'gas',
    defaultFuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95,
    startOdometer: 10_000,
    startEvOdometer: null,
    archived: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildFuelType(overrides: Partial<FuelType> = {}): FuelType {
  return {
    id: randomUUID(),
    name: 'Premium',
    energy: 'liquid',
    defaultUnitPrice: null,
    builtIn: false,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    kind: 'fuel',
    dateTime: '2027-03-10T08:00:00Z',
    odometer: 10_400,
    evOdometer: null,
    fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95,
    quantity: 40,
    unitPrice: 1.25,
    totalCost: 50,
    full: true,
    missedPrevious: false,
    note: '',
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildDatedEntry(date: string, overrides: Partial<Entry> = {}): Entry {
  return buildEntry({ dateTime: `${date}T08:00:00Z`, ...overrides });
}

export function buildCharge(overrides: Partial<Entry> = {}): Entry {
  return buildEntry({
    kind: 'charge',
    fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.ev,
    unitPrice: 0.5,
    totalCost: 20,
    ...overrides,
  });
}

export function buildServiceRecord(overrides: Partial<ServiceRecord> = {}): ServiceRecord {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    date: '2027-03-12',
    odometer: null,
    title: 'Oil change',
    cost: 120,
    note: '',
    reminderId: null,
    ...SYNC_FIELDS,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: randomUUID(),
    vehicleId: VEHICLE_ID,
    title: 'Inspection',
    mode: 'date',
    dueDate: '2027-05-14',
    dueOdometer: null,
    repeatDays: null,
    repeatDistance: null,
    noticeDays: 3,
    noticeDistance: 500,
    state: 'scheduled',
    ...SYNC_FIELDS,
    ...overrides,
  };
}
