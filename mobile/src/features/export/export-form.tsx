import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui/banner';
import { RowGroup } from '../../components/ui/row-group';
import { StackScreen } from '../../components/ui/stack-screen';
import { SwitchRow } from '../../components/ui/switch-row';
import { VehicleSelector } from '../../components/vehicles/vehicle-selector';
import { useReportSummaryQuery } from '../../data/reports/reports-hooks';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import type { DateRange } from '../../domain/dates';
import { findReportRangeError } from '../../domain/reports/report-range';
import { FormatSelector } from './format-selector';
import { RangeFields } from './range-fields';
import type { ReportFormat } from './report-formats';
import { ReportSummarySection } from './report-summary-section';
import { ShareReportFooter } from './share-report-footer';

interface ExportFormProps {
  vehicles: readonly ListedVehicle[];
  initialVehicle: ListedVehicle;
  initialRange: DateRange;
}

export function ExportForm({
  vehicles,
  initialVehicle,
  initialRange,
}: ExportFormProps): ReactElement {
  const { t } = useTranslation();
  const [vehicleId, setVehicleId] = useState(initialVehicle.id);
  const [range, setRange] = useState(initialRange);
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [isServiceSelected, setIsServiceSelected] = useState(false);

  const vehicle = vehicles.find(({ id }) => id === vehicleId) ?? initialVehicle;
  const supportsService = format !== 'csv';
  const scope = { vehicle, range, includesService: supportsService && isServiceSelected };
  const summaryQuery = useReportSummaryQuery(scope);
  const rangeError = findReportRangeError(range);
  const canShare = rangeError === null && summaryQuery.isSuccess && !summaryQuery.data.isEmpty;

  return (
    <StackScreen
      title={t('export.title')}
      actions={
        <VehicleSelector
          vehicles={vehicles}
          selectedVehicleId={vehicle.id}
          onSelect={setVehicleId}
        />
      }
      footer={<ShareReportFooter scope={scope} format={format} isDisabled={!canShare} />}
    >
      <RangeFields range={range} onChange={setRange} />
      {rangeError !== null && (
        <Banner colorRole="error" icon={CircleAlert} title={t(`export.rangeError.${rangeError}`)} />
      )}
      <FormatSelector value={format} onChange={setFormat} />
      {rangeError === null && <ReportSummarySection summaryQuery={summaryQuery} />}
      {supportsService && (
        <RowGroup>
          <SwitchRow
            label={t('export.includeService')}
            value={isServiceSelected}
            onChange={setIsServiceSelected}
          />
        </RowGroup>
      )}
    </StackScreen>
  );
}
