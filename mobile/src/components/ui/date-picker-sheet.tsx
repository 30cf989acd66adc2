import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormatter } from '../../i18n/localization-provider';
import type { DatePickerProps } from '../../platform/date-picker/date-picker';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme/theme-provider';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';

interface DatePickerSheetProps
  extends SheetProps, Pick<DatePickerProps, 'mode' | 'value' | 'maximumDate'> {
  onSelect: (value: Date) => void;
}

/** The platform's date picker: inside a sheet on iOS, a dialog on Android. Choosing closes it. */
export function DatePickerSheet({
  isOpen,
  title,
  onClose,
  onSelect,
  ...valueProps
}: DatePickerSheetProps): ReactElement | null {
  const { presentation, Picker } = useServices().datePicker;
  const { colors, colorScheme } = useTheme();
  const { locale } = useFormatter();
  const pickerProps: DatePickerProps = {
    ...valueProps,
    locale,
    colorScheme,
    accentColor: colors.accent.text,
    onDismiss: onClose,
    onChange: (value) => {
      onClose();
      onSelect(value);
    },
  };

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (presentation === 'dialog') return isOpen ? <Picker {...pickerProps} /> : null;
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <InlinePicker {...pickerProps} />
    </Sheet>
  );
}

function InlinePicker({ value, onChange, ...pickerProps }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { Picker } = useServices().datePicker;
  const [draftValue, setDraftValue] = useState(value);
  return (
    <>
      <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      <Button label={t('common.done')} onPress={() => onChange(draftValue)} />
    </>
  );
}
