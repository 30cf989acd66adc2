import { FEEDBACK_LIMITS } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/text';
import type { FeedbackFields } from '../../data/feedback/feedback-repository';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme-provider';
import type { FeedbackFormValues } from './feedback-form-schema';

interface CharacterCounterProps {
  control: Control<FeedbackFormValues, unknown, FeedbackFields>;
}

export function CharacterCounter({ control }: CharacterCounterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The schema counts the code points of the trimmed text.
  const { length } = [...useWatch({ control, name: 'text' }).trim()];
  const maximumLength = FEEDBACK_LIMITS.textLength;

  return (
    <Text
      variant="bodySmall"
      isSecondary
      isNumeric
      color={length > maximumLength ? colors.error.text : undefined}
      style={styles.counter}
    >
      {t('feedback.characterCount', { length, maximumLength })}
    </Text>
  );
}

const styles = StyleSheet.create({ counter: { alignSelf: 'flex-end', marginTop: SPACING.xs } });
