import { CONSUMPTION_UNITS, DISTANCE_UNITS, VOLUME_UNITS } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyRow } from '../../components/settings/currency-row';
import { useSaveSettings } from '../../components/settings/use-save-settings';
import { RowGroup } from '../../components/ui/row-group';
import { Section } from '../../components/ui/section';
import { SelectRow } from '../../components/ui/select-row';
import { useSettings } from '../../data/settings/settings-hooks';
import { completeUnitChanges } from '../../domain/unit-settings';

export function UnitsSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Section title={t('settings.units')}>
      <RowGroup>
        <CurrencyRow />
        <SelectRow
          label={t('common.distance')}
          options={DISTANCE_UNITS.map((value) => ({ value, label: t(`units.name.${value}`) }))}
          value={settings.distanceUnit}
          onSelect={(distanceUnit) => saveSettings(completeUnitChanges(settings, { distanceUnit }))}
        />
        <SelectRow
          label={t('settings.volume')}
          options={VOLUME_UNITS.map((value) => ({ value, label: t(`units.name.${value}`) }))}
          value={settings.volumeUnit}
          onSelect={(volumeUnit) => saveSettings(completeUnitChanges(settings, { volumeUnit }))}
        />
        <SelectRow
          label={t('common.consumption')}
          options={CONSUMPTION_UNITS.map((value) => ({ value, label: t(`units.name.${value}`) }))}
          value={settings.consumptionUnit}
          onSelect={(consumptionUnit) => saveSettings({ consumptionUnit })}
        />
      </RowGroup>
    </Section>
  );
}
