import { createContext } from 'react';

export const InsideSheetContext = createContext(false);

/** Registers an open sheet with `OverlayProvider`, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);
