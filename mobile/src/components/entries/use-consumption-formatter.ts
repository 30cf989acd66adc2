import type { EntryKind } from '@tankwatt/contract';
import { useTranslation } from 'react-i18next';

import type { Consumption } from '../../domain/figures/consumption';
import { useFormatter } from '../../i18n/localization-provider';

/** Returns a function that formats a consumption and labels a REEV's overall figure as such. */
export function useConsumptionFormatter(): (consumption: Consumption, kind: EntryKind) => string {
  const { t } = useTranslation();
  const { formatConsumption } = useFormatter();
  return ({ quantityPer100Km, isOverall }, kind) => {
    const consumption = formatConsumption(quantityPer100Km, kind);
    return isOverall ? t('entries.overallConsumption', { consumption }) : consumption;
  };
}
