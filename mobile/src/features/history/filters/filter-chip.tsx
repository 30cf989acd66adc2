import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/ui/chip';

interface FilterChipProps {
  title: string;
  /** Undefined while the filter is off. */
  selectedLabel: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterChip({
  title,
  selectedLabel,
  onOpen,
  onClear,
}: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  if (selectedLabel === undefined) {
    return <Chip label={title} trailingIcon={ChevronDown} onPress={onOpen} />;
  }
  return (
    <Chip
      label={selectedLabel}
      accessibilityLabel={t('history.removeFilter', { filter: selectedLabel })}
      trailingIcon={X}
      isSelected
      onPress={onClear}
      style={styles.selected}
    />
  );
}

const styles = StyleSheet.create({ selected: { maxWidth: 260 } });
