import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/ui/badge';
import { RowChevron } from '../../components/ui/row-chevron';
import { RowContainer } from '../../components/ui/row-container';
import { Text } from '../../components/ui/text';
import type { FeedbackItem } from '../../data/feedback/feedback-repository';
import { toIsoDate } from '../../domain/dates';
import { useFormatter } from '../../i18n/localization-provider';
import { useToday } from '../../platform/use-today';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import { translateRefusal } from './translate-refusal';

const STATE_APPEARANCES = {
  queued: { icon: Clock, colorRole: 'warning' },
  sent: { icon: Check, colorRole: 'accent' },
  failed: { icon: TriangleAlert, colorRole: 'error' },
} as const;

interface FeedbackRowProps {
  item: FeedbackItem;
  onPress: () => void;
}

export function FeedbackRow({ item, onPress }: FeedbackRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();

  return (
    <RowContainer onPress={onPress}>
      <View style={styles.lines}>
        <View style={styles.statusLine}>
          <Badge label={t(`feedback.states.${item.state}`)} {...STATE_APPEARANCES[item.state]} />
          <Text variant="bodySmall" isSecondary>
            {formatRelativeDate(toIsoDate(new Date(item.createdAt)), today)}
          </Text>
        </View>
        <Text numberOfLines={2}>{item.text}</Text>
        {item.error && (
          <Text variant="bodySmall" color={colors.error.text}>
            {translateRefusal(t, item.error)}
          </Text>
        )}
      </View>
      <RowChevron />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
