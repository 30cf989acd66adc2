import { eq, type SQL } from 'drizzle-orm';

import { runInTransaction, type Database } from '../../database/database';
import { accounts, records, tokens } from '../../database/schema';

export interface Account {
  id: string;
  email: string;
  passwordHash: string;
}

export interface AccountRepository {
  /** Returns null when `email` already has an account. */
  createAccount(email: string, passwordHash: string): Promise<Account | null>;
  findAccountById(id: string): Promise<Account | null>;
  findAccountByEmail(email: string): Promise<Account | null>;
  /** Also revokes every token, atomically. Returns null when `email` has no account. */
  replacePassword(email: string, passwordHash: string): Promise<Account | null>;
  /** Also deletes the account's tokens and records. */
  deleteAccount(id: string): Promise<void>;
}

const accountColumns = {
  id: accounts.id,
  email: accounts.email,
  passwordHash: accounts.passwordHash,
};

export function createAccountRepository(database: Database): AccountRepository {
  async function findAccount(condition: SQL): Promise<Account | null> {
    const [account] = await database.select(accountColumns).from(accounts).where(condition);
    return account ?? null;
  }

  return {
    async createAccount(email, passwordHash) {
      const [account] = await database
        .insert(accounts)
        .values({ email, passwordHash })
        .onConflictDoNothing()
        .returning(accountColumns);
      return account ?? null;
    },

    findAccountById: (id) => findAccount(eq(accounts.id, id)),

    findAccountByEmail: (email) => findAccount(eq(accounts.email, email)),

    replacePassword: (email, passwordHash) =>
      runInTransaction(database, async (transaction) => {
        const [account] = await transaction
          .update(accounts)
          .set({ passwordHash })
          .where(eq(accounts.email, email))
          .returning(accountColumns);
        if (account === undefined) return null;
        await transaction.delete(tokens).where(eq(tokens.accountId, account.id));
        return account;
      }),

    async deleteAccount(id) {
      await runInTransaction(database, async (transaction) => {
        // The first statement waits for a sync in progress, so the second sees that sync's records.
        await transaction.delete(accounts).where(eq(accounts.id, id));
        await transaction.delete(records).where(eq(records.accountId, id));
      });
    },
  };
}
