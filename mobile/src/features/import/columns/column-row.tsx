import type { ParseKeys } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../../components/ui/list-row';
import { SelectSheet } from '../../../components/ui/select-sheet';
import { Text } from '../../../components/ui/text';
import { useTheme } from '../../../theme/theme-provider';
import { SOURCE_FIELDS, type SourceField } from '../parser/source-file';

const FIELD_LABEL_KEYS = {
  date: 'common.date',
  time: 'common.time',
  odometer: 'common.odometer',
  evOdometer: 'common.electricOdometer',
  quantity: 'common.quantity',
  chargeQuantity: 'import.field.chargeQuantity',
  unit: 'common.unit',
  unitPrice: 'common.unitPrice',
  totalCost: 'common.total',
  currency: 'common.currency',
  fuelType: 'common.fuelType',
  full: 'entries.full.fuel',
  partial: 'import.field.partial',
  missedPrevious: 'common.missedPrevious',
  vehicle: 'common.vehicle',
  serviceTitle: 'common.service',
  note: 'common.note',
} as const satisfies Record<SourceField, ParseKeys>;

interface ColumnRowProps {
  name: string;
  example: string;
  field: SourceField | null;
  onSelect: (field: SourceField | null) => void;
}

/** A column of the file with its first value, and the field that it is imported as. */
export function ColumnRow({ name, example, field, onSelect }: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function getLabel(value: SourceField | null): string {
    return value === null ? t('import.columns.ignored') : t(FIELD_LABEL_KEYS[value]);
  }

  return (
    <>
      <ListRow
        aria-label={[name, example, getLabel(field)].join(', ')}
        title={name}
        subtitle={example}
        trailing={
          <Text
            variant="labelLarge"
            color={field === null ? colors.textSecondary : colors.accent.text}
            style={styles.field}
          >
            {getLabel(field)}
          </Text>
        }
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        title={name}
        options={[null, ...SOURCE_FIELDS].map((value) => ({ value, label: getLabel(value) }))}
        value={field}
        isOpen={isOpen}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '45%' } });
