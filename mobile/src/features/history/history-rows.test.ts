import { buildEntry } from '../../../test/builders';
import { createHistoryRows } from './history-rows';

function buildPage(...dateTimes: string[]) {
  return {
    items: dateTimes.map((dateTime) => ({
      entry: buildEntry({ dateTime }),
      fuelTypeName: '95',
      consumption: null,
      hasOdometerConflict: false,
    })),
    monthTotals: { '2027-03': 100, '2027-04': 50 },
    nextCursor: null,
  };
}

describe('createHistoryRows', () => {
  it('continues a month across pages under one header', () => {
    const rows = createHistoryRows([
      buildPage('2027-03-20T08:00:00Z'),
      buildPage('2027-03-10T08:00:00Z'),
    ]);

    expect(rows).toMatchObject([
      { type: 'month', month: '2027-03', totalCost: 100 },
      { type: 'entry', isFirst: true, isLast: false },
      { type: 'entry', isFirst: false, isLast: true },
    ]);
  });

  it('separates two months whose entries interleave across time zones', () => {
    const rows = createHistoryRows([
      buildPage('2027-03-31T18:00:00-07:00', '2027-04-01T00:30:00+02:00', '2027-03-31T08:00:00Z'),
    ]);

    expect(rows.map((row) => (row.type === 'month' ? row.month : 'entry'))).toEqual([
      '2027-04',
      'entry',
      '2027-03',
      'entry',
      'entry',
    ]);
  });
});
