import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/ui/chip';
import { ChipRow } from '../../components/ui/chip-row';
import { FieldFrame } from '../../components/ui/field-frame';
import { SelectSheet } from '../../components/ui/select-sheet';
import { TextButton } from '../../components/ui/text-button';
import {
  listFuelTypeOptions,
  selectFuelType,
  selectKind,
  selectVehicle,
} from '../../domain/entries/entry-selection';
import { ENERGY_BY_ENTRY_KIND } from '../../domain/vehicle-kinds';
import { useFormatter } from '../../i18n/localization-provider';
import { useEntryField, useEntryForm, useEntrySelector } from './entry-form-context';

const CHIP_COUNT = 4;

export function FuelTypePicker(): ReactElement {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormatter();
  const { inputContext } = useEntryForm();
  const {
    field: { onChange },
    fieldState,
  } = useEntryField('fuelTypeId');
  const vehicle = useEntrySelector(selectVehicle);
  const kind = useEntrySelector(selectKind);
  const selectedFuelType = useEntrySelector(selectFuelType);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const idsBeforeAddingRef = useRef<string[] | null>(null);

  // Selects the fuel type that the user adds through this picker.
  useEffect(() => {
    const previousIds = idsBeforeAddingRef.current;
    const addedFuelType =
      previousIds && inputContext.fuelTypes.find(({ id }) => !previousIds.includes(id));
    if (!addedFuelType) return;
    idsBeforeAddingRef.current = null;
    onChange(addedFuelType.id);
  }, [inputContext.fuelTypes, onChange]);

  function openFuelTypeForm(): void {
    idsBeforeAddingRef.current = inputContext.fuelTypes.map(({ id }) => id);
    setIsSheetOpen(false);
    router.navigate({
      pathname: '/fuel-types/new',
      params: { energy: ENERGY_BY_ENTRY_KIND[kind] },
    });
  }

  const options = listFuelTypeOptions(vehicle, kind, inputContext);
  if (options.length === 0) {
    return (
      <FieldFrame label={t('common.fuelType')} error={fieldState.error?.message}>
        <Chip icon={Plus} label={t('fuelTypes.add')} onPress={openFuelTypeForm} />
      </FieldFrame>
    );
  }

  const chipOptions =
    selectedFuelType !== null && options.indexOf(selectedFuelType) >= CHIP_COUNT
      ? [selectedFuelType, ...options]
      : options;

  return (
    <>
      <ChipRow>
        {chipOptions.slice(0, CHIP_COUNT).map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            accessibilityLabel={`${t('common.fuelType')}, ${name}`}
            isSelected={id === selectedFuelType?.id}
            onPress={() => onChange(id)}
          />
        ))}
        {options.length > CHIP_COUNT ? (
          <Chip
            label={t('entries.moreFuelTypes')}
            trailingIcon={ChevronDown}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <Chip
            icon={Plus}
            label={t('common.add')}
            accessibilityLabel={t('fuelTypes.add')}
            onPress={openFuelTypeForm}
          />
        )}
      </ChipRow>
      <SelectSheet
        isOpen={isSheetOpen}
        title={t('common.fuelType')}
        options={options.map(({ id, name, defaultUnitPrice }) => ({
          value: id,
          label: name,
          description:
            defaultUnitPrice === null ? undefined : formatUnitPrice(defaultUnitPrice, kind),
        }))}
        value={selectedFuelType?.id}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
        footer={<TextButton label={t('fuelTypes.add')} onPress={openFuelTypeForm} />}
      />
    </>
  );
}
