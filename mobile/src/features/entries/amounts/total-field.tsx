import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/ui/text-field';
import { useIsLargeText } from '../../../components/ui/use-is-large-text';
import { calculateTotalDifference } from '../../../domain/entries/entry-amounts';
import { createEntryDraft } from '../../../domain/entries/entry-draft';
import { useFormatter } from '../../../i18n/localization-provider';
import { useEntrySelector } from '../entry-form-context';
import { useAmountField } from './use-amount-field';

// The characters of symbol and amount that fit the field on a screen 320 points wide.
const MAXIMUM_LARGE_LENGTH = 11;
const MAXIMUM_LENGTH_BESIDE_STATUS = 7;

export function TotalField(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, getCurrencySymbol, isCurrencySymbolFirst } = useFormatter();
  const isLargeText = useIsLargeText();
  const { hint: status, ...fieldProps } = useAmountField('totalCost', null);
  const difference = useEntrySelector((input, context) =>
    calculateTotalDifference(createEntryDraft(input, context).amounts, context.settings.currency),
  );
  const isQuantityMissing = useEntrySelector((input, context) => {
    const { quantity, totalCost } = createEntryDraft(input, context).amounts;
    return quantity === null && totalCost !== null;
  });

  function getHint(): string | undefined {
    if (isQuantityMissing) return t('entries.quantityHint');
    if (difference === 0) return undefined;
    const amount = formatMoney(Math.abs(difference));
    return t(difference < 0 ? 'entries.totalLower' : 'entries.totalHigher', { amount });
  }

  const symbol = getCurrencySymbol();
  const characterCount = symbol.length + fieldProps.value.length;
  const hasRoomForStatus =
    isCurrencySymbolFirst() && !isLargeText && characterCount <= MAXIMUM_LENGTH_BESIDE_STATUS;

  return (
    <TextField
      {...fieldProps}
      label={t('common.total')}
      isLarge={!isLargeText && characterCount <= MAXIMUM_LARGE_LENGTH}
      hint={hasRoomForStatus ? getHint() : (status ?? getHint())}
      {...(isCurrencySymbolFirst()
        ? { prefix: symbol, suffix: hasRoomForStatus ? status : undefined }
        : { suffix: symbol })}
    />
  );
}
