import type { FeedbackRequest } from '@tankwatt/contract';
import { eq, lte } from 'drizzle-orm';

import type { Database } from '../../database/database';
import { feedbackItems } from '../../database/schema';

export interface FeedbackItem extends FeedbackRequest {
  receivedAt: Date;
  /** The time of the next forwarding attempt. Null when none is needed. */
  forwardAt: Date | null;
}

export interface FeedbackRepository {
  /** Does nothing when an item with the same id exists. */
  createItem(item: FeedbackItem): Promise<void>;
  /** Atomically postpones the longest-due item to `retryAt` and returns it. */
  claimDueItem(now: Date, retryAt: Date): Promise<FeedbackItem | null>;
  markItemForwarded(id: string): Promise<void>;
}

export function createFeedbackRepository(database: Database): FeedbackRepository {
  return {
    async createItem(item) {
      await database.insert(feedbackItems).values(item).onConflictDoNothing();
    },

    async claimDueItem(now, retryAt) {
      const dueItemId = database
        .select({ id: feedbackItems.id })
        .from(feedbackItems)
        .where(lte(feedbackItems.forwardAt, now))
        .orderBy(feedbackItems.forwardAt)
        .limit(1)
        .for('update', { skipLocked: true });
      const [item] = await database
        .update(feedbackItems)
        .set({ forwardAt: retryAt })
        .where(eq(feedbackItems.id, dueItemId))
        .returning();
      return item ?? null;
    },

    async markItemForwarded(id) {
      await database.update(feedbackItems).set({ forwardAt: null }).where(eq(feedbackItems.id, id));
    },
  };
}
