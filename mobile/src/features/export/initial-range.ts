import { z } from 'zod';

import type { DateRange, IsoDate } from '../../domain/dates';
import { getPresetRange } from '../../domain/reports/report-range';

const optionalDateSchema = z.iso.date().optional().catch(undefined);
const parametersSchema = z.object({ startDate: optionalDateSchema, endDate: optionalDateSchema });

/** Completes the dates in the route's parameters, of which History may pass one or none. */
export function getInitialRange(parameters: object, today: IsoDate): DateRange {
  const { startDate, endDate } = parametersSchema.parse(parameters);
  if (startDate !== undefined) return { startDate, endDate: endDate ?? today };
  if (endDate !== undefined) return { ...getPresetRange('thisYear', endDate), endDate };
  return getPresetRange('thisMonth', today);
}
