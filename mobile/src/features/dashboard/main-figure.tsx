import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroFigure } from '../../components/ui/hero-figure';
import { Touchable } from '../../components/ui/touchable';
import { useFormatter } from '../../i18n/localization-provider';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { ExplanationSheet } from './explanation-sheet';
import { MonthComparison, type MonthComparisonProps } from './month-comparison';

/** The month's cost per distance. Pressing it opens its explanation. */
export function MainFigure({ currentMonth, previousMonth }: MonthComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCostPer100, distanceUnitLabel } = useFormatter();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);

  return (
    <>
      <Touchable
        accessibilityHint={t('dashboard.explanation.title')}
        onPress={() => setIsExplanationOpen(true)}
      >
        <HeroFigure
          value={formatCostPer100(currentMonth.costPer100Km)}
          caption={t('units.per100', { unit: distanceUnitLabel })}
        />
        <View style={styles.comparison}>
          <MonthComparison currentMonth={currentMonth} previousMonth={previousMonth} />
          <Info size={16} color={colors.textSecondary} />
        </View>
      </Touchable>
      <ExplanationSheet
        figures={currentMonth}
        isOpen={isExplanationOpen}
        onClose={() => setIsExplanationOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
