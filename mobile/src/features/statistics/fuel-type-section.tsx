import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryKindTile } from '../../components/entries/entry-kind-tile';
import { useAveragePriceFormatter } from '../../components/figures/use-average-price-formatter';
import { ListRow } from '../../components/ui/list-row';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import type { FuelTypeSpending } from '../../data/figures/statistics-repository';
import { useFormatter } from '../../i18n/localization-provider';

export function FuelTypeSection({
  fuelTypes,
}: {
  fuelTypes: readonly FuelTypeSpending[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const formatPrice = useAveragePriceFormatter();

  return (
    <Section title={t('statistics.byFuelType')}>
      <RowGroup dividerInset="tile">
        {fuelTypes.map(({ fuelTypeId, name, kind, totalCost, quantity, averageUnitPrice }) => (
          <ListRow
            key={`${fuelTypeId} ${kind}`}
            leading={<EntryKindTile kind={kind} />}
            title={name ?? t('common.fuelType')}
            value={formatMoney(totalCost)}
            subtitle={quantity === null ? undefined : formatQuantity(quantity, kind)}
            valueCaption={
              averageUnitPrice === null ? undefined : formatPrice(averageUnitPrice, kind)
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
