import { ENTRY_KINDS } from '@tankwatt/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTRY_KIND_ICONS } from '../../components/entries/entry-kind-icons';
import { SegmentedControl } from '../../components/ui/segmented-control';
import { getFocusedChain, selectKind, selectVehicle } from '../../domain/entries/entry-selection';
import { useEntryField, useEntryForm, useEntrySelector } from './entry-form-context';

/** Renders nothing unless the vehicle is a REEV. */
export function KindSelector(): ReactElement | null {
  const { t } = useTranslation();
  const { form, inputContext } = useEntryForm();
  const { field } = useEntryField('kind');
  const vehicle = useEntrySelector(selectVehicle);
  const selectedKind = useEntrySelector(selectKind);
  if (vehicle.kind !== 'reev') return null;

  return (
    <SegmentedControl
      accessibilityLabel={t('entries.kindLabel')}
      options={ENTRY_KINDS.map((kind) => ({
        value: kind,
        label: t(`entries.kind.${kind}`),
        icon: ENTRY_KIND_ICONS[kind],
      }))}
      value={selectedKind}
      onChange={(kind) => {
        field.onChange(kind);
        if (inputContext.savedEntry === null) form.setFocus(getFocusedChain(vehicle, kind));
      }}
    />
  );
}
