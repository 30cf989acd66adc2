import { randomUUID } from 'node:crypto';

import type { Account, AccountRepository } from '../../src/modules/account/repository';
import { deleteRows, updateRow, type MemoryTables } from './tables';

export function createMemoryAccountRepository(tables: MemoryTables): AccountRepository {
  const { accountsById, dataByAccountId, tokensByHash } = tables;

  function findAccount(email: string): Account | null {
    return [...accountsById.values()].find((account) => account.email === email) ?? null;
  }

  return {
    async createAccount(email, passwordHash) {
      if (findAccount(email) !== null) return null;
      const account = { id: randomUUID(), email, passwordHash };
      accountsById.set(account.id, account);
      dataByAccountId.set(account.id, {
        state: { epoch: randomUUID(), sequence: 0, purgeSequence: 0 },
        recordsByKey: new Map(),
      });
      return account;
    },

    findAccountById: async (id) => accountsById.get(id) ?? null,

    findAccountByEmail: async (email) => findAccount(email),

    async replacePassword(email, passwordHash) {
      const account = findAccount(email);
      if (account === null) return null;
      deleteRows(tokensByHash, (token) => token.accountId === account.id);
      return updateRow(accountsById, account.id, { passwordHash });
    },

    async deleteAccount(id) {
      accountsById.delete(id);
      dataByAccountId.delete(id);
      deleteRows(tokensByHash, (token) => token.accountId === id);
    },
  };
}
