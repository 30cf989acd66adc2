import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Import from 'lucide-react-native/icons/import';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/ui/icon-tile';
import { ListRow } from '../../components/ui/list-row';
import { RowGroup } from '../../components/ui/row-group';
import { Sheet } from '../../components/ui/sheet';
import { TextButton } from '../../components/ui/text-button';
import { useServices } from '../../platform/services';

const ACCOUNT_SOURCE = {
  href: '/account/sign-in',
  icon: Cloud,
  titleKey: 'common.signInToAccount',
} as const;
const FILE_SOURCES = [
  { href: '/backup', icon: DatabaseBackup, titleKey: 'onboarding.restore' },
  { href: '/import', icon: Import, titleKey: 'common.importFromApp' },
] as const;

/** Offers sign-in, restore and import to a driver who has a history elsewhere. */
export function ExistingDataButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasServer = useServices().apiUrl !== null;
  const dataSources = hasServer ? [ACCOUNT_SOURCE, ...FILE_SOURCES] : FILE_SOURCES;

  return (
    <>
      <TextButton label={t('onboarding.existingData')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('common.bringHistory')} onClose={() => setIsOpen(false)}>
        <RowGroup dividerInset="tile">
          {dataSources.map(({ href, icon, titleKey }) => (
            <ListRow
              key={href}
              leading={<IconTile icon={icon} colorRole="accent" />}
              title={t(titleKey)}
              hasChevron
              onPress={() => {
                setIsOpen(false);
                router.navigate(href);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
