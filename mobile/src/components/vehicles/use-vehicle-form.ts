import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../data/settings/settings-hooks';
import type { EditableVehicle } from '../../data/vehicles/editable-vehicle-repository';
import type { NewVehicle } from '../../data/vehicles/vehicles-repository';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../domain/built-in-fuel-types';
import { pickChangedFields } from '../../domain/changed-fields';
import { useFormatter } from '../../i18n/localization-provider';
import { useDistanceInputFormatter } from '../forms/use-distance-input-formatter';
import { createVehicleFormSchema, type VehicleFormValues } from './vehicle-form-schema';

export type VehicleForm = UseFormReturn<VehicleFormValues, unknown, NewVehicle>;

interface VehicleFormState {
  form: VehicleForm;
  getChangedFields: (values: NewVehicle) => Partial<NewVehicle>;
}

/** Omit `editableVehicle` for a new vehicle. */
export function useVehicleForm(editableVehicle?: EditableVehicle): VehicleFormState {
  const { vehicle, firstReadings } = editableVehicle ?? {};
  const formatter = useFormatter();
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const formatDistanceInput = useDistanceInputFormatter();

  const schema = createVehicleFormSchema({ t, formatter, distanceUnit, firstReadings });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: vehicle?.name ?? '',
      kind: vehicle?.kind ?? 'gas',
      startOdometer: formatDistanceInput(vehicle?.startOdometer ?? null),
      startEvOdometer: formatDistanceInput(vehicle?.startEvOdometer ?? null),
      defaultFuelTypeId: vehicle ? vehicle.defaultFuelTypeId : BUILT_IN_FUEL_TYPE_IDS.petrol95,
    },
  });

  return {
    form,
    getChangedFields: (values) =>
      pickChangedFields(values, schema.safeParse(form.formState.defaultValues).data),
  };
}
