import { DISTANCE_UNITS, VOLUME_UNITS } from '@tankwatt/contract';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Illustration } from '../../components/illustrations/illustration';
import { Logo } from '../../components/illustrations/logo';
import { useLayoutDirectionReload } from '../../components/navigation/use-layout-direction-reload';
import { CurrencyRow } from '../../components/settings/currency-row';
import { LanguageRow } from '../../components/settings/language-row';
import { useSaveSettings } from '../../components/settings/use-save-settings';
import { Button } from '../../components/ui/button';
import { RowGroup } from '../../components/ui/row-group';
import { ScreenBody } from '../../components/ui/screen-body';
import { ScreenFooter } from '../../components/ui/screen-footer';
import { ScreenFrame } from '../../components/ui/screen-frame';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { Text } from '../../components/ui/text';
import { useDeviceState } from '../../data/device-state/device-state-hooks';
import { useSettings } from '../../data/settings/settings-hooks';
import { completeUnitChanges } from '../../domain/unit-settings';
import { SPACING } from '../../theme/metrics';
import { ExistingDataButton } from './existing-data-button';

/** On a shorter screen the illustration would push the currency and units out of view. */
const ILLUSTRATED_SCREEN_HEIGHT = 720;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const { isOnboarded } = useDeviceState();
  const isTallScreen = useWindowDimensions().height >= ILLUSTRATED_SCREEN_HEIGHT;
  useLayoutDirectionReload();

  if (isOnboarded) return <Redirect href="/" />;
  return (
    <ScreenFrame
      title={t('common.appName')}
      titleVariant="titleLarge"
      leading={
        <View style={styles.logo}>
          <Logo size={36} />
        </View>
      }
    >
      <ScreenBody>
        {isTallScreen && <Illustration name="station" />}
        <View style={styles.stack}>
          <Text role="heading" variant={isTallScreen ? 'displaySmall' : 'headline'}>
            {t(`onboarding.headline.${distanceUnit}`)}
          </Text>
          <Text isSecondary>{t('onboarding.introduction')}</Text>
        </View>
        <RowGroup>
          <CurrencyRow />
          <LanguageRow />
        </RowGroup>
        <UnitControls />
      </ScreenBody>
      <ScreenFooter>
        <View style={styles.actions}>
          <Button
            label={t('common.continue')}
            onPress={() => router.navigate('/onboarding/vehicle')}
          />
          <ExistingDataButton />
        </View>
      </ScreenFooter>
    </ScreenFrame>
  );
}

function UnitControls(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (
    <View style={styles.stack}>
      <SegmentedControl
        accessibilityLabel={t('common.distance')}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`units.name.${value}`) }))}
        value={settings.distanceUnit}
        onChange={(distanceUnit) => saveSettings(completeUnitChanges(settings, { distanceUnit }))}
      />
      <SegmentedControl
        accessibilityLabel={t('settings.volume')}
        options={VOLUME_UNITS.map((value) => ({ value, label: t(`units.name.${value}`) }))}
        value={settings.volumeUnit}
        onChange={(volumeUnit) => saveSettings(completeUnitChanges(settings, { volumeUnit }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { marginEnd: SPACING.xs, marginStart: -SPACING.xs },
  stack: { gap: SPACING.sm },
  actions: { gap: SPACING.xs, marginBottom: -SPACING.md },
});
