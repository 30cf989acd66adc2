import type { EntryKind } from '@tankwatt/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import type { HistoryFilterOptions } from '../../../data/history/filter-options-repository';
import type { HistoryFilters } from '../../../data/history/history-filters';
import type { DateRange } from '../../../domain/dates';

export interface HistoryFilterState {
  filters: HistoryFilters;
  /** Increases with each `clearFilters`, so that a field can use it as its key. */
  clearCount: number;
  setSearchQuery: (query: string) => void;
  setVehicleId: (id: string | null) => void;
  setKind: (kind: EntryKind | null) => void;
  setFuelTypeId: (id: string | null) => void;
  setDateRange: (range: DateRange | null) => void;
  clearFilters: () => void;
}

/** The vehicle is a route parameter, because other screens link to one vehicle's history. */
function setVehicleId(vehicleId: string | null): void {
  router.setParams({ vehicleId: vehicleId ?? undefined });
}

/** Ignores a vehicle or fuel type that is not among `options`, since no chip could remove it. */
export function useHistoryFilters(options: HistoryFilterOptions): HistoryFilterState {
  const params = useLocalSearchParams<{ vehicleId?: string }>();
  const [searchQuery, setSearchQuery] = useState('');
  const [kind, setKind] = useState<EntryKind | null>(null);
  const [chosenFuelTypeId, setFuelTypeId] = useState<string | null>(null);
  const [dateRange, setDateRange] = useState<DateRange | null>(null);
  const [clearCount, setClearCount] = useState(0);

  const vehicleId = options.vehicles.find(({ id }) => id === params.vehicleId)?.id ?? null;
  const fuelTypeId = options.fuelTypes.find(({ id }) => id === chosenFuelTypeId)?.id ?? null;
  const filters = useMemo(
    () => ({ searchQuery, vehicleId, kind, fuelTypeId, dateRange }),
    [searchQuery, vehicleId, kind, fuelTypeId, dateRange],
  );

  function clearFilters(): void {
    setSearchQuery('');
    setVehicleId(null);
    setKind(null);
    setFuelTypeId(null);
    setDateRange(null);
    setClearCount(clearCount + 1);
  }

  return {
    filters,
    clearCount,
    setSearchQuery,
    setVehicleId,
    setKind,
    setFuelTypeId,
    setDateRange,
    clearFilters,
  };
}
