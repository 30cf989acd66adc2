import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/button';
import { EmptyState } from '../../../components/ui/empty-state';
import { IconTile } from '../../../components/ui/icon-tile';
import { ListRow } from '../../../components/ui/list-row';
import { RowGroup } from '../../../components/ui/row-group';
import { StackScreen } from '../../../components/ui/stack-screen';
import { APP_NAMES } from '../app-names';

interface StartStepProps {
  isPicking: boolean;
  onPickFile: () => void;
}

export function StartStep({ isPicking, onPickFile }: StartStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={t('import.title')}
      footer={
        <Button
          label={t('import.chooseFile')}
          icon={FileUp}
          isBusy={isPicking}
          onPress={onPickFile}
        />
      }
    >
      <EmptyState
        illustration="document"
        title={t('common.bringHistory')}
        message={t('import.start.message')}
      />
      <RowGroup dividerInset="tile">
        <ListRow
          leading={<IconTile icon={Smartphone} colorRole="accent" />}
          title={t('import.start.appsTitle')}
          subtitle={Object.values(APP_NAMES).join(', ')}
        />
        <ListRow
          leading={<IconTile icon={Table} colorRole="accent" />}
          title={t('import.start.tableTitle')}
          subtitle={t('import.start.tableMessage')}
        />
        <ListRow
          leading={<IconTile icon={ListChecks} colorRole="accent" />}
          title={t('import.start.previewTitle')}
          subtitle={t('import.start.previewMessage')}
        />
      </RowGroup>
    </StackScreen>
  );
}
