import { ENTRY_KINDS } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryKindTile } from '../../../components/entries/entry-kind-tile';
import { ChipRow } from '../../../components/ui/chip-row';
import { createVehicleOption } from '../../../components/vehicles/vehicle-option';
import type { HistoryFilterOptions } from '../../../data/history/filter-options-repository';
import { DateRangeFilter } from './date-range-filter';
import { SelectFilter } from './select-filter';
import type { HistoryFilterState } from './use-history-filters';

interface FilterBarProps {
  options: HistoryFilterOptions;
  state: HistoryFilterState;
}

export function FilterBar({ options, state }: FilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { vehicleId, kind, fuelTypeId, dateRange } = state.filters;

  return (
    <ChipRow>
      <SelectFilter
        title={t('common.vehicle')}
        options={options.vehicles.map((vehicle) => createVehicleOption(vehicle, t))}
        value={vehicleId}
        onChange={state.setVehicleId}
      />
      <DateRangeFilter value={dateRange} onChange={state.setDateRange} />
      <SelectFilter
        title={t('entries.kindLabel')}
        options={ENTRY_KINDS.map((value) => ({
          value,
          label: t(`entries.kind.${value}`),
          leading: <EntryKindTile kind={value} />,
        }))}
        value={kind}
        onChange={state.setKind}
      />
      <SelectFilter
        title={t('common.fuelType')}
        options={options.fuelTypes.map(({ id, name }) => ({ value: id, label: name }))}
        value={fuelTypeId}
        onChange={state.setFuelTypeId}
      />
    </ChipRow>
  );
}
