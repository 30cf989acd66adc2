import {
  RECORD_LIMITS,
  VEHICLE_KINDS,
  type DistanceUnit,
  type VehicleKind,
} from '@tankwatt/contract';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { EditableVehicle } from '../../data/vehicles/editable-vehicle-repository';
import type { NewVehicle } from '../../data/vehicles/vehicles-repository';
import type { OdometerChain } from '../../domain/entries/odometer-order';
import type { Formatter } from '../../i18n/formatter/formatter';
import {
  createOdometerSchema,
  createRequiredTextSchema,
  requireValue,
} from '../forms/field-schemas';

/** The field rounds to 0.1 mi, so an unedited value can exceed the stored one by 81 m. */
const FIELD_ROUNDING_KM = 0.081;

export interface VehicleFormValues {
  name: string;
  kind: VehicleKind;
  startOdometer: string;
  startEvOdometer: string;
  defaultFuelTypeId: string | null;
}

interface VehicleFormContext {
  t: TFunction;
  formatter: Formatter;
  distanceUnit: DistanceUnit;
  /** Undefined for a new vehicle. */
  firstReadings?: EditableVehicle['firstReadings'];
}

function createStartReadingSchema(
  { t, formatter, distanceUnit, firstReadings }: VehicleFormContext,
  chain: OdometerChain,
): z.ZodType<number | null, string> {
  const schema = createOdometerSchema(t, distanceUnit);
  const firstReading = firstReadings?.[chain];
  if (!firstReading) return schema;
  return schema.refine(
    (startKm) => startKm === null || startKm <= firstReading.readingKm + FIELD_ROUNDING_KM,
    t('vehicles.startAboveFirstEntry', {
      date: formatter.formatDate(firstReading.date, 'medium'),
      reading: formatter.formatDistance(firstReading.readingKm),
    }),
  );
}

export function createVehicleFormSchema(
  context: VehicleFormContext,
): z.ZodType<NewVehicle, VehicleFormValues> {
  const { t } = context;
  return z
    .object({
      name: createRequiredTextSchema(t, RECORD_LIMITS.vehicleNameLength),
      kind: z.enum(VEHICLE_KINDS),
      startOdometer: requireValue(t, createStartReadingSchema(context, 'odometer')),
      startEvOdometer: createStartReadingSchema(context, 'evOdometer'),
      defaultFuelTypeId: z.string().nullable(),
    })
    .refine(({ startOdometer, startEvOdometer }) => (startEvOdometer ?? 0) <= startOdometer, {
      path: ['startEvOdometer'],
      error: t('vehicles.evOdometerAboveTotal'),
      when: ({ issues }) => issues.length === 0,
    });
}
