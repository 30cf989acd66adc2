import { SYNC_LIMITS, type Change } from '@tankwatt/contract';

import { addMilliseconds, DAY_MS } from '../../clock';
import type { ServerContext } from '../../server-context';

/** Fuel type tombstones never expire, because History shows their names. */
export function calculateExpiry({ type, record }: Change, receivedAt: Date): Date | null {
  if (!record.deleted || type === 'fuelType') return null;
  return addMilliseconds(receivedAt, SYNC_LIMITS.tombstoneLifetimeDays * DAY_MS);
}

export async function purgeExpiredTombstones({
  repositories,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now();
  for (const accountId of await repositories.sync.listAccountIdsWithExpiredRecords(now)) {
    await repositories.sync.runInAccountTransaction(accountId, async (transaction) => {
      const { state } = transaction;
      const highestSequence = await transaction.deleteExpiredRecords(now);
      const purgeSequence = Math.max(state.purgeSequence, highestSequence);
      await transaction.saveState({ ...state, purgeSequence });
    });
  }
}
