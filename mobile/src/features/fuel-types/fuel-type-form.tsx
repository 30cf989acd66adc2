import { zodResolver } from '@hookform/resolvers/zod';
import {
  ENERGY_KINDS,
  RECORD_LIMITS,
  type EnergyKind,
  type FuelType,
  type VolumeUnit,
} from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ENTRY_KIND_ICONS } from '../../components/entries/entry-kind-icons';
import { DiscardChangesGuard } from '../../components/forms/discard-changes-guard';
import { FormNumberField } from '../../components/forms/form-number-field';
import { FormTextField } from '../../components/forms/form-text-field';
import { useClosingAction } from '../../components/forms/use-closing-action';
import { useFormSubmit } from '../../components/forms/use-form-submit';
import { useNumberInputFormatter } from '../../components/forms/use-number-input-formatter';
import { Button } from '../../components/ui/button';
import { Captioned } from '../../components/ui/captioned';
import { FormScreen } from '../../components/ui/form-screen';
import { navigateBack } from '../../components/ui/navigation';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { TextButton } from '../../components/ui/text-button';
import {
  useCreateFuelTypeMutation,
  useUpdateFuelTypeMutation,
} from '../../data/fuel-types/fuel-types-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { pickChangedFields } from '../../domain/changed-fields';
import { getUnitPriceInput } from '../../domain/text/number-input';
import { getQuantityUnit, toDisplayUnitPrice } from '../../domain/units';
import { ENTRY_KIND_BY_ENERGY } from '../../domain/vehicle-kinds';
import { useFormatter } from '../../i18n/localization-provider';
import { createFuelTypeFormSchema, listUnavailableNames } from './fuel-type-form-schema';
import { useDeleteFuelType } from './use-delete-fuel-type';

interface FuelTypeFormProps {
  title: string;
  /** Undefined for a new type. */
  fuelType: FuelType | undefined;
  fuelTypes: FuelType[];
  initialEnergy: EnergyKind;
  isEnergyLocked: boolean;
}

function getDisplayPrice(fuelType: FuelType | undefined, volumeUnit: VolumeUnit): number | null {
  if (fuelType === undefined || fuelType.defaultUnitPrice === null) return null;
  const unit = getQuantityUnit(ENTRY_KIND_BY_ENERGY[fuelType.energy], volumeUnit);
  return toDisplayUnitPrice(fuelType.defaultUnitPrice, unit);
}

export function FuelTypeForm({
  title,
  fuelType,
  fuelTypes,
  initialEnergy,
  isEnergyLocked,
}: FuelTypeFormProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const { getUnitPriceLabel } = useFormatter();
  const formatNumberInput = useNumberInputFormatter();
  const { mutateAsync: createFuelType } = useCreateFuelTypeMutation();
  const { mutateAsync: updateFuelType } = useUpdateFuelTypeMutation();
  const deleteFuelType = useDeleteFuelType();
  const { writeAndClose, isClosing } = useClosingAction();

  const priceFormat = getUnitPriceInput(settings.currency);
  const unavailableNames = listUnavailableNames(fuelTypes, fuelType?.name);
  const schema = createFuelTypeFormSchema(t, settings, unavailableNames);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: fuelType?.name ?? '',
      energy: fuelType?.energy ?? initialEnergy,
      defaultUnitPrice: formatNumberInput(
        getDisplayPrice(fuelType, settings.volumeUnit),
        priceFormat,
      ),
    },
  });
  const energy = useWatch({ control: form.control, name: 'energy' });

  const { submit, isSubmitting } = useFormSubmit(form, async (fields) => {
    if (fuelType === undefined) {
      await createFuelType(fields);
    } else {
      const initialFields = schema.safeParse(form.formState.defaultValues).data;
      await updateFuelType({ id: fuelType.id, changes: pickChangedFields(fields, initialFields) });
    }
    navigateBack();
  });

  return (
    <FormScreen
      title={title}
      footer={<Button label={t('fuelTypes.save')} isBusy={isSubmitting} onPress={submit} />}
    >
      <Captioned caption={isEnergyLocked ? t('fuelTypes.energyLocked') : undefined}>
        <SegmentedControl
          accessibilityLabel={t('common.fuelType')}
          options={ENERGY_KINDS.map((value) => ({
            value,
            label: t(`fuelTypes.energy.${value}`),
            icon: ENTRY_KIND_ICONS[ENTRY_KIND_BY_ENERGY[value]],
            isDisabled: isEnergyLocked && value !== energy,
          }))}
          value={energy}
          onChange={(value) => form.setValue('energy', value, { shouldDirty: true })}
        />
      </Captioned>
      <FormTextField
        control={form.control}
        name="name"
        label={t('common.name')}
        placeholder={t(`fuelTypes.namePlaceholder.${energy}`)}
        maxLength={RECORD_LIMITS.fuelTypeNameLength}
        onSubmitEditing={() => form.setFocus('defaultUnitPrice')}
      />
      <FormNumberField
        control={form.control}
        name="defaultUnitPrice"
        format={priceFormat}
        label={t('fuelTypes.defaultPrice')}
        placeholder={t('common.optional')}
        hint={t('fuelTypes.defaultPriceHint')}
        suffix={getUnitPriceLabel(ENTRY_KIND_BY_ENERGY[energy])}
      />
      {fuelType && (
        <TextButton
          label={t('fuelTypes.deleteNamed', { name: fuelType.name })}
          isDestructive
          onPress={() => writeAndClose(() => deleteFuelType(fuelType))}
        />
      )}
      <DiscardChangesGuard control={form.control} isDisabled={isClosing} />
    </FormScreen>
  );
}
