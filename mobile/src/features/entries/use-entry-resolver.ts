import { getMaximumQuantity, RECORD_LIMITS, type EntryKind } from '@tankwatt/contract';
import type { Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdjacentReadingsReader } from '../../data/entries/entry-hooks';
import type { EntryInput, EntryInputContext } from '../../domain/entries/entry-input';
import { selectKind, selectVehicle } from '../../domain/entries/entry-selection';
import {
  validateEntry,
  type EntryErrorCode,
  type ValidEntry,
} from '../../domain/entries/entry-validation';
import { useFormatter } from '../../i18n/localization-provider';
import { useServices } from '../../platform/services';

/** Connects `validateEntry` to react-hook-form and translates its error codes. */
export function useEntryResolver(
  inputContext: EntryInputContext,
): Resolver<EntryInput, unknown, ValidEntry> {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { clock } = useServices();
  const readAdjacentReadings = useAdjacentReadingsReader();

  function translateErrorCode(code: EntryErrorCode, kind: EntryKind): string {
    switch (code) {
      case 'required':
      case 'notANumber':
      case 'notPositive':
      case 'tooLarge':
        return t(`validation.${code}`);
      case 'tooLong':
        return t('validation.tooLong', { maximumLength: RECORD_LIMITS.noteLength });
      case 'quantityTooLarge':
        return t('entries.error.quantityTooLarge', {
          quantity: formatQuantity(getMaximumQuantity(kind), kind),
        });
      case 'evOdometerAboveTotal':
        return t('vehicles.evOdometerAboveTotal');
      default:
        return t(`entries.error.${code}`);
    }
  }

  return (input) => {
    const position = {
      vehicleId: selectVehicle(input, inputContext).id,
      dateTime: input.dateTime,
      entryId: inputContext.savedEntry?.id ?? null,
    };
    const { validEntry, errors } = validateEntry(input, {
      ...inputContext,
      now: clock.now(),
      getAdjacentReadings: (chain) => readAdjacentReadings(chain, position),
    });
    if (validEntry !== undefined) return { values: validEntry, errors: {} };

    const kind = selectKind(input, inputContext);
    const fieldErrors = Object.entries(errors).map(([name, code]) => [
      name,
      { type: code, message: translateErrorCode(code, kind) },
    ]);
    return { values: {}, errors: Object.fromEntries(fieldErrors) };
  };
}
