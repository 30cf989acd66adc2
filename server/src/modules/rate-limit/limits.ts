import type { ErrorCode } from '@tankwatt/contract';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock';

/** Requests per IP address. Routes with the same `groupId` share a counter. */
export const IP_RATE_LIMITS = {
  credentials: { groupId: 'credentials', max: 60, timeWindow: 15 * MINUTE_MS },
  mail: { groupId: 'mail', max: 20, timeWindow: HOUR_MS },
  feedback: { groupId: 'feedback', max: 20, timeWindow: HOUR_MS },
};

export interface EmailRateLimit {
  name: string;
  maximumCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

/** Events per email address, whether or not it has an account. */
export const EMAIL_RATE_LIMITS = {
  mails: { name: 'mails', maximumCount: 5, windowMs: HOUR_MS, errorCode: 'rateLimited' },
  passwordFailures: {
    name: 'password failures',
    maximumCount: 10,
    windowMs: 15 * MINUTE_MS,
    errorCode: 'rateLimited',
  },
  codeFailures: {
    name: 'code failures',
    maximumCount: 10,
    windowMs: DAY_MS,
    errorCode: 'tooManyCodeFailures',
  },
} satisfies Record<string, EmailRateLimit>;
