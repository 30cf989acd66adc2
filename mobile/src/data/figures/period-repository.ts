import type { Vehicle } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import { calculatePeriodFigures, type PeriodFigures } from '../../domain/period-figures';
import type { Database } from '../../platform/database';
import { ENTRY_SORT_KEYS } from '../records/entry-conditions';
import { entries } from '../schema/entries';
import { PERIOD_COLUMNS, selectPeriodRowIds } from './entry-selections';

export function getPeriodFigures(
  database: Database,
  vehicle: Vehicle,
  range: DateRange,
): PeriodFigures {
  const periodEntries = database
    .select(PERIOD_COLUMNS)
    .from(entries)
    .where(sql`rowid in (${selectPeriodRowIds([vehicle], range)})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .all();
  return calculatePeriodFigures(vehicle, periodEntries, range);
}
