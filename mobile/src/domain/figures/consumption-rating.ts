import type { ConsumptionTrend } from './consumption-trend';

export type ConsumptionRating =
  | { type: 'best'; monthCount: number }
  /** `ratio` is the difference from the trend's average, as a positive share of that average. */
  | { type: 'lower' | 'higher'; ratio: number };

/** Each of two months would otherwise be the best or the worst. */
const MINIMUM_HIGHER_MONTH_COUNT = 2;
const MINIMUM_DIFFERENCE_RATIO = 0.02;

/** Returns null for a month without a figure, or with one that is close to the average. */
export function rateConsumption(
  trend: ConsumptionTrend,
  monthIndex: number,
): ConsumptionRating | null {
  const quantity = trend.monthlyQuantitiesPer100Km[monthIndex] ?? null;
  if (quantity === null) return null;

  let higherMonthCount = 0;
  let firstHigherIndex = monthIndex;
  for (let index = monthIndex - 1; index >= 0; index -= 1) {
    const earlierQuantity = trend.monthlyQuantitiesPer100Km[index] ?? null;
    if (earlierQuantity === null) continue;
    if (earlierQuantity <= quantity) break;
    higherMonthCount += 1;
    firstHigherIndex = index;
  }
  if (higherMonthCount >= MINIMUM_HIGHER_MONTH_COUNT) {
    return { type: 'best', monthCount: monthIndex - firstHigherIndex + 1 };
  }

  const ratio = quantity / trend.quantityPer100Km - 1;
  if (Math.abs(ratio) < MINIMUM_DIFFERENCE_RATIO) return null;
  return { type: ratio < 0 ? 'lower' : 'higher', ratio: Math.abs(ratio) };
}
