import type {
  Challenge,
  ConfirmResetRequest,
  ResetRequest,
  Session,
  SignUpRequest,
  VerifyEmailRequest,
} from '@tankwatt/contract';
import { randomUUID } from 'node:crypto';

import { addMilliseconds, DAY_MS } from '../../clock';
import { hashPassword } from '../../secrets';
import type { ServerContext } from '../../server-context';
import { createSession } from '../auth/service';
import { createChallengeExpiredError, issueCode, redeemCode } from './codes';
import type { StoredChallenge } from './repository';

const CHALLENGE_LIFETIME_MS = DAY_MS;

async function startChallenge(
  context: ServerContext,
  fields: Pick<StoredChallenge, 'email' | 'purpose' | 'passwordHash'>,
): Promise<Challenge> {
  const expiresAt = addMilliseconds(context.clock.now(), CHALLENGE_LIFETIME_MS);
  const challenge = { ...fields, id: randomUUID(), expiresAt };
  const code = await issueCode(context, challenge);
  await context.repositories.challenges.createChallenge({ ...challenge, ...code });
  return { challengeId: challenge.id };
}

export async function signUp(
  context: ServerContext,
  { email, password }: SignUpRequest,
): Promise<Challenge> {
  const passwordHash = await hashPassword(password);
  return startChallenge(context, { email, purpose: 'signUp', passwordHash });
}

export function requestReset(context: ServerContext, { email }: ResetRequest): Promise<Challenge> {
  return startChallenge(context, { email, purpose: 'reset', passwordHash: null });
}

export async function resendCode(
  context: ServerContext,
  { challengeId }: Challenge,
): Promise<void> {
  const { challenges } = context.repositories;
  const challenge = await challenges.findChallenge(challengeId);
  if (challenge === null || challenge.expiresAt <= context.clock.now()) {
    throw createChallengeExpiredError();
  }
  await challenges.replaceCode(challenge.id, await issueCode(context, challenge));
}

export async function verifyEmail(
  context: ServerContext,
  request: VerifyEmailRequest,
): Promise<Session> {
  const { email, passwordHash } = await redeemCode(context, 'signUp', request);
  if (passwordHash === null) throw new Error('passwordHash of a sign-up challenge is null');
  const account = await context.repositories.accounts.createAccount(email, passwordHash);
  if (account === null) throw createChallengeExpiredError();
  return createSession(context, account);
}

export async function confirmReset(
  context: ServerContext,
  request: ConfirmResetRequest,
): Promise<Session> {
  const { email } = await redeemCode(context, 'reset', request);
  const passwordHash = await hashPassword(request.password);
  const account = await context.repositories.accounts.replacePassword(email, passwordHash);
  if (account === null) throw createChallengeExpiredError();
  return createSession(context, account);
}
