import { emailSchema, type FeedbackRequest } from '@tankwatt/contract';

import { addMilliseconds, MINUTE_MS } from '../../clock';
import type { Mail } from '../../mailer';
import type { ServerContext } from '../../server-context';
import type { FeedbackItem } from './repository';

const FORWARD_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** A PostgreSQL `text` value cannot hold NUL. */
function replaceNulCharacters(text: string): string {
  return text.replaceAll('\0', '\uFFFD');
}

export async function storeFeedback(
  { repositories, clock, feedbackEmail }: ServerContext,
  request: FeedbackRequest,
): Promise<void> {
  const now = clock.now();
  await repositories.feedback.createItem({
    ...request,
    text: replaceNulCharacters(request.text),
    contact: request.contact ? replaceNulCharacters(request.contact) : null,
    receivedAt: now,
    forwardAt: feedbackEmail === undefined ? null : now,
  });
}

function buildFeedbackMail(to: string, item: FeedbackItem): Mail {
  return {
    to,
    replyTo: emailSchema.safeParse(item.contact).data,
    subject: `Tankwatt feedback ${item.id}`,
    text: `${item.text}\n\nContact: ${item.contact ?? 'none'}\nWritten: ${item.createdAt}`,
  };
}

/** Rejects at the first mail that fails. That item is due again after the retry delay. */
export async function forwardDueFeedback(context: ServerContext): Promise<void> {
  const { repositories, mailer, clock, feedbackEmail } = context;
  if (feedbackEmail === undefined) return;
  while (true) {
    const now = clock.now();
    const retryAt = addMilliseconds(now, FORWARD_RETRY_DELAY_MS);
    const item = await repositories.feedback.claimDueItem(now, retryAt);
    if (item === null) return;
    await mailer.sendMail(buildFeedbackMail(feedbackEmail, item));
    await repositories.feedback.markItemForwarded(item.id);
  }
}
