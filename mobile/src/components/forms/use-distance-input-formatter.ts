import { useSettings } from '../../data/settings/settings-hooks';
import { DISTANCE_INPUT } from '../../domain/text/number-input';
import { toDisplayDistance } from '../../domain/units';
import { useNumberInputFormatter } from './use-number-input-formatter';

/** Returns a function that gives the text of a distance field for a stored distance. */
export function useDistanceInputFormatter(): (distanceKm: number | null) => string {
  const { distanceUnit } = useSettings();
  const formatNumberInput = useNumberInputFormatter();
  return (distanceKm) =>
    distanceKm === null
      ? ''
      : formatNumberInput(toDisplayDistance(distanceKm, distanceUnit), DISTANCE_INPUT);
}
