import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  /** The caller closes the sheet. */
  onConfirm: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

/** Asks before a destructive action that has no Undo. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text isSecondary>{message}</Text>
      {children}
      <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
