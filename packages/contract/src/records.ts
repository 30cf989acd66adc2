import { z } from 'zod';

import { settingsSchema } from './settings';

export const RECORD_LIMITS = {
  vehicleNameLength: 40,
  fuelTypeNameLength: 20,
  titleLength: 60,
  noteLength: 200,
  odometerKm: 10_000_000,
  /** Keeps every ratio with a quantity as its divisor finite. */
  minimumQuantity: 0.001,
  fuelQuantityLitres: 500,
  chargeQuantityKwh: 300,
  amount: 1_000_000_000_000,
  intervalDays: 3650,
} as const;

export const VEHICLE_KINDS = ['gas', 'electric', 'reev'] as const;
export const ENERGY_KINDS = ['liquid', 'electric'] as const;
export const ENTRY_KINDS = ['fuel', 'charge'] as const;
export const REMINDER_MODES = ['date', 'odometer', 'both'] as const;
/** `due` is absent because it is derived from the clock and the odometer. */
export const REMINDER_STATES = ['scheduled', 'done', 'cancelled'] as const;

const idSchema = z.guid();
/** UTC with milliseconds, so that string order equals chronological order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
const distanceKmSchema = z.number().min(0).max(RECORD_LIMITS.odometerKm);
const amountSchema = z.number().min(0).max(RECORD_LIMITS.amount);
const titleSchema = z.string().min(1).max(RECORD_LIMITS.titleLength);
const noteSchema = z.string().max(RECORD_LIMITS.noteLength);
const syncFields = { updatedAt: timestampSchema, deleted: z.boolean() };

export function getMaximumQuantity(kind: (typeof ENTRY_KINDS)[number]): number {
  return kind === 'fuel' ? RECORD_LIMITS.fuelQuantityLitres : RECORD_LIMITS.chargeQuantityKwh;
}

const vehicleSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(RECORD_LIMITS.vehicleNameLength),
  kind: z.enum(VEHICLE_KINDS),
  defaultFuelTypeId: idSchema.nullable(),
  startOdometer: distanceKmSchema,
  startEvOdometer: distanceKmSchema.nullable(),
  archived: z.boolean(),
  createdAt: timestampSchema,
  ...syncFields,
});

const fuelTypeSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(RECORD_LIMITS.fuelTypeNameLength),
  energy: z.enum(ENERGY_KINDS),
  defaultUnitPrice: amountSchema.nullable(),
  builtIn: z.boolean(),
  ...syncFields,
});

const entrySchema = z
  .object({
    id: idSchema,
    vehicleId: idSchema,
    kind: z.enum(ENTRY_KINDS),
    /** Local time in whole seconds with its UTC offset: `2027-03-31T18:00:00-07:00`. */
    dateTime: z.iso.datetime({ offset: true, precision: 0 }),
    odometer: distanceKmSchema.nullable(),
    evOdometer: distanceKmSchema.nullable(),
    fuelTypeId: idSchema,
    /** Litres for `fuel`, kWh for `charge`. */
    quantity: z.number().min(RECORD_LIMITS.minimumQuantity).nullable(),
    unitPrice: amountSchema.nullable(),
    totalCost: amountSchema,
    full: z.boolean(),
    missedPrevious: z.boolean(),
    note: noteSchema,
    ...syncFields,
  })
  .refine((entry) => entry.quantity === null || entry.quantity <= getMaximumQuantity(entry.kind), {
    path: ['quantity'],
    error: `quantity must be at most ${RECORD_LIMITS.fuelQuantityLitres} L or ${RECORD_LIMITS.chargeQuantityKwh} kWh`,
  });

const serviceRecordSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  date: z.iso.date(),
  odometer: distanceKmSchema.nullable(),
  title: titleSchema,
  cost: amountSchema.nullable(),
  note: noteSchema,
  reminderId: idSchema.nullable(),
  ...syncFields,
});

const reminderSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  title: titleSchema,
  mode: z.enum(REMINDER_MODES),
  dueDate: z.iso.date().nullable(),
  dueOdometer: distanceKmSchema.nullable(),
  repeatDays: z.int().min(1).max(RECORD_LIMITS.intervalDays).nullable(),
  repeatDistance: distanceKmSchema.positive().nullable(),
  noticeDays: z.int().min(0).max(RECORD_LIMITS.intervalDays),
  noticeDistance: distanceKmSchema,
  state: z.enum(REMINDER_STATES),
  ...syncFields,
});

const settingRecordSchema = z
  .object({ id: settingsSchema.keyof(), value: z.string(), ...syncFields })
  .refine((setting) => settingsSchema.shape[setting.id].safeParse(setting.value).success, {
    path: ['value'],
    error: 'value is not valid for this setting',
  });

export const RECORD_SCHEMAS = {
  setting: settingRecordSchema,
  fuelType: fuelTypeSchema,
  vehicle: vehicleSchema,
  entry: entrySchema,
  serviceRecord: serviceRecordSchema,
  reminder: reminderSchema,
};

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordByType = { [Type in RecordType]: z.infer<(typeof RECORD_SCHEMAS)[Type]> };
export const RECORD_TYPES = Object.keys(RECORD_SCHEMAS) as RecordType[];

export type Vehicle = RecordByType['vehicle'];
export type FuelType = RecordByType['fuelType'];
export type Entry = RecordByType['entry'];
export type ServiceRecord = RecordByType['serviceRecord'];
export type Reminder = RecordByType['reminder'];
export type VehicleKind = Vehicle['kind'];
export type EnergyKind = FuelType['energy'];
export type EntryKind = Entry['kind'];
