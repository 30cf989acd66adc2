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
  const editorQuery = useFuelTypeEditorQuery(id);
  const title = id === undefined ? t('fuelTypes.newTitle') : t('fuelTypes.editTitle');
  const storedFuelType = editorQuery.data?.fuelTypes.find(
    (type) => type.id === id && !type.deleted,
  );
  // Read once, so that a sync or a deletion does not replace the form.
  const [fuelType, setFuelType] = useState(storedFuelType);
  if (storedFuelType && storedFuelType.id !== fuelType?.id) setFuelType(storedFuelType);

  if (editorQuery.data && (id === undefined || fuelType)) {
    return (
      <FuelTypeForm
        title={title}
        fuelType={fuelType}
        fuelTypes={editorQuery.data.fuelTypes}
        initialEnergy={energy === 'electric' ? 'electric' : 'liquid'}
        isEnergyLocked={editorQuery.data.hasEntries}
      />
    );
  }
  return (
    <FormScreen title={title}>
      {editorQuery.isPending && (
        <Skeleton blocks={[{ height: 48 }, { height: 76 }, { height: 76 }]} />
      )}
      {editorQuery.isError && <ErrorState onRetry={editorQuery.refetch} />}
      {editorQuery.isSuccess && <MissingRecordState />}
    </FormScreen>
  );
}
