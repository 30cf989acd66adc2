import type { FuelTypeTotal, ReportEntry } from '../../../../data/reports/reports-repository';
import { getQuantityUnit, toDisplayDistance, toDisplayQuantity } from '../../../../domain/units';
import type { ReportContext } from '../report-context';

/** Keeps the decimal that screens omit from 1,000, so that the readings explain the distance. */
export function formatExactDistance(
  distanceKm: number | null,
  { formatter, settings }: ReportContext,
): string | null {
  if (distanceKm === null) return null;
  const distance = toDisplayDistance(distanceKm, settings.distanceUnit);
  return `${formatter.formatNumber(distance, 1)} ${formatter.distanceUnitLabel}`;
}

/** Has the decimals of a receipt: three for gallons, otherwise two. */
export function formatExactQuantity(
  { quantity, kind }: ReportEntry | FuelTypeTotal,
  { formatter, settings }: ReportContext,
): string | null {
  if (quantity === null) return null;
  const unit = getQuantityUnit(kind, settings.volumeUnit);
  const decimalCount = unit === 'galUS' ? 3 : 2;
  const number = formatter.formatNumber(
    toDisplayQuantity(quantity, unit),
    decimalCount,
    decimalCount,
  );
  return `${number} ${formatter.getQuantityUnitLabel(kind)}`;
}
