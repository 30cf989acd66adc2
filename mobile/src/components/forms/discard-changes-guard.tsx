import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui/confirm-sheet';

interface DiscardChangesGuardProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Lets the screen close without a question, as after deleting the form's record. */
  isDisabled?: boolean;
}

/** Asks before the close button, Android's back button or the iOS swipe leaves a changed form. */
export function DiscardChangesGuard<Values extends FieldValues, Output>({
  control,
  isDisabled = false,
}: DiscardChangesGuardProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful && !isDisabled, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardChanges(): void {
    setBlockedAction(null);
    // The router does not block the same action object twice.
    if (blockedAction !== null) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('validation.discardTitle')}
      message={t('validation.discardMessage')}
      confirmLabel={t('validation.discard')}
      cancelLabel={t('validation.keepEditing')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
