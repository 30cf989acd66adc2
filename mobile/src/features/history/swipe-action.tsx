import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/text';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';

export type EntryAction = 'edit' | 'delete';

/** The panel that a swipe reveals. A screen reader uses the row's accessibility actions instead. */
export const SwipeAction = memo(function SwipeAction({
  action,
}: {
  action: EntryAction;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Icon, color, backgroundColor } = {
    edit: { Icon: Pencil, color: colors.onAccent, backgroundColor: colors.accent.fill },
    delete: { Icon: Trash, color: colors.onError, backgroundColor: colors.error.fill },
  }[action];

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor }]}>
      <Icon size={20} color={color} />
      <Text variant="labelMedium" color={color}>
        {t(`common.${action}`)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  panel: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
});
