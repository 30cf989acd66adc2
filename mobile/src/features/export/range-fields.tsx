import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui/chip';
import { ChipRow } from '../../components/ui/chip-row';
import { DatePickerSheet } from '../../components/ui/date-picker-sheet';
import { RowGroup } from '../../components/ui/row-group';
import { ValueRow } from '../../components/ui/value-row';
import { parseIsoDate, toIsoDate, type DateRange, type IsoDate } from '../../domain/dates';
import { findRangePreset, getPresetRange, RANGE_PRESETS } from '../../domain/reports/report-range';
import { useFormatter } from '../../i18n/localization-provider';
import { useToday } from '../../platform/use-today';

interface RangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

interface DateRowProps {
  label: string;
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function RangeFields({ range, onChange }: RangeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const selectedPreset = findRangePreset(range, today);

  return (
    <>
      <ChipRow>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`export.preset.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(getPresetRange(preset, today))}
          />
        ))}
      </ChipRow>
      <RowGroup>
        <DateRow
          label={t('common.from')}
          date={range.startDate}
          onChange={(startDate) => onChange({ ...range, startDate })}
        />
        <DateRow
          label={t('common.to')}
          date={range.endDate}
          onChange={(endDate) => onChange({ ...range, endDate })}
        />
      </RowGroup>
    </>
  );
}

function DateRow({ label, date, onChange }: DateRowProps): ReactElement {
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ValueRow label={label} value={formatDate(date, 'long')} onPress={() => setIsOpen(true)} />
      <DatePickerSheet
        isOpen={isOpen}
        title={label}
        mode="date"
        value={parseIsoDate(date)}
        onSelect={(value) => onChange(toIsoDate(value))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
