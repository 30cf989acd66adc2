import type { Vehicle } from '@tankwatt/contract';
import { sql } from 'drizzle-orm';

import type { DateRange } from '../../domain/dates';
import { calculatePeriodFigures, type PeriodFigures } from '../../domain/figures/period-figures';
import type { Database } from '../../platform/database';
import { ENTRY_SORT_KEYS } from '../records/entry-conditions';
import { definePreparedQuery } from '../records/prepared-query';
import { entries } from '../schema/entries';
import { getPeriodParameters, PERIOD_COLUMNS, PERIOD_ROW_IDS } from './entry-selections';

const getPeriodEntriesQuery = definePreparedQuery((database) =>
  database
    .select(PERIOD_COLUMNS)
    .from(entries)
    .where(sql`rowid in (${PERIOD_ROW_IDS})`)
    .orderBy(...ENTRY_SORT_KEYS)
    .prepare(),
);

export function getPeriodFigures(
  database: Database,
  vehicle: Vehicle,
  range: DateRange,
): PeriodFigures {
  const periodEntries = getPeriodEntriesQuery(database).all(getPeriodParameters([vehicle], range));
  return calculatePeriodFigures(vehicle, periodEntries, range);
}
