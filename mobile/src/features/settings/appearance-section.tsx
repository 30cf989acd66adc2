import { THEME_PREFERENCES } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveSettings } from '../../components/settings/use-save-settings';
import { Section } from '../../components/ui/section';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { useSettings } from '../../data/settings/settings-hooks';
import { AccentPicker } from './accent-picker';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <Section title={t('settings.appearance')}>
      <SegmentedControl
        accessibilityLabel={t('settings.appearance')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => saveSettings({ theme })}
      />
      <AccentPicker value={settings.accent} onChange={(accent) => saveSettings({ accent })} />
    </Section>
  );
}
