import type { Style } from 'exceljs';

import { getCurrencyDecimals, UNIT_PRICE_DECIMALS } from '../../../../domain/money';
import { REPORT_COLORS } from '../report-context';

export type CellStyle = Partial<Style>;
export type CellType =
  'text' | 'date' | 'dateTime' | 'count' | 'distance' | 'quantity' | 'unitPrice' | 'money';

export const FONT = { name: 'Calibri', size: 11 };

export const HEADER_STYLE: CellStyle = {
  font: { ...FONT, bold: true },
  fill: {
    type: 'pattern',
    pattern: 'solid',
    fgColor: { argb: REPORT_COLORS.accent.container.replace('#', 'FF').toUpperCase() },
  },
  border: { bottom: { style: 'thin' } },
  alignment: { vertical: 'middle' },
};

function createStyle(numFmt: string): CellStyle {
  return { numFmt, alignment: { vertical: 'top' } };
}

function createNumberStyle(minimumDecimals: number, maximumDecimals = minimumDecimals): CellStyle {
  const decimals = '0'.repeat(minimumDecimals).padEnd(maximumDecimals, '#');
  return createStyle(decimals === '' ? '#,##0' : `#,##0.${decimals}`);
}

export function createCellStyles(currency: string): Record<CellType, CellStyle> {
  return {
    // The text format keeps a note such as =1+1 as text even after the user edits its cell.
    text: { numFmt: '@', alignment: { vertical: 'top', wrapText: true } },
    date: createStyle('yyyy-mm-dd'),
    dateTime: createStyle('yyyy-mm-dd hh:mm'),
    count: createNumberStyle(0),
    distance: createNumberStyle(1),
    quantity: createNumberStyle(2, 3),
    unitPrice: createNumberStyle(3, UNIT_PRICE_DECIMALS),
    money: createNumberStyle(getCurrencyDecimals(currency)),
  };
}
