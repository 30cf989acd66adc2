import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ui/error-state';
import { FormScreen } from '../../components/ui/form-screen';
import { MissingRecordState } from '../../components/ui/missing-record-state';
import { Skeleton } from '../../components/ui/skeleton';
import { useFuelTypeEditorQuery } from '../../data/fuel-types/fuel-types-hooks';
import { FuelTypeForm } from './fuel-type-form';

/** Edits the fuel type named by the `id` parameter, or creates one when there is none. */
export function FuelTypeEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, energy } = useLocalSearchParams<{ id?: string; energy?: string }>();
  const query = useFuelTypeEditorQuery(id);
  const title = id === undefined ? t('fuelTypes.newTitle') : t('fuelTypes.editTitle');
  const storedFuelType = query.data?.fuelTypes.find((type) => type.id === id && !type.deleted);
  // Read once, so that a sync or a deletion does not replace the form.
  const [fuelType, setFuelType] = useState(storedFuelType);
  if (storedFuelType && storedFuelType.id !== fuelType?.id) setFuelType(storedFuelType);

  if (query.data && (id === undefined || fuelType)) {
    return (
      <FuelTypeForm
        title={title}
        fuelType={fuelType}
        fuelTypes={query.data.fuelTypes}
        initialEnergy={energy === 'electric' ? 'electric' : 'liquid'}
        isEnergyLocked={query.data.hasEntries}
      />
    );
  }
  return (
    <FormScreen title={title}>
      {query.isPending && <Skeleton blocks={[{ height: 48 }, { height: 76 }, { height: 76 }]} />}
      {query.isError && <ErrorState onRetry={query.refetch} />}
      {query.isSuccess && <MissingRecordState />}
    </FormScreen>
  );
}
