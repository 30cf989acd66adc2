import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../../../components/ui/columns';
import { TextField } from '../../../components/ui/text-field';
import type { AmountField } from '../../../domain/entries/entry-amounts';
import { createEntryDraft } from '../../../domain/entries/entry-draft';
import { selectFuelType, selectKind } from '../../../domain/entries/entry-selection';
import { useFormatter } from '../../../i18n/localization-provider';
import { SPACING } from '../../../theme/metrics';
import { useEntryForm, useEntrySelector } from '../entry-form-context';
import { LastPriceSuggestion } from './last-price-suggestion';
import { TotalField } from './total-field';
import { useAmountField } from './use-amount-field';

interface AmountWithUnitFieldProps {
  name: AmountField;
  nextName: AmountField | null;
  label: string;
  unit: string;
}

export function AmountFields(): ReactElement {
  const { t } = useTranslation();
  const { getQuantityUnitLabel, getUnitPriceLabel } = useFormatter();
  const isNewEntry = useEntryForm().inputContext.savedEntry === null;
  const kind = useEntrySelector(selectKind);
  const fuelType = useEntrySelector(selectFuelType);
  const isPaid = useEntrySelector((input, context) => !createEntryDraft(input, context).isFree);

  return (
    <>
      <View style={styles.fields}>
        <Columns>
          <AmountWithUnitField
            name="quantity"
            nextName={isPaid ? 'unitPrice' : null}
            label={t('common.quantity')}
            unit={getQuantityUnitLabel(kind)}
          />
          {isPaid && (
            <AmountWithUnitField
              name="unitPrice"
              nextName="totalCost"
              label={t('entries.price')}
              unit={getUnitPriceLabel(kind)}
            />
          )}
        </Columns>
        {isPaid && isNewEntry && fuelType && (
          <LastPriceSuggestion fuelType={fuelType} kind={kind} />
        )}
      </View>
      {isPaid && <TotalField />}
    </>
  );
}

function AmountWithUnitField({
  name,
  nextName,
  label,
  unit,
}: AmountWithUnitFieldProps): ReactElement {
  const fieldProps = useAmountField(name, nextName);
  return <TextField {...fieldProps} label={label} suffix={unit} />;
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });
