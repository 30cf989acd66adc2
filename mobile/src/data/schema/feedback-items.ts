import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const feedbackItems = sqliteTable('feedback_items', {
  id: text('id').primaryKey(),
  text: text('text').notNull(),
  contact: text('contact'),
  createdAt: text('created_at').notNull(),
  state: text('state', { enum: ['queued', 'sent', 'failed'] }).notNull(),
  /** The server's refusal. Null unless `state` is `failed`. */
  error: text('error', { mode: 'json' }).$type<{ code: string; message: string }>(),
});
