import { useEffect, useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useServices } from '../../platform/services';
import { useShowSaveError } from '../ui/use-show-save-error';

interface FormSubmit {
  submit: () => Promise<void>;
  isSubmitting: boolean;
}

/**
 * Validates `form` and calls `save`. If `save` throws, a message says so and the input is kept.
 * `submit` does nothing while a save is pending, or after a successful one until `form.reset()`,
 * because the button still receives taps while the screen slides away.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): FormSubmit {
  const { systemUi } = useServices();
  const showSaveError = useShowSaveError();
  const { isSubmitting, isSubmitSuccessful, submitCount } = useFormState({ control: form.control });
  const isLockedRef = useRef(false);

  useEffect(() => {
    if (!isSubmitting && !isSubmitSuccessful) isLockedRef.current = false;
  }, [isSubmitting, isSubmitSuccessful, submitCount]);

  useEffect(() => {
    if (isSubmitSuccessful) systemUi.playHaptic('success');
  }, [isSubmitSuccessful, systemUi]);

  async function submit(): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    try {
      await form.handleSubmit(
        (values) => save(values),
        () => systemUi.playHaptic('error'),
      )();
    } catch (error) {
      systemUi.playHaptic('error');
      showSaveError(error);
    }
  }

  return { submit, isSubmitting };
}
