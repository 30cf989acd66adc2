import type { TokenRepository } from '../../src/modules/auth/repository';
import { deleteRows, updateRow, type MemoryTables } from './tables';

export function createMemoryTokenRepository(tables: MemoryTables): TokenRepository {
  const { accountsById, tokensByHash } = tables;
  return {
    async createToken(token, verifiedPasswordHash) {
      if (accountsById.get(token.accountId)?.passwordHash !== verifiedPasswordHash) return false;
      tokensByHash.set(token.tokenHash, token);
      return true;
    },

    findToken: async (tokenHash) => tokensByHash.get(tokenHash) ?? null,

    async extendToken(tokenHash, expiresAt) {
      updateRow(tokensByHash, tokenHash, { expiresAt });
    },

    async deleteToken(tokenHash) {
      tokensByHash.delete(tokenHash);
    },

    async deleteExpiredTokens(now) {
      deleteRows(tokensByHash, (token) => token.expiresAt <= now);
    },
  };
}
