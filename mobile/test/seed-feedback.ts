import { randomUUID } from 'node:crypto';

import { insertFeedbackItem, type FeedbackItem } from '../src/data/feedback/feedback-repository';
import type { Database } from '../src/platform/database';

export function seedFeedback(database: Database, items: readonly Partial<FeedbackItem>[]): void {
  for (const overrides of items) {
    insertFeedbackItem(database, {
      id: randomUUID(),
      text: 'Please add LPG',
      contact: null,
      createdAt: '2027-03-22T09:00:00.000Z',
      state: 'queued',
      error: null,
      ...overrides,
    });
  }
}
