import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import type { DataContext } from '../data-context';
import { feedbackItems } from '../schema/feedback-items';

export type FeedbackItem = typeof feedbackItems.$inferSelect;
export type FeedbackFields = Pick<FeedbackItem, 'text' | 'contact'>;

/** Newest first. */
export function listFeedbackItems(database: Database): FeedbackItem[] {
  return database
    .select()
    .from(feedbackItems)
    .orderBy(desc(feedbackItems.createdAt), desc(sql`rowid`))
    .all();
}

export function findOldestQueuedFeedbackItem(database: Database): FeedbackItem | null {
  const [item] = database
    .select()
    .from(feedbackItems)
    .where(eq(feedbackItems.state, 'queued'))
    .orderBy(feedbackItems.createdAt)
    .limit(1)
    .all();
  return item ?? null;
}

export function insertFeedbackItem(database: Database, item: FeedbackItem): void {
  database.insert(feedbackItems).values(item).run();
}

export function queueFeedback(
  { database, clock, generateId }: DataContext,
  fields: FeedbackFields,
): void {
  const createdAt = clock.now().toISOString();
  insertFeedbackItem(database, {
    ...fields,
    id: generateId(),
    createdAt,
    state: 'queued',
    error: null,
  });
}

export function setFeedbackState(
  database: Database,
  id: string,
  state: FeedbackItem['state'],
  error: FeedbackItem['error'] = null,
): void {
  database.update(feedbackItems).set({ state, error }).where(eq(feedbackItems.id, id)).run();
}

export function deleteFeedbackItem(database: Database, id: string): void {
  database.delete(feedbackItems).where(eq(feedbackItems.id, id)).run();
}
