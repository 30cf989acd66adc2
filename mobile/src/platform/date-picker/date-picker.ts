import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate?: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** An inline picker calls it on each change; a dialog calls it once, on confirmation. */
  onChange: (value: Date) => void;
  /** Called when a dialog is cancelled. */
  onDismiss: () => void;
}

export interface DatePicker {
  /** An `inline` picker is rendered inside a sheet; a `dialog` opens itself when it mounts. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DatePickerProps>;
}
