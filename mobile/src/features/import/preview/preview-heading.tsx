import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroFigure } from '../../../components/ui/hero-figure';
import { Text } from '../../../components/ui/text';
import { getIsoMonth, type DateRange } from '../../../domain/dates';
import { useFormatter } from '../../../i18n/localization-provider';
import { APP_NAMES } from '../app-names';
import type { ImportPreview } from '../use-import-preview';

interface PreviewHeadingProps {
  fileName: string;
  preview: ImportPreview;
  showsPeriod: boolean;
}

export function PreviewHeading({
  fileName,
  preview: { file, plan },
  showsPeriod,
}: PreviewHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormatter();
  const { subject, count, period } = plan.summary;

  function describeSource(): string {
    if (file.format === 'table') return fileName;
    const app = APP_NAMES[file.format];
    const vehicle = file.vehicles.length === 1 && file.vehicles[0]?.name;
    return vehicle
      ? t('import.preview.sourceWithVehicle', { app, vehicle })
      : t('import.preview.source', { app });
  }

  function describePeriod({ startDate, endDate }: DateRange): string {
    const start = formatMonth(getIsoMonth(startDate), 'withYear');
    const end = formatMonth(getIsoMonth(endDate), 'withYear');
    return start === end ? start : t('common.range', { start, end });
  }

  return (
    <View accessible>
      <Text variant="bodySmall" isSecondary>
        {describeSource()}
      </Text>
      {count === 0 ? (
        <Text variant="headline">{t('import.preview.nothingNew')}</Text>
      ) : (
        <HeroFigure value={formatNumber(count)} caption={t(`import.found.${subject}`, { count })} />
      )}
      {showsPeriod && period && <Text isSecondary>{describePeriod(period)}</Text>}
    </View>
  );
}
