import { RECORD_LIMITS, type Vehicle } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '../../../components/forms/form-text-field';
import { Chip } from '../../../components/ui/chip';
import { ChipRow } from '../../../components/ui/chip-row';
import { SPACING } from '../../../theme/metrics';

const ELECTRIC_SUGGESTIONS = ['tyres', 'inspection', 'insurance', 'brakes', 'cabinFilter'] as const;
const COMBUSTION_SUGGESTIONS = ['oilChange', ...ELECTRIC_SUGGESTIONS] as const;

interface TitleFieldProps<Values extends FieldValues, Output> extends Pick<
  FormTextFieldProps<Values, Output>,
  'control' | 'name'
> {
  vehicle: Vehicle | undefined;
}

export function TitleField<Values extends FieldValues, Output>({
  control,
  name,
  vehicle,
}: TitleFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const suggestionKeys =
    vehicle?.kind === 'electric' ? ELECTRIC_SUGGESTIONS : COMBUSTION_SUGGESTIONS;
  const suggestions = suggestionKeys
    .map((key) => t(`maintenance.suggestion.${key}`))
    .filter((suggestion) => suggestion !== field.value);

  return (
    <View style={styles.container}>
      <FormTextField
        control={control}
        name={name}
        label={t('maintenance.titleLabel')}
        maxLength={RECORD_LIMITS.titleLength}
        returnKeyType="done"
      />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip key={suggestion} label={suggestion} onPress={() => field.onChange(suggestion)} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
