import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormNumberField } from '../../../components/forms/form-number-field';
import type { FormTextFieldProps } from '../../../components/forms/form-text-field';
import { useLatestOdometerQuery } from '../../../data/reminders/reminders-hooks';
import { DISTANCE_INPUT } from '../../../domain/text/number-input';
import { useFormatter } from '../../../i18n/localization-provider';

/** A distance field with the vehicle's latest reading as its hint. */
export function OdometerField<Values extends FieldValues, Output>({
  vehicleId,
  ...fieldProps
}: FormTextFieldProps<Values, Output> & { vehicleId: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const odometerKm = useLatestOdometerQuery(vehicleId).data ?? null;
  const hint =
    odometerKm === null
      ? undefined
      : t('common.lastReading', { reading: formatter.formatDistance(odometerKm) });

  return (
    <FormNumberField
      {...fieldProps}
      format={DISTANCE_INPUT}
      suffix={formatter.distanceUnitLabel}
      hint={hint}
    />
  );
}
