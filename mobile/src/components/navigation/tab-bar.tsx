import { router } from 'expo-router';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { OutlinedPressable } from '../ui/outlined-pressable';
import { TabButton } from './tab-button';

const TABS = {
  index: { icon: Gauge, labelKey: 'common.tabs.dashboard' },
  history: { icon: ReceiptText, labelKey: 'common.tabs.history' },
  statistics: { icon: ChartNoAxesColumn, labelKey: 'common.tabs.statistics' },
  more: { icon: Ellipsis, labelKey: 'common.tabs.more' },
} as const;

// VoiceOver ignores `tablist` and `tab`, and Android throws on `tabbar`.
const TAB_BAR_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

interface TabBarProps {
  selectedRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ selectedRouteName, onSelect }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);

  function renderTab(routeName: keyof typeof TABS): ReactElement {
    return (
      <TabButton
        icon={TABS[routeName].icon}
        label={t(TABS[routeName].labelKey)}
        isSelected={routeName === selectedRouteName}
        onPress={() => onSelect(routeName)}
      />
    );
  }

  return (
    <View
      {...TAB_BAR_ROLE}
      collapsable={false}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom },
      ]}
    >
      <View style={styles.tabPair}>
        {renderTab('index')}
        {renderTab('history')}
      </View>
      <OutlinedPressable
        aria-label={t('common.addEntry')}
        elevation="button"
        backgroundColor={colors.accent.fill}
        onPress={() => router.navigate('/entries/new')}
        style={styles.addButton}
      >
        <Plus size={26} color={colors.onAccent} />
      </OutlinedPressable>
      <View style={styles.tabPair}>
        {renderTab('statistics')}
        {renderTab('more')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  tabPair: { flex: 1, flexDirection: 'row' },
  addButton: { width: 56, height: 48, alignItems: 'center', justifyContent: 'center' },
});
