import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ui/error-state';
import { FormScreen } from '../../components/ui/form-screen';
import { MissingRecordState } from '../../components/ui/missing-record-state';
import { Skeleton } from '../../components/ui/skeleton';
import { AddFirstVehicleCard } from '../../components/vehicles/add-first-vehicle-card';
import { NoActiveVehicleCard } from '../../components/vehicles/no-active-vehicle-card';
import { useEntryFormQuery, type EntryFormData } from '../../data/entries/entry-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { fitVehicleToEntry } from '../../domain/entries/entry-selection';
import { EntryForm } from './entry-form';

const SKELETON_BLOCKS = [100, 48, 76, 92, 228].map((height) => ({ height }));

type EntryRouteParams = { id?: string; vehicleId?: string };

interface LoadedEntryScreenProps {
  title: string;
  params: EntryRouteParams;
  data: EntryFormData;
}

/** Edits the entry of the `id` parameter, or without it adds one. */
export function EntryScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<EntryRouteParams>();
  const { data, isError, refetch } = useEntryFormQuery(params.id ?? null);
  const title = t(params.id === undefined ? 'common.addEntry' : 'entries.editTitle');

  if (data !== undefined) return <LoadedEntryScreen title={title} params={params} data={data} />;
  return (
    <FormScreen title={title}>
      {isError ? <ErrorState onRetry={refetch} /> : <Skeleton blocks={SKELETON_BLOCKS} />}
    </FormScreen>
  );
}

function LoadedEntryScreen({ title, params, data }: LoadedEntryScreenProps): ReactElement {
  const settings = useSettings();
  // A sync or deletion must not replace the entry under an open form.
  const [savedEntry] = useState(data.entry);
  const [initialDistanceUnit] = useState(settings.distanceUnit);
  const { vehicles, activeVehicles, selectedVehicle, fuelTypes } = data;
  const vehicle =
    params.id === undefined
      ? (activeVehicles.find(({ id }) => id === params.vehicleId) ?? selectedVehicle)
      : vehicles.find(({ id }) => id === savedEntry?.vehicleId);

  if (vehicle) {
    const inputContext = {
      savedEntry,
      defaultVehicle: vehicle,
      vehicles: vehicles.map((listedVehicle) => fitVehicleToEntry(listedVehicle, savedEntry)),
      fuelTypes,
      settings,
      initialDistanceUnit,
    };
    return <EntryForm title={title} inputContext={inputContext} />;
  }
  const noVehicleCard = vehicles.length === 0 ? <AddFirstVehicleCard /> : <NoActiveVehicleCard />;
  return (
    <FormScreen title={title}>
      {params.id === undefined ? noVehicleCard : <MissingRecordState />}
    </FormScreen>
  );
}
