import { useRef, useState } from 'react';

import { navigateBack } from '../ui/navigation';
import { useShowSaveError } from '../ui/use-show-save-error';

interface ClosingAction {
  /** Runs `write` once, even on a double tap, and closes the screen unless it fails. */
  writeAndClose: (write: () => Promise<void>) => Promise<void>;
  isClosing: boolean;
}

export function useClosingAction(): ClosingAction {
  const showSaveError = useShowSaveError();
  const [isClosing, setIsClosing] = useState(false);
  const isLockedRef = useRef(false);

  async function writeAndClose(write: () => Promise<void>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setIsClosing(true);
    try {
      await write();
      navigateBack();
    } catch (error) {
      isLockedRef.current = false;
      setIsClosing(false);
      showSaveError(error);
    }
  }

  return { writeAndClose, isClosing };
}
