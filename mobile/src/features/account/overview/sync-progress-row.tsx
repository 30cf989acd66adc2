import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../components/ui/progress-bar';
import { RowContainer } from '../../../components/ui/row-container';
import { Text } from '../../../components/ui/text';
import { useSyncClient } from '../../../sync/sync-provider';
import { SPACING } from '../../../theme/metrics';

/** The bar covers the upload alone, because the server does not report the size of a download. */
export function SyncProgressRow(): ReactElement {
  const { t } = useTranslation();
  const { engine } = useSyncClient();
  const { initialPendingCount, pushedCount, pulledCount } = useSyncExternalStore(
    engine.subscribeToProgress,
    engine.getProgress,
  );

  return (
    <RowContainer>
      <View style={styles.content}>
        {initialPendingCount > 0 && (
          <ProgressBar
            accessibilityLabel={t('account.status.syncing')}
            progress={Math.min(pushedCount / initialPendingCount, 1)}
          />
        )}
        <Text variant="bodySmall" isSecondary isNumeric>
          {t('account.progress', { sentCount: pushedCount, receivedCount: pulledCount })}
        </Text>
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACING.sm } });
