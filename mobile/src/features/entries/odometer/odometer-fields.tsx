import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../../../components/ui/columns';
import { Text } from '../../../components/ui/text';
import {
  getFocusedChain,
  listChains,
  selectKind,
  selectVehicle,
} from '../../../domain/entries/entry-selection';
import { SPACING } from '../../../theme/metrics';
import { useEntryForm, useEntrySelector } from '../entry-form-context';
import { OdometerConflictBanner } from './odometer-conflict-banner';
import { OdometerField } from './odometer-field';

export function OdometerFields(): ReactElement {
  const { t } = useTranslation();
  const isNewEntry = useEntryForm().inputContext.savedEntry === null;
  const vehicle = useEntrySelector(selectVehicle);
  const kind = useEntrySelector(selectKind);
  const chains = listChains(vehicle, kind);

  return (
    <View style={styles.fields}>
      <Columns>
        {chains.map((chain, index) => (
          <OdometerField
            key={chain}
            chain={chain}
            nextField={chains[index + 1] ?? 'quantity'}
            autoFocus={isNewEntry && chain === getFocusedChain(vehicle, kind)}
          />
        ))}
      </Columns>
      {chains.map((chain) => (
        <OdometerConflictBanner key={chain} chain={chain} />
      ))}
      {vehicle.kind === 'reev' && (
        <Text variant="labelSmall" isSecondary>
          {t('common.reevOdometersHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.sm } });
