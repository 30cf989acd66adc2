import type { Session, SignInRequest } from '@tankwatt/contract';

import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock';
import { ApiError } from '../../http/api-error';
import { generateToken, hashPassword, hashToken, verifyPassword } from '../../secrets';
import type { ServerContext } from '../../server-context';
import type { Account } from '../account/repository';
import { EMAIL_RATE_LIMITS } from '../rate-limit/limits';
import { consumeQuota, refundQuota } from '../rate-limit/service';

const TOKEN_LIFETIME_MS = 180 * DAY_MS;
/** A token is extended at most this often, so that most requests authenticate without a write. */
const TOKEN_EXTENSION_INTERVAL_MS = HOUR_MS;

export function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'The bearer token is missing, revoked or expired');
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalidCredentials', 'email or password is incorrect');
}

export async function verifyCredentials(
  context: ServerContext,
  { email, password }: SignInRequest,
): Promise<Account> {
  await consumeQuota(context, EMAIL_RATE_LIMITS.passwordFailures, email);
  const account = await context.repositories.accounts.findAccountByEmail(email);
  if (account === null) {
    // Hashing takes as long as verifying, so the response time does not reveal an unknown email.
    await hashPassword(password);
    throw createInvalidCredentialsError();
  }
  if (!(await verifyPassword(account.passwordHash, password))) {
    throw createInvalidCredentialsError();
  }
  await refundQuota(context, EMAIL_RATE_LIMITS.passwordFailures, email);
  return account;
}

export async function createSession(
  { repositories, clock }: ServerContext,
  account: Account,
): Promise<Session> {
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.now(), TOKEN_LIFETIME_MS);
  const isStored = await repositories.tokens.createToken(
    { tokenHash: hashToken(token), accountId: account.id, expiresAt },
    account.passwordHash,
  );
  if (!isStored) throw createInvalidCredentialsError();
  return { token, account: { id: account.id, email: account.email } };
}

export async function signIn(context: ServerContext, request: SignInRequest): Promise<Session> {
  return createSession(context, await verifyCredentials(context, request));
}

export async function signOut({ repositories }: ServerContext, token: string): Promise<void> {
  await repositories.tokens.deleteToken(hashToken(token));
}

/** Returns the id of the account that owns `token`, and extends the token's lifetime. */
export async function authenticateToken(
  { repositories, clock }: ServerContext,
  token: string,
): Promise<string> {
  const now = clock.now();
  const storedToken = await repositories.tokens.findToken(hashToken(token));
  if (storedToken === null || storedToken.expiresAt <= now) throw createUnauthenticatedError();

  const expiresAt = addMilliseconds(now, TOKEN_LIFETIME_MS);
  if (expiresAt >= addMilliseconds(storedToken.expiresAt, TOKEN_EXTENSION_INTERVAL_MS)) {
    await repositories.tokens.extendToken(storedToken.tokenHash, expiresAt);
  }
  return storedToken.accountId;
}
