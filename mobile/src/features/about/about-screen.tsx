import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/illustrations/logo';
import { IconTile } from '../../components/ui/icon-tile';
import { ListRow } from '../../components/ui/list-row';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { StackScreen } from '../../components/ui/stack-screen';
import { Text } from '../../components/ui/text';
import { useServices } from '../../platform/services';
import { SPACING } from '../../theme/metrics';

const PRIVACY_TOPICS = [
  { key: 'sync', icon: Cloud },
  { key: 'feedback', icon: MessageSquare },
  { key: 'files', icon: FileText },
  { key: 'crashes', icon: Bug },
  { key: 'ads', icon: Megaphone },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <StackScreen title={t('about.title')}>
      <View style={styles.identity}>
        <Logo size={72} />
        <View style={styles.name}>
          <Text variant="headline">{t('common.appName')}</Text>
          <Text isSecondary selectable>
            {t('about.version', { version: appVersion })}
          </Text>
        </View>
      </View>
      <Text>{t('about.summary')}</Text>
      <Section title={t('about.privacyTitle')}>
        <RowGroup dividerInset="tile">
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={
                <View style={styles.topicIcon}>
                  <IconTile icon={icon} colorRole="neutral" />
                </View>
              }
              title={t(`about.${key}.title`)}
              subtitle={t(`about.${key}.description`)}
            />
          ))}
        </RowGroup>
      </Section>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  topicIcon: { alignSelf: 'flex-start' },
});
