import { RECORD_LIMITS, type FuelType, type VehicleKind } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFuelTypesQuery } from '../../data/fuel-types/fuel-types-hooks';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import { DISTANCE_INPUT } from '../../domain/text/number-input';
import { canUseEnergy } from '../../domain/vehicle-kinds';
import { useFormatter } from '../../i18n/localization-provider';
import { FormNumberField } from '../forms/form-number-field';
import { FormTextField } from '../forms/form-text-field';
import { Captioned } from '../ui/captioned';
import { Columns } from '../ui/columns';
import { RowGroup } from '../ui/row-group';
import { SelectRow } from '../ui/select-row';
import type { VehicleForm } from './use-vehicle-form';
import { VehicleKindPicker } from './vehicle-kind-picker';

interface VehicleFieldsProps {
  form: VehicleForm;
  isEditing?: boolean;
  lockedKind?: VehicleKind;
}

function listUsableFuelTypes(fuelTypes: readonly FuelType[], kind: VehicleKind): FuelType[] {
  return fuelTypes.filter((fuelType) => !fuelType.deleted && canUseEnergy(kind, fuelType.energy));
}

export function VehicleFields({
  form,
  isEditing = false,
  lockedKind,
}: VehicleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { distanceUnitLabel } = useFormatter();
  const fuelTypes = useFuelTypesQuery().data ?? [];
  const { control, setValue, setFocus } = form;
  const [kind, defaultFuelTypeId] = useWatch({ control, name: ['kind', 'defaultFuelTypeId'] });
  const isReev = kind === 'reev';
  const odometerHint = isEditing ? undefined : t('vehicles.odometerHint');

  function selectKind(nextKind: VehicleKind): void {
    const usableIds = listUsableFuelTypes(fuelTypes, nextKind).map((fuelType) => fuelType.id);
    const preferredIds = [defaultFuelTypeId, BUILT_IN_FUEL_TYPE_IDS.petrol95, ...usableIds];
    const nextFuelTypeId = preferredIds.find((id) => id !== null && usableIds.includes(id));
    setValue('kind', nextKind, { shouldDirty: true });
    setValue('defaultFuelTypeId', nextFuelTypeId ?? null, { shouldDirty: true });
    if (nextKind !== 'reev') setValue('startEvOdometer', '', { shouldDirty: true });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('vehicles.namePlaceholder')}
        maxLength={RECORD_LIMITS.vehicleNameLength}
        autoCapitalize="words"
        autoCorrect={false}
        onSubmitEditing={() => setFocus('startOdometer')}
      />
      <VehicleKindPicker value={kind} lockedKind={lockedKind} onChange={selectKind} />
      <Captioned caption={isReev ? t('common.reevOdometersHint') : odometerHint}>
        <Columns>
          <FormNumberField
            control={control}
            name="startOdometer"
            format={DISTANCE_INPUT}
            label={isEditing ? t('vehicles.startOdometer') : t('common.odometer')}
            suffix={distanceUnitLabel}
            onSubmitEditing={isReev ? () => setFocus('startEvOdometer') : undefined}
          />
          {isReev && (
            <FormNumberField
              control={control}
              name="startEvOdometer"
              format={DISTANCE_INPUT}
              label={t('common.electricOdometer')}
              placeholder={t('common.optional')}
              suffix={distanceUnitLabel}
            />
          )}
        </Columns>
      </Captioned>
      <RowGroup>
        <SelectRow<string | null>
          label={kind === 'electric' ? t('vehicles.usualCharging') : t('vehicles.usualFuel')}
          placeholder={t('common.none')}
          options={[
            ...listUsableFuelTypes(fuelTypes, kind).map(({ id, name }) => ({
              value: id,
              label: name,
            })),
            { value: null, label: t('common.none') },
          ]}
          value={defaultFuelTypeId}
          onSelect={(id) => setValue('defaultFuelTypeId', id, { shouldDirty: true })}
        />
      </RowGroup>
    </>
  );
}
