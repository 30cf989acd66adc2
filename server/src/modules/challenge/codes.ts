import { AUTH_LIMITS, type VerifyEmailRequest } from '@tankwatt/contract';

import { addMilliseconds, MINUTE_MS } from '../../clock';
import { ApiError } from '../../http/api-error';
import type { Mail } from '../../mailer';
import { calculateHmac, generateCode } from '../../secrets';
import type { ServerContext } from '../../server-context';
import { EMAIL_RATE_LIMITS } from '../rate-limit/limits';
import { consumeQuota, refundQuota } from '../rate-limit/service';
import { buildCodeMail, buildNoticeMail } from './mails';
import type { ChallengePurpose, StoredChallenge, StoredCode } from './repository';

const CODE_LIFETIME_MS = AUTH_LIMITS.codeLifetimeMinutes * MINUTE_MS;
const MAXIMUM_ATTEMPT_COUNT = 5;

export function createChallengeExpiredError(): ApiError {
  return new ApiError('challengeExpired', 'challengeId is unknown, completed or expired');
}

async function sendRateLimitedMail(context: ServerContext, mail: Mail): Promise<void> {
  await consumeQuota(context, EMAIL_RATE_LIMITS.mails, mail.to);
  try {
    await context.mailer.sendMail(mail);
  } catch (cause) {
    await refundQuota(context, EMAIL_RATE_LIMITS.mails, mail.to);
    throw new ApiError('serviceUnavailable', 'The SMTP server did not accept the mail', { cause });
  }
}

/**
 * Sends one mail whether or not `email` has an account, so that the response, its timing and its
 * failures are the same in both cases.
 */
export async function issueCode(
  context: ServerContext,
  { id, email, purpose }: Pick<StoredChallenge, 'id' | 'email' | 'purpose'>,
): Promise<StoredCode> {
  const hasAccount = (await context.repositories.accounts.findAccountByEmail(email)) !== null;
  const isEligible = purpose === 'reset' ? hasAccount : !hasAccount;
  const code = generateCode();
  await sendRateLimitedMail(
    context,
    isEligible ? buildCodeMail(email, purpose, code) : buildNoticeMail(email, purpose),
  );
  return {
    codeHash: isEligible ? calculateHmac(context.codeSecret, [id, purpose, code]) : null,
    codeExpiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MS),
    attemptCount: 0,
  };
}

/** Returns the challenge that `code` completes, and ends every challenge of the same email. */
export async function redeemCode(
  context: ServerContext,
  purpose: ChallengePurpose,
  { challengeId, code }: VerifyEmailRequest,
): Promise<StoredChallenge> {
  const { challenges } = context.repositories;
  const now = context.clock.now();
  const challenge = await challenges.incrementAttemptCount(challengeId);
  if (challenge === null || challenge.expiresAt <= now) throw createChallengeExpiredError();
  if (challenge.codeExpiresAt <= now || challenge.attemptCount > MAXIMUM_ATTEMPT_COUNT) {
    throw new ApiError('codeExpired', 'code has expired or has no attempts left');
  }

  await consumeQuota(context, EMAIL_RATE_LIMITS.codeFailures, challenge.email);
  const codeHash = calculateHmac(context.codeSecret, [challenge.id, purpose, code]);
  if (!(await challenges.consumeChallenge(challenge.id, codeHash))) {
    throw new ApiError('invalidCode', 'code is incorrect');
  }
  await refundQuota(context, EMAIL_RATE_LIMITS.codeFailures, challenge.email);
  await challenges.deleteChallengesByEmail(challenge.email);
  return challenge;
}
