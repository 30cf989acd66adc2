import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../../components/ui/empty-state';
import { ProgressBar } from '../../../components/ui/progress-bar';
import { StackScreen } from '../../../components/ui/stack-screen';
import { useTheme } from '../../../theme/theme-provider';

interface ProgressStepProps {
  phase: 'reading' | 'checking' | 'saving';
  /** Absent for work that cannot report its progress. */
  progress?: number;
}

export function ProgressStep({ phase, progress }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`import.progress.${phase}`);
  return (
    <StackScreen title={t('import.title')}>
      <EmptyState illustration="document" title={title}>
        {progress === undefined ? (
          <ActivityIndicator aria-label={title} color={colors.accent.text} />
        ) : (
          <ProgressBar accessibilityLabel={title} progress={progress} />
        )}
      </EmptyState>
    </StackScreen>
  );
}
