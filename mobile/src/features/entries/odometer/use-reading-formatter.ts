import { DISTANCE_INPUT } from '../../../domain/number-input';
import { toDisplayDistance } from '../../../domain/units';
import { useFormatter } from '../../../i18n/localization-provider';
import { useEntryForm } from '../entry-form-context';

/** Unlike `formatDistance`, keeps the decimal of a reading, which can be the cause of a conflict. */
export function useReadingFormatter(): (readingKm: number) => string {
  const { formatNumber, distanceUnitLabel } = useFormatter();
  const { distanceUnit } = useEntryForm().inputContext.settings;
  return (readingKm) => {
    const reading = toDisplayDistance(readingKm, distanceUnit);
    return `${formatNumber(reading, DISTANCE_INPUT.maximumDecimals)} ${distanceUnitLabel}`;
  };
}
