import type { Reminder } from '@tankwatt/contract';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { Sheet } from '../../../components/ui/sheet';
import { Text } from '../../../components/ui/text';
import { ValueRow } from '../../../components/ui/value-row';
import { parseNumberInput } from '../../../domain/text/number-input';
import { IntervalField } from './interval-field';
import { INTERVAL_FIELDS, type IntervalMeasure, type IntervalName } from './interval-fields';
import type { ReminderFormControl } from './reminder-form-schema';
import { useIntervalMeasures } from './use-interval-measures';

const MEASURES_BY_MODE: Record<Reminder['mode'], IntervalMeasure[]> = {
  date: ['days'],
  odometer: ['distance'],
  both: ['days', 'distance'],
};

interface IntervalRowProps {
  control: ReminderFormControl;
  interval: IntervalName;
  mode: Reminder['mode'];
}

/** Summarizes the repeat or notice interval, and opens a sheet to edit it. */
export function IntervalRow({ control, interval, mode }: IntervalRowProps): ReactElement {
  const { t } = useTranslation();
  const presentations = useIntervalMeasures();
  const [isOpen, setIsOpen] = useState(false);
  const fields = INTERVAL_FIELDS[interval];
  const fieldNames = [fields.days.name, fields.distance.name] as const;
  const [daysText, distanceText] = useWatch({ control, name: fieldNames });
  const { errors } = useFormState({ control, name: fieldNames });
  const measures = MEASURES_BY_MODE[mode];

  function formatMeasure(measure: IntervalMeasure, text: string): string | null {
    const { inputFormat, formatValue } = presentations[measure];
    const value = measures.includes(measure) ? parseNumberInput(text, inputFormat) : null;
    return value === null ? null : formatValue(value);
  }

  const days = formatMeasure('days', daysText);
  const distance = formatMeasure('distance', distanceText);
  const summary =
    days !== null && distance !== null
      ? t('maintenance.reminder.daysOrDistance', { days, distance })
      : (days ?? distance ?? t('common.none'));
  const error = measures.map((measure) => errors[fields[measure].name]?.message).find(Boolean);
  const label = t(`maintenance.reminder.${interval}`);

  return (
    <>
      <ValueRow label={label} value={summary} error={error} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Text isSecondary>{t(`maintenance.reminder.${interval}Help`)}</Text>
        {measures.map((measure) => (
          <IntervalField key={measure} control={control} interval={interval} measure={measure} />
        ))}
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
