import { and, eq, lte } from 'drizzle-orm';

import { runInTransaction, type Database } from '../../database/database';
import { accounts, tokens } from '../../database/schema';

export interface StoredToken {
  tokenHash: string;
  accountId: string;
  expiresAt: Date;
}

export interface TokenRepository {
  /**
   * Returns false, and stores nothing, unless the account still has `verifiedPasswordHash`.
   * A sign-in that overlaps a password reset would otherwise keep a valid token.
   */
  createToken(token: StoredToken, verifiedPasswordHash: string): Promise<boolean>;
  findToken(tokenHash: string): Promise<StoredToken | null>;
  extendToken(tokenHash: string, expiresAt: Date): Promise<void>;
  deleteToken(tokenHash: string): Promise<void>;
  deleteExpiredTokens(now: Date): Promise<void>;
}

export function createTokenRepository(database: Database): TokenRepository {
  return {
    createToken: (token, verifiedPasswordHash) =>
      runInTransaction(database, async (transaction) => {
        const [account] = await transaction
          .select({ id: accounts.id })
          .from(accounts)
          .where(
            and(eq(accounts.id, token.accountId), eq(accounts.passwordHash, verifiedPasswordHash)),
          )
          .for('share');
        if (account === undefined) return false;
        await transaction.insert(tokens).values(token);
        return true;
      }),

    async findToken(tokenHash) {
      const [token] = await database.select().from(tokens).where(eq(tokens.tokenHash, tokenHash));
      return token ?? null;
    },

    async extendToken(tokenHash, expiresAt) {
      await database.update(tokens).set({ expiresAt }).where(eq(tokens.tokenHash, tokenHash));
    },

    async deleteToken(tokenHash) {
      await database.delete(tokens).where(eq(tokens.tokenHash, tokenHash));
    },

    async deleteExpiredTokens(now) {
      await database.delete(tokens).where(lte(tokens.expiresAt, now));
    },
  };
}
