import type { CellValue } from 'exceljs';

import { getLocalDateTime } from '../../../../domain/dates';

/** Excel has no time zones and exceljs writes UTC, so the recorded local time is passed as UTC. */
export function toDateTimeCell(dateTime: string): Date {
  return new Date(`${getLocalDateTime(dateTime)}Z`);
}

/** Excel decodes `_x0041_` in text as `A`, and exceljs does not escape such sequences. */
export function escapeCellValue(value: CellValue): CellValue {
  return typeof value === 'string' ? value.replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_') : value;
}
