import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayoutDirectionReload } from '../../components/navigation/use-layout-direction-reload';
import { LanguageRow } from '../../components/settings/language-row';
import { RowGroup } from '../../components/ui/row-group';
import { StackScreen } from '../../components/ui/stack-screen';
import { ValueRow } from '../../components/ui/value-row';
import { useAccountState } from '../../sync/use-account-state';
import { AppearanceSection } from './appearance-section';
import { DeleteAllDataRow } from './delete-all-data-row';
import { UnitsSection } from './units-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccountState();
  useLayoutDirectionReload();

  return (
    <StackScreen title={t('settings.title')}>
      <UnitsSection />
      <AppearanceSection />
      <RowGroup>
        <LanguageRow />
        <ValueRow
          label={t('account.title')}
          value={email === null ? t('settings.signedOut') : t('settings.signedIn')}
          onPress={() => router.navigate('/account')}
        />
        <ValueRow label={t('feedback.send')} onPress={() => router.navigate('/feedback')} />
      </RowGroup>
      <DeleteAllDataRow />
    </StackScreen>
  );
}
