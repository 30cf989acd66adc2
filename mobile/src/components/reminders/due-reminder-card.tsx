import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { DirectionalIcon } from '../ui/directional-icon';
import { OutlinedPressable } from '../ui/outlined-pressable';
import { Text } from '../ui/text';

interface DueReminderCardProps {
  headline: string;
  detail: string;
  onPress: () => void;
}

export function DueReminderCard({ headline, detail, onPress }: DueReminderCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <OutlinedPressable
      elevation="card"
      backgroundColor={colors.warning.fill}
      onPress={onPress}
      style={styles.card}
    >
      <Wrench size={24} color={colors.onAccent} />
      <View style={styles.texts}>
        <Text variant="titleMedium" color={colors.onAccent}>
          {headline}
        </Text>
        <Text variant="labelMedium" color={colors.onAccent}>
          {detail}
        </Text>
      </View>
      <DirectionalIcon icon={ChevronRight} size={24} color={colors.onAccent} />
    </OutlinedPressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  texts: { flex: 1 },
});
