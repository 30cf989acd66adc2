import { ACCENTS, type Accent } from '@tankwatt/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/ui/card';
import { Touchable } from '../../components/ui/touchable';
import { ACCENT_ROLES } from '../../theme/colors';
import { MINIMUM_TOUCH_TARGET, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';

const SINGLE_ROW_SCREEN_WIDTH =
  ACCENTS.length * MINIMUM_TOUCH_TARGET + 2 * (SPACING.screen + SPACING.xs);

interface AccentPickerProps {
  value: Accent;
  onChange: (accent: Accent) => void;
}

export function AccentPicker({ value, onChange }: AccentPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const cellWidth = useWindowDimensions().width >= SINGLE_ROW_SCREEN_WIDTH ? '14.2%' : '25%';

  return (
    <Card role="radiogroup" aria-label={t('settings.accentColor')} style={styles.card}>
      {ACCENTS.map((accent) => {
        const isSelected = accent === value;
        return (
          <Touchable
            key={accent}
            role="radio"
            aria-label={t(`settings.accent.${accent}`)}
            aria-checked={isSelected}
            onPress={() => onChange(accent)}
            style={[styles.cell, { width: cellWidth }]}
          >
            <View
              style={[styles.ring, { borderColor: isSelected ? colors.outline : colors.surface }]}
            >
              <View
                style={[styles.swatch, { backgroundColor: ACCENT_ROLES[colorScheme][accent].fill }]}
              >
                {isSelected && <Check size={22} color={colors.onAccent} />}
              </View>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  cell: { alignItems: 'center' },
  ring: {
    width: MINIMUM_TOUCH_TARGET,
    height: MINIMUM_TOUCH_TARGET,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
