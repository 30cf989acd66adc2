import { useEffect, useState } from 'react';

import type { DataContext } from '../data/data-context';
import { useServices } from '../platform/services';
import { prepareDatabase } from './prepare-database';

type DatabaseStartup =
  | { status: 'pending' }
  | { status: 'error'; error: unknown; attemptNumber: number }
  | { status: 'ready'; dataContext: DataContext };

export function useDatabaseStartup(): { startup: DatabaseStartup; retry: () => void } {
  const services = useServices();
  const [startup, setStartup] = useState<DatabaseStartup>({ status: 'pending' });
  const [attemptNumber, setAttemptNumber] = useState(1);

  useEffect(() => {
    const { clock, generateId } = services;
    prepareDatabase(services).then(
      (database) => setStartup({ status: 'ready', dataContext: { database, clock, generateId } }),
      (error: unknown) => setStartup({ status: 'error', error, attemptNumber }),
    );
  }, [services, attemptNumber]);

  /** Counts from the failed attempt, so that a double tap starts one attempt. */
  function retry(): void {
    if (startup.status === 'error') setAttemptNumber(startup.attemptNumber + 1);
  }

  return { startup, retry };
}
