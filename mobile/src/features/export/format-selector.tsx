import type { LucideIcon } from 'lucide-react-native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/chip';
import { SPACING } from '../../theme/metrics';
import { REPORT_FORMAT_NAMES, REPORT_FORMATS, type ReportFormat } from './report-formats';

const FORMAT_ICONS: Record<ReportFormat, LucideIcon> = {
  pdf: FileText,
  xlsx: FileSpreadsheet,
  csv: Table,
};

interface FormatSelectorProps {
  value: ReportFormat;
  onChange: (format: ReportFormat) => void;
}

export function FormatSelector({ value, onChange }: FormatSelectorProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('export.format')} style={styles.row}>
      {REPORT_FORMATS.map((format) => (
        <Chip
          key={format}
          role="radio"
          label={REPORT_FORMAT_NAMES[format]}
          icon={FORMAT_ICONS[format]}
          isSelected={format === value}
          onPress={() => onChange(format)}
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, minHeight: 72, flexDirection: 'column', paddingHorizontal: SPACING.xs },
});
