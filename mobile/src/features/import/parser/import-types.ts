import type { DistanceUnit, Entry, ServiceRecord } from '@tankwatt/contract';

import type { IsoDate } from '../../../domain/dates';
import type { RowError } from './row-error';
import type { ColumnMapping } from './source-file';

export type ImportFormat =
  'tankwatt' | 'fuelio' | 'drivvo' | 'fuelly' | 'spritmonitor' | 'lubelogger' | 'table';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';
export type DecimalMark = '.' | ',';
export type FileQuantityUnit = 'L' | 'galUS' | 'galUK' | 'kWh';

/** How a file writes its values. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  distanceUnit: DistanceUnit;
  quantityUnit: FileQuantityUnit;
}

/** A convention that the file leaves open. `choices[0]` applies until an option answers it. */
export type ConventionQuestion = {
  [Kind in keyof Conventions]: { kind: Kind; choices: Conventions[Kind][]; example: string };
}[keyof Conventions];

/** The guessed columns of an unknown table. They apply until `options.columns` replaces them. */
export interface ColumnsQuestion {
  kind: 'columns';
  columns: { header: string; example: string }[];
  guess: ColumnMapping;
}

/** `kind` is the name of the option that resolves the ambiguity. */
export type Ambiguity = ConventionQuestion | ColumnsQuestion;

export interface ImportOptions extends Partial<Conventions> {
  columns?: ColumnMapping;
  /** Sets the rounding of a total that is derived from quantity and unit price. */
  currency?: string;
  /** Rows dated after it are skipped. */
  today?: IsoDate;
}

type AssignedField = 'id' | 'vehicleId' | 'updatedAt' | 'deleted';

export interface ImportedEntry extends Omit<Entry, AssignedField | 'fuelTypeId'> {
  rowNumber: number;
  /** Empty when the file names none. */
  fuelTypeName: string;
  /** An ISO 4217 code or a symbol, as the file gives it. */
  currency: string | null;
}

/** `title` is empty when the file gives none. */
export interface ImportedServiceRecord extends Omit<ServiceRecord, AssignedField | 'reminderId'> {
  rowNumber: number;
  currency: string | null;
}

export interface ImportedVehicle {
  /** Empty when the file names none. */
  name: string;
  entries: ImportedEntry[];
  serviceRecords: ImportedServiceRecord[];
}

export interface ParsedFile {
  format: ImportFormat;
  vehicles: ImportedVehicle[];
  rowErrors: RowError[];
  conventions: Conventions;
  /** Includes the questions that the options have answered. */
  questions: Ambiguity[];
  /** The sections that have rows but hold neither entries nor costs. */
  ignoredSections: string[];
}
