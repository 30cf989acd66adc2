import type { EntryListItem, HistoryPage } from '../../data/history/history-repository';
import { getIsoMonth, getRecordedDate, type IsoMonth } from '../../domain/dates';

export type HistoryRow =
  | { type: 'month'; key: string; month: IsoMonth; totalCost: number }
  | { type: 'entry'; key: string; item: EntryListItem; isFirst: boolean; isLast: boolean };

/** Gives each month one header, although time zones can interleave the entries of two months. */
export function createHistoryRows(pages: readonly HistoryPage[]): HistoryRow[] {
  const groups = new Map<IsoMonth, { totalCost: number; items: EntryListItem[] }>();
  for (const { items, monthTotals } of pages) {
    for (const item of items) {
      const month = getIsoMonth(getRecordedDate(item.entry.dateTime));
      const group = groups.get(month) ?? { totalCost: monthTotals[month] ?? 0, items: [] };
      group.items.push(item);
      groups.set(month, group);
    }
  }

  return [...groups]
    .sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? 1 : -1))
    .flatMap(([month, { totalCost, items }]): HistoryRow[] => [
      { type: 'month', key: month, month, totalCost },
      ...items.map((item, index) => ({
        type: 'entry' as const,
        key: item.entry.id,
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      })),
    ]);
}
