import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { DatePickerSheet } from '../../../components/ui/date-picker-sheet';
import { RowGroup } from '../../../components/ui/row-group';
import { SelectSheet } from '../../../components/ui/select-sheet';
import { ValueRow } from '../../../components/ui/value-row';
import { parseIsoDate, toIsoDate, type DateRange } from '../../../domain/dates';
import {
  findRangePreset,
  getPresetRange,
  RANGE_PRESETS,
} from '../../../domain/reports/report-range';
import { useFormatter } from '../../../i18n/localization-provider';
import { useToday } from '../../../platform/use-today';
import { FilterChip } from './filter-chip';

const BOUNDS = [
  { bound: 'startDate', labelKey: 'common.from' },
  { bound: 'endDate', labelKey: 'common.to' },
] as const;

interface DateRangeFilterProps {
  value: DateRange | null;
  onChange: (value: DateRange | null) => void;
}

export function DateRangeFilter({ value, onChange }: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const [editedBound, setEditedBound] = useState<keyof DateRange | null>(null);

  const range = value ?? getPresetRange('thisMonth', today);
  const selectedPreset = value && findRangePreset(value, today);
  const label = selectedPreset ? t(`export.preset.${selectedPreset}`) : formatDateRange(range);

  function changeBound(bound: keyof DateRange, pickedDate: Date): void {
    const date = toIsoDate(pickedDate);
    const changedRange = { ...range, [bound]: date };
    const isReversed = changedRange.endDate < changedRange.startDate;
    onChange(isReversed ? { startDate: date, endDate: date } : changedRange);
  }

  function applyRange(): void {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <>
      <FilterChip
        title={t('history.dates')}
        selectedLabel={value === null ? undefined : label}
        onOpen={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={t('history.dates')}
        options={RANGE_PRESETS.map((preset) => ({
          value: preset,
          label: t(`export.preset.${preset}`),
        }))}
        value={selectedPreset}
        onSelect={(preset) => onChange(getPresetRange(preset, today))}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <RowGroup>
              {BOUNDS.map(({ bound, labelKey }) => (
                <ValueRow
                  key={bound}
                  label={t(labelKey)}
                  value={formatDate(range[bound], 'long')}
                  onPress={() => setEditedBound(bound)}
                />
              ))}
            </RowGroup>
            <Button label={t('history.applyDates')} onPress={applyRange} />
          </>
        }
      />
      {BOUNDS.map(({ bound, labelKey }) => (
        <DatePickerSheet
          key={bound}
          isOpen={editedBound === bound}
          title={t(labelKey)}
          mode="date"
          value={parseIsoDate(range[bound])}
          onSelect={(pickedDate) => changeBound(bound, pickedDate)}
          onClose={() => setEditedBound(null)}
        />
      ))}
    </>
  );
}
