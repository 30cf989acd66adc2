import { RECORD_LIMITS } from '@tankwatt/contract';

import { visitItems, type ChunkedWork } from '../../../domain/chunked-work';
import { getRecordedDate } from '../../../domain/dates';
import { normalizeName } from '../values/free-text';
import {
  addRowError,
  readCurrency,
  readDateTime,
  readDistance,
  readName,
  readNumber,
  readText,
  type RowContext,
} from './cell-readers';
import { convertEntry } from './convert-entry';
import type { ImportedEntry, ImportedServiceRecord, ImportedVehicle } from './import-types';
import { flagMissedFillUps, type Trip } from './missed-fill-ups';
import { FILE_LIMITS, RefusedFileError } from './refusal';
import type { RowError } from './row-error';
import type { SourceRecord } from './source-file';

export interface NumberedRecord {
  rowNumber: number;
  record: SourceRecord;
}

const EXHAUST_FLUID_NAME = /ad\s?blue|exhaust fluid|^def$|^arla/i;

function convertServiceRecord(context: RowContext, record: SourceRecord): ImportedServiceRecord {
  return {
    rowNumber: context.rowNumber,
    date: getRecordedDate(readDateTime(context, record) ?? ''),
    // Other apps write 0 for an unknown reading.
    odometer: readDistance(context, record.odometer) || null,
    title: readName(context, record.serviceTitle, RECORD_LIMITS.titleLength),
    cost: readNumber(context, record.totalCost),
    currency: readCurrency(context, record),
    note: readText(context, record.note, RECORD_LIMITS.noteLength),
  };
}

function convertRecord(
  context: RowContext,
  record: SourceRecord,
): ImportedEntry | ImportedServiceRecord {
  if (record.errorReason) addRowError(context, record.errorReason);
  if (record.type === 'service') return convertServiceRecord(context, record);

  // As an entry, exhaust fluid would count towards fuel consumption.
  if (EXHAUST_FLUID_NAME.test(record.fuelType ?? '') && record.totalCost) {
    addRowError(context, 'notFuel', record.fuelType);
    return convertServiceRecord(context, { ...record, serviceTitle: record.fuelType });
  }
  return convertEntry(context, record);
}

/** Converts text to stored values and groups them by vehicle. A skipped record has one error. */
export function* convertRecords(
  records: readonly NumberedRecord[],
  fileContext: Omit<RowContext, 'rowNumber' | 'errors'>,
): ChunkedWork<{ vehicles: ImportedVehicle[]; rowErrors: RowError[] }> {
  const vehiclesByName = new Map<string, ImportedVehicle>();
  const rowErrors: RowError[] = [];
  const trips: Trip[] = [];

  yield* visitItems(records, ({ rowNumber, record }) => {
    const context: RowContext = { ...fileContext, rowNumber, errors: [] };
    const converted = convertRecord(context, record);
    const name = readName(context, record.vehicle, RECORD_LIMITS.vehicleNameLength);
    const tripKm = readDistance(context, record.trip);

    const skipError = context.errors.find((error) => error.action === 'skipped');
    rowErrors.push(...(skipError ? [skipError] : context.errors));
    if (skipError) return;

    const nameKey = normalizeName(name);
    const vehicle = vehiclesByName.get(nameKey) ?? { name, entries: [], serviceRecords: [] };
    vehiclesByName.set(nameKey, vehicle);
    if (vehiclesByName.size > FILE_LIMITS.vehicleCount)
      throw new RefusedFileError('tooManyVehicles');

    if ('kind' in converted) {
      vehicle.entries.push(converted);
      if (record.trip !== undefined) trips.push({ entry: converted, tripKm });
    } else {
      vehicle.serviceRecords.push(converted);
    }
  });

  flagMissedFillUps(trips);
  return { vehicles: [...vehiclesByName.values()], rowErrors };
}
