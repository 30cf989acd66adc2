import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/ui/text-button';

export function ImportLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextButton label={t('common.importFromApp')} onPress={() => router.navigate('/import')} />
  );
}
