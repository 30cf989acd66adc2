import type { DataContext } from '../../../data/data-context';
import type { ImportChanges } from '../../../data/import/import-repository';
import {
  getImportSnapshot,
  type ImportSnapshot,
  type VehicleSnapshot,
} from '../../../data/import/import-snapshot-repository';
import type { ListedVehicle } from '../../../data/vehicles/vehicles-repository';
import { scaleWork, type ChunkedWork } from '../../../domain/chunked-work';
import type { ImportedVehicle, ParsedFile } from '../parser/import-types';
import type { RowError } from '../parser/row-error';
import { buildChanges } from './build-changes';
import type { DefaultNames } from './default-names';
import { findDefaultTarget } from './default-target';
import { findPeriod, summarizeImport, type ImportSummary } from './import-summary';
import { selectNewRecords, type Assignment, type Selection } from './select-new-records';

export interface ImportChoices {
  /** By the index of a vehicle in the file: the id of its target, or null for a new vehicle. */
  targetIds: Record<number, string | null>;
  skipsRepeats: boolean;
}

export interface PlanOptions extends ImportChoices {
  currency: string;
  defaultNames: DefaultNames;
}

export interface ImportPlan {
  changes: ImportChanges;
  summary: ImportSummary;
  /** The errors of the parser and of the plan, in row order. */
  rowErrors: RowError[];
  repeatCount: number;
  /** For each vehicle of the file: the id of its target, or null for a new vehicle. */
  targetIds: (string | null)[];
  storedVehicles: ListedVehicle[];
}

export const DEFAULT_CHOICES: ImportChoices = { targetIds: {}, skipsRepeats: true };

const EMPTY_SNAPSHOT: ImportSnapshot = { vehicles: [], fuelTypes: [] };

function assignTargets(
  fileVehicles: readonly ImportedVehicle[],
  storedVehicles: readonly VehicleSnapshot[],
  { targetIds, currency, defaultNames }: PlanOptions,
): Assignment[] {
  return fileVehicles.map((fileVehicle, index) => {
    const serviceRecords = fileVehicle.serviceRecords.map((record) => ({
      ...record,
      title: record.title || defaultNames.service,
    }));
    const imported = { ...fileVehicle, serviceRecords };
    const chosenTarget = storedVehicles.find(({ vehicle }) => vehicle.id === targetIds[index]);
    const target =
      index in targetIds ? chosenTarget : findDefaultTarget(imported, storedVehicles, currency);
    return { ...imported, target: target ?? null };
  });
}

/** Joins the vehicles of a file that share a target, because their readings form one chain. */
function mergeByTarget(assignments: readonly Assignment[]): Assignment[] {
  const merged: Assignment[] = [];
  for (const assignment of assignments) {
    const previous = merged.find(({ target }) => target !== null && target === assignment.target);
    if (previous === undefined) {
      merged.push({ ...assignment });
    } else {
      previous.entries = previous.entries.concat(assignment.entries);
      previous.serviceRecords = previous.serviceRecords.concat(assignment.serviceRecords);
    }
  }
  return merged;
}

/** Drops the parser's remarks about rows that the plan skips. */
function mergeRowErrors(
  parserErrors: readonly RowError[],
  selections: readonly Selection[],
): RowError[] {
  const importedRowNumbers = new Set(
    selections
      .flatMap(({ entries, serviceRecords }) => [...entries, ...serviceRecords])
      .map((record) => record.rowNumber),
  );
  return parserErrors
    .filter((error) => error.action === 'skipped' || importedRowNumbers.has(error.rowNumber))
    .concat(selections.flatMap((selection) => selection.rowErrors))
    .sort((first, second) => first.rowNumber - second.rowNumber);
}

/** Works out what importing `file` would change. It only reads the database. */
export function* planImport(
  context: DataContext,
  file: Pick<ParsedFile, 'vehicles' | 'rowErrors'>,
  options: PlanOptions,
): ChunkedWork<ImportPlan> {
  const period = findPeriod(file.vehicles);
  const snapshot = period ? getImportSnapshot(context.database, period) : EMPTY_SNAPSHOT;
  const assignments = assignTargets(file.vehicles, snapshot.vehicles, options);

  const selections: Selection[] = [];
  const progressStep = 0.5 / assignments.length;
  for (const [index, assignment] of mergeByTarget(assignments).entries()) {
    const work = selectNewRecords(assignment, options);
    selections.push(yield* scaleWork(work, index * progressStep, (index + 1) * progressStep));
  }

  const additions = selections.filter(
    ({ entries, serviceRecords }) => entries.length + serviceRecords.length > 0,
  );
  const buildWork = buildChanges(context, additions, snapshot.fuelTypes, options.defaultNames);
  return {
    changes: yield* scaleWork(buildWork, 0.5, 1),
    summary: summarizeImport(additions),
    rowErrors: mergeRowErrors(file.rowErrors, selections),
    repeatCount: selections.reduce((count, selection) => count + selection.repeatCount, 0),
    targetIds: assignments.map(({ target }) => target?.vehicle.id ?? null),
    storedVehicles: snapshot.vehicles.map(({ vehicle }) => vehicle),
  };
}
