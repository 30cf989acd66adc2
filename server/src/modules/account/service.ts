import { RECORD_TYPES, type AccountSummary } from '@tankwatt/contract';

import type { ServerContext } from '../../server-context';
import { createUnauthenticatedError, verifyCredentials } from '../auth/service';

export async function getAccountSummary(
  { repositories }: ServerContext,
  accountId: string,
): Promise<AccountSummary> {
  const countsByType = await repositories.sync.countRecordsByType(accountId);
  const recordCounts = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, countsByType.get(type) ?? 0]),
  ) as AccountSummary['recordCounts'];
  const setting = await repositories.sync.findSetting(accountId, 'currency');
  return { recordCounts, currency: setting === null || setting.deleted ? null : setting.value };
}

export async function deleteAccount(
  context: ServerContext,
  accountId: string,
  password: string,
): Promise<void> {
  const { accounts, challenges } = context.repositories;
  const account = await accounts.findAccountById(accountId);
  if (account === null) throw createUnauthenticatedError();
  await verifyCredentials(context, { email: account.email, password });
  await challenges.deleteChallengesByEmail(account.email);
  await accounts.deleteAccount(accountId);
}
