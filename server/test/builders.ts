import type { FeedbackRequest, RecordByType, RecordType } from '@tankwatt/contract';
import { randomUUID } from 'node:crypto';

type ChangeOf<Type extends RecordType> = { type: Type; record: RecordByType[Type] };
type Overrides<Type extends RecordType> = Partial<RecordByType[Type]>;

const SYNC_FIELDS = { updatedAt: '2025-01-01T10:00:00.000Z', deleted: false };

export function buildVehicleChange(overrides: Overrides<'vehicle'> = {}): ChangeOf<'vehicle'> {
  return {
    type: 'vehicle',
    record: {
      id: randomUUID(),
      name: 'Corolla',
      kind: 'gas',
      defaultFuelTypeId: null,
      startOdometer: 10_000,
      startEvOdometer: null,
      archived: false,
      createdAt: SYNC_FIELDS.updatedAt,
      ...SYNC_FIELDS,
      ...overrides,
    },
  };
}

export function buildVehicleChanges(changeCount: number): ChangeOf<'vehicle'>[] {
  return Array.from({ length: changeCount }, () => buildVehicleChange());
}

export function buildEntryChange(overrides: Overrides<'entry'> = {}): ChangeOf<'entry'> {
  return {
    type: 'entry',
    record: {
      id: randomUUID(),
      vehicleId: randomUUID(),
      kind: 'fuel',
      dateTime: '2025-01-01T11:00:00+01:00',
      odometer: 10_400,
      evOdometer: null,
      fuelTypeId: randomUUID(),
      quantity: 40,
      unitPrice: 1.25,
      totalCost: 50,
      full: true,
      missedPrevious: false,
      note: '',
      ...SYNC_FIELDS,
      ...overrides,
    },
  };
}

export function buildFuelTypeChange(overrides: Overrides<'fuelType'> = {}): ChangeOf<'fuelType'> {
  return {
    type: 'fuelType',
    record: {
      id: randomUUID(),
      name: 'E85',
      energy: 'liquid',
      defaultUnitPrice: null,
      builtIn: false,
      ...SYNC_FIELDS,
      ...overrides,
    },
  };
}

export function buildSettingChange(overrides: Overrides<'setting'> = {}): ChangeOf<'setting'> {
  return {
    type: 'setting',
    record: { id: 'currency', value: 'EUR', ...SYNC_FIELDS, ...overrides },
  };
}

/** Returns another version of the same record, by default 1 ms newer. */
export function editChange<Type extends RecordType>(
  { type, record }: ChangeOf<Type>,
  overrides: Overrides<Type> = {},
): ChangeOf<Type> {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
  return { type, record: { ...record, updatedAt, ...overrides } };
}

export function buildFeedback(overrides: Partial<FeedbackRequest> = {}): FeedbackRequest {
  return {
    id: randomUUID(),
    text: 'Please add a widget',
    contact: null,
    createdAt: SYNC_FIELDS.updatedAt,
    ...overrides,
  };
}
