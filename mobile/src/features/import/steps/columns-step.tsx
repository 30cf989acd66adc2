import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui/banner';
import { Button } from '../../../components/ui/button';
import { RowGroup } from '../../../components/ui/row-group';
import { Section } from '../../../components/ui/section';
import { StackScreen } from '../../../components/ui/stack-screen';
import { Text } from '../../../components/ui/text';
import { assignColumn, findColumnField, hasRequiredColumns } from '../columns/column-mapping';
import { ColumnRow } from '../columns/column-row';
import type { ColumnsQuestion } from '../parser/import-types';
import type { ColumnMapping } from '../parser/source-file';

interface ColumnsStepProps {
  columns: ColumnsQuestion['columns'];
  initialMapping: ColumnMapping;
  onBack: () => void;
  onConfirm: (mapping: ColumnMapping) => void;
}

export function ColumnsStep({
  columns,
  initialMapping,
  onBack,
  onConfirm,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState(initialMapping);
  const isComplete = hasRequiredColumns(mapping);

  return (
    <StackScreen
      title={t('import.title')}
      onBack={onBack}
      footer={
        <>
          {!isComplete && (
            <Banner colorRole="warning" icon={CircleAlert} title={t('import.columns.incomplete')} />
          )}
          <Button
            label={t('common.continue')}
            isDisabled={!isComplete}
            onPress={() => onConfirm(mapping)}
          />
        </>
      }
    >
      <Section title={t('import.columns.title')}>
        <Text isSecondary>{t('import.columns.message')}</Text>
      </Section>
      <RowGroup>
        {columns.map(
          ({ header, example }, index) =>
            example !== '' && (
              <ColumnRow
                key={index}
                name={header || t('import.columns.unnamed', { number: index + 1 })}
                example={example}
                field={findColumnField(mapping, index)}
                onSelect={(field) => setMapping(assignColumn(mapping, index, field))}
              />
            ),
        )}
      </RowGroup>
    </StackScreen>
  );
}
