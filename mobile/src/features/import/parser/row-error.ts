import { abbreviateText } from '../values/free-text';

/** What happens to a row for each reason. Only a skipped row is left out of the import. */
const ROW_ACTIONS = {
  malformedRow: 'skipped',
  missingDate: 'skipped',
  invalidDate: 'skipped',
  futureDate: 'skipped',
  invalidNumber: 'skipped',
  numberOutOfRange: 'skipped',
  invalidFlag: 'skipped',
  missingAmounts: 'skipped',
  mixedEnergy: 'skipped',
  notExpense: 'skipped',
  repeatedRow: 'skipped',
  alreadyStored: 'skipped',
  textTooLong: 'shortened',
  odometerOutOfOrder: 'marked',
  missingCost: 'adjusted',
  missingOdometer: 'adjusted',
  unsupportedUnit: 'adjusted',
  notFuel: 'adjusted',
  flaggedInvalid: 'adjusted',
} as const;

export type RowReason = keyof typeof ROW_ACTIONS;

export interface RowError {
  /** The row as a spreadsheet numbers it: from 1, empty rows included. */
  rowNumber: number;
  action: (typeof ROW_ACTIONS)[RowReason];
  reason: RowReason;
  /** The start of the cell that caused the error, or '' when no single cell did. */
  value: string;
}

export function createRowError(rowNumber: number, reason: RowReason, cell = ''): RowError {
  return { rowNumber, action: ROW_ACTIONS[reason], reason, value: abbreviateText(cell) };
}
