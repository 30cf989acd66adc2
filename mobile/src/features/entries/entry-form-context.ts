import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useController, type UseControllerReturn, type UseFormReturn } from 'react-hook-form';

import type { EntryInput, EntryInputContext } from '../../domain/entries/entry-input';
import type { ValidEntry } from '../../domain/entries/entry-validation';

interface EntryFormContextValue {
  form: UseFormReturn<EntryInput, unknown, ValidEntry>;
  inputContext: EntryInputContext;
}

/** The fields whose errors depend on other fields. */
const DEPENDENT_FIELDS: (keyof EntryInput)[] = [
  'odometer',
  'evOdometer',
  'fuelTypeId',
  'quantity',
  'unitPrice',
  'totalCost',
];

export const EntryFormContext = createContext<EntryFormContextValue | null>(null);

export function useEntryForm(): EntryFormContextValue {
  const value = use(EntryFormContext);
  if (value === null) throw new Error('useEntryForm must be called inside EntryFormContext');
  return value;
}

/** Like `useController`. After a refused save, a change also validates the dependent fields. */
export function useEntryField<Name extends keyof EntryInput>(
  name: Name,
): UseControllerReturn<EntryInput, Name> {
  const { control } = useEntryForm().form;
  return useController({ control, name, rules: { deps: DEPENDENT_FIELDS } });
}

/**
 * Renders the component again only when the selected value changes, so `select` must return a
 * primitive or a record of `inputContext`.
 */
export function useEntrySelector<Value>(
  select: (input: EntryInput, inputContext: EntryInputContext) => Value,
): Value {
  const { form, inputContext } = useEntryForm();
  const subscribe = useCallback(
    (callback: () => void) => form.subscribe({ formState: { values: true }, callback }),
    [form],
  );
  return useSyncExternalStore(subscribe, () => select(form.getValues(), inputContext));
}
