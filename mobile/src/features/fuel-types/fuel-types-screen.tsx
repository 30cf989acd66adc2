import { ENERGY_KINDS, type EnergyKind, type FuelType } from '@tankwatt/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/button';
import { EmptyState } from '../../components/ui/empty-state';
import { ErrorState } from '../../components/ui/error-state';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { Skeleton } from '../../components/ui/skeleton';
import { StackScreen } from '../../components/ui/stack-screen';
import { Text } from '../../components/ui/text';
import { useFuelTypesQuery } from '../../data/fuel-types/fuel-types-hooks';
import { FuelTypeRow } from './fuel-type-row';

const SKELETON_BLOCKS = [
  { height: 24, width: 80 },
  { height: 364 },
  { height: 24, width: 110 },
  { height: 60 },
];

export function FuelTypesScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: fuelTypes, isPending, isError, isSuccess, refetch } = useFuelTypesQuery();

  return (
    <StackScreen
      title={t('fuelTypes.title')}
      footer={
        isSuccess && (
          <Button label={t('fuelTypes.add')} onPress={() => router.navigate('/fuel-types/new')} />
        )
      }
    >
      {isPending && <Skeleton blocks={SKELETON_BLOCKS} />}
      {isError && <ErrorState onRetry={refetch} />}
      {isSuccess && <FuelTypeList fuelTypes={fuelTypes.filter((fuelType) => !fuelType.deleted)} />}
    </StackScreen>
  );
}

function FuelTypeList({ fuelTypes }: { fuelTypes: FuelType[] }): ReactElement {
  const { t } = useTranslation();
  if (fuelTypes.length === 0) {
    return (
      <EmptyState
        illustration="station"
        title={t('fuelTypes.emptyTitle')}
        message={t('fuelTypes.emptyMessage')}
      />
    );
  }
  return (
    <>
      {ENERGY_KINDS.map((energy) => (
        <EnergySection
          key={energy}
          energy={energy}
          fuelTypes={fuelTypes.filter((fuelType) => fuelType.energy === energy)}
        />
      ))}
      <Text variant="bodySmall" isSecondary>
        {t('fuelTypes.listHint')}
      </Text>
    </>
  );
}

interface EnergySectionProps {
  energy: EnergyKind;
  fuelTypes: FuelType[];
}

function EnergySection({ energy, fuelTypes }: EnergySectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (fuelTypes.length === 0) return null;
  return (
    <Section title={t(`fuelTypes.energy.${energy}`)}>
      <RowGroup dividerInset="tile">
        {fuelTypes.map((fuelType) => (
          <FuelTypeRow key={fuelType.id} fuelType={fuelType} />
        ))}
      </RowGroup>
    </Section>
  );
}
