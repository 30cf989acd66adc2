import type { RecordByType, RecordType } from '@tankwatt/contract';

import type { DataContext } from '../../src/data/data-context';
import { applyImport } from '../../src/data/import/import-repository';
import {
  getRecordColumns,
  isNotDeleted,
  RECORD_TABLES,
} from '../../src/data/records/record-tables';
import { runToCompletion } from '../../src/domain/chunked-work';
import { readCsvRows } from '../../src/features/import/parser/csv-rows';
import { parseRows } from '../../src/features/import/parser/parse-rows';
import {
  DEFAULT_CHOICES,
  planImport,
  type PlanOptions,
} from '../../src/features/import/plan/plan-import';

const defaultNames = {
  vehicle: 'Imported vehicle',
  service: 'Service',
  liquid: 'Fuel',
  electric: 'EV',
};

/** Runs the stages of the import screen on `text`, and returns the plan that was written. */
export function importText(context: DataContext, text: string, options: Partial<PlanOptions> = {}) {
  const rows = runToCompletion(readCsvRows(new Uint8Array(Buffer.from(text))));
  const file = runToCompletion(parseRows(rows, {}));
  const planOptions = { ...DEFAULT_CHOICES, currency: 'EUR', defaultNames, ...options };
  const plan = runToCompletion(planImport(context, file, planOptions));
  applyImport(context, plan.changes);
  return plan;
}

export function listRecords<Type extends RecordType>(
  { database }: Pick<DataContext, 'database'>,
  type: Type,
) {
  const table = RECORD_TABLES[type as RecordType];
  const query = database.select(getRecordColumns<RecordType>(type)).from(table);
  return query.where(isNotDeleted(table)).all() as RecordByType[Type][];
}
