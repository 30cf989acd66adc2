import type { ChallengeRepository, StoredChallenge } from '../../src/modules/challenge/repository';
import { deleteRows, updateRow } from './tables';

export function createMemoryChallengeRepository(): ChallengeRepository {
  const challengesById = new Map<string, StoredChallenge>();
  return {
    async createChallenge(challenge) {
      challengesById.set(challenge.id, challenge);
    },

    findChallenge: async (id) => challengesById.get(id) ?? null,

    async replaceCode(id, code) {
      updateRow(challengesById, id, code);
    },

    async incrementAttemptCount(id) {
      const challenge = challengesById.get(id);
      if (challenge === undefined) return null;
      return updateRow(challengesById, id, { attemptCount: challenge.attemptCount + 1 });
    },

    consumeChallenge: async (id, codeHash) =>
      challengesById.get(id)?.codeHash === codeHash && challengesById.delete(id),

    async deleteChallengesByEmail(email) {
      deleteRows(challengesById, (challenge) => challenge.email === email);
    },

    async deleteExpiredChallenges(now) {
      deleteRows(challengesById, (challenge) => challenge.expiresAt <= now);
    },
  };
}
