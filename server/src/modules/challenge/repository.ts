import { and, eq, lte, sql } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { challenges } from '../../database/schema';

export type ChallengePurpose = 'signUp' | 'reset';

export interface StoredCode {
  /** Null when no code was mailed: a sign-up of a known email, or a reset of an unknown one. */
  codeHash: string | null;
  codeExpiresAt: Date;
  attemptCount: number;
}

/** A pending sign-up or password reset, with its current code. */
export interface StoredChallenge extends StoredCode {
  id: string;
  email: string;
  purpose: ChallengePurpose;
  /** The password of a sign-up. Null for a reset. */
  passwordHash: string | null;
  expiresAt: Date;
}

export interface ChallengeRepository {
  createChallenge(challenge: StoredChallenge): Promise<void>;
  findChallenge(id: string): Promise<StoredChallenge | null>;
  replaceCode(id: string, code: StoredCode): Promise<void>;
  /** Atomic. Returns the challenge after the increment. */
  incrementAttemptCount(id: string): Promise<StoredChallenge | null>;
  /** Deletes the challenge if it has `codeHash`. Of concurrent calls, one returns true. */
  consumeChallenge(id: string, codeHash: string): Promise<boolean>;
  deleteChallengesByEmail(email: string): Promise<void>;
  deleteExpiredChallenges(now: Date): Promise<void>;
}

export function createChallengeRepository(database: Database): ChallengeRepository {
  return {
    async createChallenge(challenge) {
      await database.insert(challenges).values(challenge);
    },

    async findChallenge(id) {
      const [challenge] = await database.select().from(challenges).where(eq(challenges.id, id));
      return challenge ?? null;
    },

    async replaceCode(id, code) {
      await database.update(challenges).set(code).where(eq(challenges.id, id));
    },

    async incrementAttemptCount(id) {
      const [challenge] = await database
        .update(challenges)
        .set({ attemptCount: sql`${challenges.attemptCount} + 1` })
        .where(eq(challenges.id, id))
        .returning();
      return challenge ?? null;
    },

    async consumeChallenge(id, codeHash) {
      const { rowCount } = await database
        .delete(challenges)
        .where(and(eq(challenges.id, id), eq(challenges.codeHash, codeHash)));
      return rowCount === 1;
    },

    async deleteChallengesByEmail(email) {
      await database.delete(challenges).where(eq(challenges.email, email));
    },

    async deleteExpiredChallenges(now) {
      await database.delete(challenges).where(lte(challenges.expiresAt, now));
    },
  };
}
