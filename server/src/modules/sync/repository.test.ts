import { randomUUID } from 'node:crypto';

import { buildVehicleChange } from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';

describe.each(['postgres', 'memory'])('runInAccountTransaction on %s', (storage) => {
  const { getServer, createClient } = setUpServer({ storage });

  it('discards the writes of an operation that throws', async () => {
    const { account, token } = await getServer().createAccount();
    const { sync } = getServer().context.repositories;
    const row = { ...buildVehicleChange(), sequence: 1, clampedFrom: null, expiresAt: null };

    const result = sync.runInAccountTransaction(account.id, async (transaction) => {
      await transaction.saveRecords([row]);
      throw new Error('operation failed');
    });

    await expect(result).rejects.toThrow('operation failed');
    expect((await createClient(token).sync()).changes).toEqual([]);
  });

  it('returns null for an unknown account', async () => {
    const { sync } = getServer().context.repositories;

    expect(await sync.runInAccountTransaction(randomUUID(), async () => 'result')).toBeNull();
  });
});
