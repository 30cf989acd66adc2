import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../data/settings/settings-hooks';
import { getLanguage } from '../../i18n/languages';
import { ValueRow } from '../ui/value-row';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useSettings();
  return (
    <ValueRow
      label={t('settings.language')}
      value={getLanguage(language).nativeName}
      onPress={() => router.navigate('/settings/language')}
    />
  );
}
