import { useMemo, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteEntry } from '../../components/entries/use-delete-entry';
import { DiscardChangesGuard } from '../../components/forms/discard-changes-guard';
import { useDistanceInputFormatter } from '../../components/forms/use-distance-input-formatter';
import { FormScreen } from '../../components/ui/form-screen';
import { navigateBack } from '../../components/ui/navigation';
import { TextButton } from '../../components/ui/text-button';
import type { ListedVehicle } from '../../data/vehicles/vehicles-repository';
import {
  createNewEntryInput,
  createSavedEntryInput,
  type EntryInputContext,
} from '../../domain/entries/entry-input';
import { useServices } from '../../platform/services';
import { AmountFields } from './amounts/amount-fields';
import { EntryDetails } from './entry-details';
import { EntryFormContext } from './entry-form-context';
import { EntryVehicleSelector } from './entry-vehicle-selector';
import { FuelTypePicker } from './fuel-type-picker';
import { KindSelector } from './kind-selector';
import { OdometerFields } from './odometer/odometer-fields';
import { SaveEntryButton } from './save-entry-button';
import { useEntryResolver } from './use-entry-resolver';

interface EntryFormProps {
  title: string;
  inputContext: EntryInputContext & { vehicles: ListedVehicle[] };
}

/** Subscribes to no field, so that a keystroke renders only the parts that it affects. */
export function EntryForm({ title, inputContext }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const formatDistanceInput = useDistanceInputFormatter();
  const deleteEntry = useDeleteEntry();
  const [isDeleting, setIsDeleting] = useState(false);
  const { savedEntry, defaultVehicle, vehicles } = inputContext;

  const [defaultValues] = useState(() =>
    savedEntry === null
      ? createNewEntryInput(defaultVehicle.id, clock.now())
      : createSavedEntryInput(savedEntry, formatDistanceInput),
  );
  const form = useForm({ defaultValues, resolver: useEntryResolver(inputContext) });
  const contextValue = useMemo(() => ({ form, inputContext }), [form, inputContext]);

  async function deleteAndClose(id: string): Promise<void> {
    setIsDeleting(true);
    if (await deleteEntry(id)) navigateBack();
    else setIsDeleting(false);
  }

  return (
    <EntryFormContext value={contextValue}>
      <FormScreen
        title={title}
        actions={<EntryVehicleSelector vehicles={vehicles} />}
        footer={<SaveEntryButton />}
      >
        <KindSelector />
        <OdometerFields />
        <FuelTypePicker />
        <AmountFields />
        <EntryDetails />
        {savedEntry && (
          <TextButton
            label={t('entries.delete')}
            isDestructive
            isDisabled={isDeleting}
            onPress={() => deleteAndClose(savedEntry.id)}
          />
        )}
      </FormScreen>
      <DiscardChangesGuard control={form.control} isDisabled={isDeleting} />
    </EntryFormContext>
  );
}
