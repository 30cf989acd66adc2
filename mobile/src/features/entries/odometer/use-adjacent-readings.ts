import { useAdjacentReadingsQuery } from '../../../data/entries/entry-hooks';
import { selectVehicle } from '../../../domain/entries/entry-selection';
import type { AdjacentReadings, OdometerChain } from '../../../domain/entries/odometer-order';
import { useEntryForm, useEntrySelector } from '../entry-form-context';

/** Returns the readings around the form's vehicle and date, or undefined while they load. */
export function useAdjacentReadings(chain: OdometerChain): AdjacentReadings | undefined {
  const entryId = useEntryForm().inputContext.savedEntry?.id ?? null;
  const vehicleId = useEntrySelector(selectVehicle).id;
  const dateTime = useEntrySelector((input) => input.dateTime);
  return useAdjacentReadingsQuery(chain, { vehicleId, dateTime, entryId }).data;
}
