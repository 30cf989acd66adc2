import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/button';
import { ErrorState } from '../../components/ui/error-state';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { Skeleton } from '../../components/ui/skeleton';
import { StackScreen } from '../../components/ui/stack-screen';
import { AddFirstVehicleCard } from '../../components/vehicles/add-first-vehicle-card';
import { useVehicleOverviewsQuery } from '../../data/vehicles/vehicles-hooks';
import type { VehicleOverview } from '../../data/vehicles/vehicle-overview-repository';
import { ArchivedVehicleRow } from './archived-vehicle-row';
import { VehicleCard } from './vehicle-card';

export function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: overviews, isPending, isError, isSuccess, refetch } = useVehicleOverviewsQuery();
  const hasVehicles = isSuccess && overviews.length > 0;

  return (
    <StackScreen
      title={t('common.vehicles')}
      footer={
        hasVehicles && (
          <Button label={t('common.addVehicle')} onPress={() => router.navigate('/vehicles/new')} />
        )
      }
    >
      {isPending && <Skeleton blocks={[{ height: 218 }, { height: 218 }]} />}
      {isError && <ErrorState onRetry={refetch} />}
      {isSuccess && (hasVehicles ? <VehicleList overviews={overviews} /> : <AddFirstVehicleCard />)}
    </StackScreen>
  );
}

function VehicleList({ overviews }: { overviews: VehicleOverview[] }): ReactElement {
  const { t } = useTranslation();
  const activeOverviews = overviews.filter(({ vehicle }) => !vehicle.archived);
  const archivedOverviews = overviews.filter(({ vehicle }) => vehicle.archived);

  return (
    <>
      {activeOverviews.map(({ vehicle, figures }) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} figures={figures} />
      ))}
      {archivedOverviews.length > 0 && (
        <Section title={t('common.archived')}>
          <RowGroup dividerInset="tile">
            {archivedOverviews.map(({ vehicle, figures }) => (
              <ArchivedVehicleRow
                key={vehicle.id}
                vehicle={vehicle}
                entryCount={figures.entryCount}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
