import type { EntryKind, FuelType } from '@tankwatt/contract';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNumberInputFormatter } from '../../../components/forms/use-number-input-formatter';
import { Chip } from '../../../components/ui/chip';
import { useLastUnitPriceQuery } from '../../../data/entries/entry-hooks';
import { getUnitPriceInput } from '../../../domain/text/number-input';
import { getQuantityUnit, toDisplayUnitPrice } from '../../../domain/units';
import { useFormatter } from '../../../i18n/localization-provider';
import { useEntryField, useEntryForm } from '../entry-form-context';

interface LastPriceSuggestionProps {
  fuelType: FuelType;
  kind: EntryKind;
}

/** The price is applied only on a tap, because a stale price would derive a wrong quantity. */
export function LastPriceSuggestion({
  fuelType,
  kind,
}: LastPriceSuggestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatter();
  const formatNumberInput = useNumberInputFormatter();
  const { currency, volumeUnit } = useEntryForm().inputContext.settings;
  const { field } = useEntryField('unitPrice');
  const { data: lastUnitPrice } = useLastUnitPriceQuery(fuelType.id);
  if (!lastUnitPrice || lastUnitPrice === fuelType.defaultUnitPrice || field.value) return null;

  const displayedPrice = toDisplayUnitPrice(lastUnitPrice, getQuantityUnit(kind, volumeUnit));
  return (
    <Chip
      icon={RotateCcw}
      label={t('entries.useLastPrice', { price: formatUnitPrice(lastUnitPrice, kind) })}
      onPress={() => field.onChange(formatNumberInput(displayedPrice, getUnitPriceInput(currency)))}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'flex-end', maxWidth: '100%' } });
