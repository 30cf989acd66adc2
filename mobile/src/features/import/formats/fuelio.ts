import type { CsvRow } from '../parser/csv-rows';
import { splitSections } from '../parser/sections';
import type { Cells, SourceFile, SourceRecord, SourceTable } from '../parser/source-file';
import { createUnreadableTable, findNamedTable, joinNoteParts, pickCells } from '../parser/tables';
import { parseCode } from '../values/number-text';
import { findQuantityUnits } from '../values/unit-text';
import {
  decodeDistanceUnits,
  decodeFuelName,
  decodeFullFlag,
  decodeQuantityUnit,
} from './fuelio-codes';

const VEHICLE_HEADERS = {
  name: ['name'],
  distanceUnit: ['distunit'],
  datePattern: ['importcsvdateformat'],
  firstTankUnit: ['fuelunit'],
  firstTankFuel: ['tank1type'],
  secondTankUnit: ['fuelunittank2'],
  secondTankFuel: ['tank2type'],
};
const SHARED_HEADERS = { date: ['data', 'date'], odometer: ['odo'], note: ['notes'] };
const LOG_HEADERS = {
  ...SHARED_HEADERS,
  quantity: ['fuel', 'kwh'],
  full: ['full'],
  totalCost: ['price'],
  unitPrice: ['volumeprice'],
  missedPrevious: ['missed'],
  city: ['city'],
  tankNumber: ['tanknumber'],
  fuelCode: ['fueltype'],
};
const COST_HEADERS = {
  ...SHARED_HEADERS,
  serviceTitle: ['costtitle'],
  totalCost: ['cost'],
  isTemplate: ['istemplate'],
  isIncome: ['isincome'],
};

type VehicleCells = Cells<keyof typeof VEHICLE_HEADERS>;

function readVehicle(rows: readonly CsvRow[] = []): VehicleCells {
  const table = findNamedTable(rows, VEHICLE_HEADERS, ['name']);
  return pickCells(table?.rows.at(-1)?.cells ?? [], table?.columns ?? {});
}

function readFillUp(
  { city, tankNumber, fuelCode, ...cells }: Cells<keyof typeof LOG_HEADERS>,
  vehicle: VehicleCells,
): SourceRecord {
  const isSecondTank = parseCode(tankNumber) === 2;
  const tankFuel = isSecondTank ? vehicle.secondTankFuel : vehicle.firstTankFuel;
  const tankUnit = decodeQuantityUnit(
    isSecondTank ? vehicle.secondTankUnit : vehicle.firstTankUnit,
  );
  const fuelType = decodeFuelName(fuelCode) ?? decodeFuelName(tankFuel);
  // The first tank has the unit of the file, and a battery has kWh whatever its unit code says.
  const hasOwnUnit = fuelType !== 'EV' && (isSecondTank || tankUnit === 'kg');
  return {
    ...cells,
    type: 'entry',
    vehicle: vehicle.name,
    fuelType,
    unit: hasOwnUnit ? tankUnit : undefined,
    full: decodeFullFlag(cells.full),
    note: joinNoteParts(cells.note, city),
  };
}

function readCost(
  { isTemplate, isIncome, ...cells }: Cells<keyof typeof COST_HEADERS>,
  vehicle: VehicleCells,
): SourceRecord {
  const isExpense = parseCode(isTemplate) !== 1 && parseCode(isIncome) !== 1;
  const errorReason = isExpense ? undefined : 'notExpense';
  return { ...cells, type: 'service', vehicle: vehicle.name, errorReason };
}

function readCostTable(rows: CsvRow[], vehicle: VehicleCells): SourceTable {
  const table = findNamedTable(rows, COST_HEADERS, ['date', 'totalCost']);
  if (table === null) return createUnreadableTable(rows);
  return { ...table, readRow: (row) => [readCost(pickCells(row, table.columns), vehicle)] };
}

export function readFuelioFile(rows: readonly CsvRow[]): SourceFile | null {
  const { sections, ignoredSections } = splitSections(rows, [
    'vehicle',
    'log',
    'costs',
    // Every export has these two lists of Fuelio's own categories.
    'costcategories',
    'category',
  ]);
  const log = findNamedTable(sections.log ?? [], LOG_HEADERS, ['date', 'quantity', 'totalCost']);
  if (log === null) return null;

  const vehicle = readVehicle(sections.vehicle);
  return {
    format: 'fuelio',
    tables: [
      { ...log, readRow: (row) => [readFillUp(pickCells(row, log.columns), vehicle)] },
      readCostTable(sections.costs ?? [], vehicle),
    ],
    distanceUnits: decodeDistanceUnits(vehicle.distanceUnit),
    quantityUnits: findQuantityUnits(decodeQuantityUnit(vehicle.firstTankUnit)),
    datePattern: vehicle.datePattern,
    ignoredSections,
  };
}
