import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConsumptionFormatter } from '../../components/entries/use-consumption-formatter';
import { useFormSubmit } from '../../components/forms/use-form-submit';
import { Button } from '../../components/ui/button';
import { navigateBack } from '../../components/ui/navigation';
import { useShowToast } from '../../components/ui/toast-provider';
import { useSaveEntryMutation } from '../../data/entries/entry-hooks';
import { createEntryDraft } from '../../domain/entries/entry-draft';
import { useFormatter } from '../../i18n/localization-provider';
import { useEntryForm, useEntrySelector } from './entry-form-context';

export function SaveEntryButton(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const formatConsumption = useConsumptionFormatter();
  const showToast = useShowToast();
  const {
    form,
    inputContext: { savedEntry },
  } = useEntryForm();
  const saveMutation = useSaveEntryMutation();
  const totalCost = useEntrySelector(
    (input, context) => createEntryDraft(input, context).amounts.totalCost,
  );

  const { submit, isSubmitting } = useFormSubmit(form, async (validEntry) => {
    const consumption = await saveMutation.mutateAsync({ ...validEntry, savedEntry });
    const message =
      consumption === null
        ? t('entries.saved')
        : t('entries.savedWithConsumption', {
            consumption: formatConsumption(consumption, validEntry.fields.kind),
          });
    navigateBack();
    showToast({ message });
  });

  return (
    <Button
      label={
        totalCost ? t('entries.saveAmount', { amount: formatMoney(totalCost) }) : t('common.save')
      }
      isBusy={isSubmitting}
      onPress={submit}
    />
  );
}
