import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormNumberField } from '../../../components/forms/form-number-field';
import { useNumberInputFormatter } from '../../../components/forms/use-number-input-formatter';
import { Chip } from '../../../components/ui/chip';
import { ChipRow } from '../../../components/ui/chip-row';
import { parseNumberInput } from '../../../domain/text/number-input';
import { INTERVAL_FIELDS, type IntervalMeasure, type IntervalName } from './interval-fields';
import type { ReminderFormControl } from './reminder-form-schema';
import { useIntervalMeasures } from './use-interval-measures';

interface IntervalFieldProps {
  control: ReminderFormControl;
  interval: IntervalName;
  measure: IntervalMeasure;
}

/** A number field with a row of presets. */
export function IntervalField({ control, interval, measure }: IntervalFieldProps): ReactElement {
  const { name, presets } = INTERVAL_FIELDS[interval][measure];
  const { label, suffix, inputFormat, formatValue } = useIntervalMeasures()[measure];
  const formatNumberInput = useNumberInputFormatter();
  const { field } = useController({ control, name });
  const value = parseNumberInput(field.value, inputFormat);

  return (
    <>
      <FormNumberField
        control={control}
        name={name}
        format={inputFormat}
        label={label}
        suffix={suffix}
      />
      <ChipRow>
        {presets.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatValue(preset)}
            isSelected={preset === value}
            onPress={() => field.onChange(formatNumberInput(preset, inputFormat))}
          />
        ))}
      </ChipRow>
    </>
  );
}
