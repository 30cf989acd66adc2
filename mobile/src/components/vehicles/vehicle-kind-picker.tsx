import { VEHICLE_KINDS, type VehicleKind } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Captioned } from '../ui/captioned';
import { IconTile } from '../ui/icon-tile';
import { OptionRow } from '../ui/option-row';
import { RowGroup } from '../ui/row-group';
import { VEHICLE_KIND_APPEARANCE } from './vehicle-kind-appearance';

interface VehicleKindPickerProps {
  value: VehicleKind;
  /** The stored kind of a vehicle with entries, which can change only to `reev`. */
  lockedKind?: VehicleKind;
  onChange: (kind: VehicleKind) => void;
}

export function VehicleKindPicker({
  value,
  lockedKind,
  onChange,
}: VehicleKindPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Captioned caption={lockedKind && t('vehicles.kindLocked')}>
      <RowGroup dividerInset="tile">
        {VEHICLE_KINDS.map((kind) => (
          <OptionRow
            key={kind}
            leading={<IconTile {...VEHICLE_KIND_APPEARANCE[kind]} />}
            label={t(`vehicles.kind.${kind}`)}
            description={t(`vehicles.kindDescription.${kind}`)}
            isSelected={kind === value}
            isDisabled={lockedKind !== undefined && kind !== lockedKind && kind !== 'reev'}
            onPress={() => onChange(kind)}
          />
        ))}
      </RowGroup>
    </Captioned>
  );
}
