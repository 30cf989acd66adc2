import type { Clock } from './clock';
import type { Mailer } from './mailer';
import type { Repositories } from './repositories';

/** The first parameter of every service function. Services keep no state of their own. */
export interface ServerContext {
  repositories: Repositories;
  mailer: Mailer;
  clock: Clock;
  /** The HMAC key of email codes and rate limit keys. */
  codeSecret: string;
  /** Feedback is only stored when this is undefined. */
  feedbackEmail?: string;
}
