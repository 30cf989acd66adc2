import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';

import type { DataContext } from './data-context';

/** `user` is a write made on this device; `sync` is a write made by the sync engine. */
export type DataChangeSource = 'user' | 'sync';
export type DataChangeListener = (source: DataChangeSource) => void;

interface DataProviderValue {
  dataContext: DataContext;
  changeListeners: Set<DataChangeListener>;
}

interface DataProviderProps {
  dataContext: DataContext;
  queryClient: QueryClient;
  children: ReactNode;
}

const DataProviderContext = createContext<DataProviderValue | null>(null);

export function DataProvider({
  dataContext,
  queryClient,
  children,
}: DataProviderProps): ReactElement {
  const [value] = useState<DataProviderValue>(() => ({ dataContext, changeListeners: new Set() }));

  return (
    <DataProviderContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DataProviderContext>
  );
}

function useDataProviderValue(): DataProviderValue {
  const value = use(DataProviderContext);
  if (value === null) throw new Error('Data hooks must be called inside DataProvider');
  return value;
}

export function useDataContext(): DataContext {
  return useDataProviderValue().dataContext;
}

export function useChangeListeners(): Set<DataChangeListener> {
  return useDataProviderValue().changeListeners;
}
