import type { MonthSelection } from '../../components/charts/use-month-selection';
import type { VehicleStatistics } from '../../data/figures/statistics-repository';

export interface StatisticsCardProps {
  vehicles: readonly VehicleStatistics[];
  selection: MonthSelection;
}
