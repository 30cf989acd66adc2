import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '../../components/ui/navigation';
import { useShowSaveError } from '../../components/ui/use-show-save-error';
import { useSettings, useUpdateSettingsMutation } from '../../data/settings/settings-hooks';
import { getLanguage, LANGUAGES } from '../../i18n/languages';
import { SearchableOptionsScreen } from './searchable-options-screen';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, nativeName, englishName }) => ({
  value: code,
  label: nativeName,
  description: englishName,
}));

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettingsMutation();
  const showSaveError = useShowSaveError();

  return (
    <SearchableOptionsScreen
      title={t('settings.language')}
      searchPlaceholder={t('settings.searchLanguages')}
      options={LANGUAGE_OPTIONS}
      value={getLanguage(settings.language).code}
      onSelect={(language) =>
        updateSettings({ language }, { onSuccess: navigateBack, onError: showSaveError })
      }
    />
  );
}
