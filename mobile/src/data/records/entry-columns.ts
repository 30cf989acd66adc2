import type { Entry } from '@tankwatt/contract';

import { getRecordedDate } from '../../domain/dates';
import { normalizeSearchText } from '../../domain/text/search-text';
import type { entries } from '../schema/entries';

type DerivedEntryColumns = Pick<
  typeof entries.$inferSelect,
  'instantMs' | 'localDate' | 'searchText'
>;

export function deriveEntryColumns(entry: Entry): DerivedEntryColumns {
  return {
    instantMs: Date.parse(entry.dateTime),
    localDate: getRecordedDate(entry.dateTime),
    searchText: normalizeSearchText(entry.note),
  };
}
