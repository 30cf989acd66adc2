import { ENTRY_KINDS } from '@tankwatt/contract';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../../components/ui/icon-tile';
import { RowGroup } from '../../../components/ui/row-group';
import { SelectRow } from '../../../components/ui/select-row';
import { SwitchRow } from '../../../components/ui/switch-row';
import { ValueRow } from '../../../components/ui/value-row';
import { createVehicleOption } from '../../../components/vehicles/vehicle-option';
import { useFormatter } from '../../../i18n/localization-provider';
import type { Conventions } from '../parser/import-types';
import type { ImportChoices } from '../plan/plan-import';
import type { ImportPreview } from '../use-import-preview';
import { abbreviateText } from '../values/free-text';
import { UnitsRow } from './units-row';

interface PlanRowsProps {
  preview: ImportPreview;
  choices: ImportChoices;
  onAnswer: (answer: Partial<Conventions>) => void;
  onChoose: (choice: Partial<ImportChoices>) => void;
}

export function PlanRows({
  preview: { file, plan },
  choices,
  onAnswer,
  onChoose,
}: PlanRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatQuantity } = useFormatter();
  const { quantities, serviceRecordCount, serviceCost } = plan.summary;
  const newFuelNames = plan.changes.newRecords.fuelType.map((fuelType) => fuelType.name);
  const quantityTexts = ENTRY_KINDS.filter((kind) => quantities[kind] > 0).map((kind) =>
    formatQuantity(quantities[kind], kind),
  );
  const targetOptions = [
    ...plan.storedVehicles.map((vehicle) => createVehicleOption(vehicle, t)),
    {
      value: null,
      label: t('common.newVehicle'),
      leading: <IconTile icon={Plus} colorRole="accent" />,
    },
  ];

  return (
    <RowGroup>
      {file.vehicles.map(({ name }, index) => (
        <SelectRow
          key={name}
          label={
            name !== '' && file.vehicles.length > 1
              ? t('import.preview.namedTarget', { vehicle: name })
              : t('import.preview.target')
          }
          options={targetOptions}
          value={plan.targetIds[index]}
          onSelect={(id) => onChoose({ targetIds: { ...choices.targetIds, [index]: id } })}
        />
      ))}
      <UnitsRow conventions={file.conventions} onAnswer={onAnswer} />
      {quantityTexts.length > 0 && (
        <ValueRow label={t('common.quantity')} value={quantityTexts.join(', ')} />
      )}
      {serviceRecordCount > 0 && (
        <ValueRow
          label={t('common.serviceRecords')}
          value={`${formatNumber(serviceRecordCount)} (${formatMoney(serviceCost)})`}
        />
      )}
      {newFuelNames.length > 0 && (
        <ValueRow
          label={t('import.preview.newFuelTypes')}
          value={abbreviateText(newFuelNames.join(', '))}
        />
      )}
      {file.ignoredSections.length > 0 && (
        <ValueRow
          label={t('import.columns.ignored')}
          value={abbreviateText(file.ignoredSections.join(', '))}
        />
      )}
      {plan.repeatCount > 0 && (
        <SwitchRow
          label={t('import.preview.skipRepeats', { count: plan.repeatCount })}
          value={choices.skipsRepeats}
          onChange={(skipsRepeats) => onChoose({ skipsRepeats })}
        />
      )}
    </RowGroup>
  );
}
