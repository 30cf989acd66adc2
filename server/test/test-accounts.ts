import type { Session } from '@tankwatt/contract';
import { randomUUID } from 'node:crypto';

import { createSession } from '../src/modules/auth/service';
import { hashPassword } from '../src/secrets';
import type { ServerContext } from '../src/server-context';

export const TEST_PASSWORD = 'correct horse battery';

/** Both functions write to the repositories, so they send no mail and count against no limit. */
export interface TestAccounts {
  createAccount(credentials?: {
    email?: string;
    password?: string;
  }): Promise<Session & { password: string }>;
  createSession(email: string): Promise<Session>;
}

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createTestAccounts(context: ServerContext): TestAccounts {
  const { accounts } = context.repositories;
  return {
    async createAccount({ email = generateEmail(), password = TEST_PASSWORD } = {}) {
      const account = await accounts.createAccount(email, await hashPassword(password));
      if (account === null) throw new Error(`email ${email} already has an account`);
      return { ...(await createSession(context, account)), password };
    },

    async createSession(email) {
      const account = await accounts.findAccountByEmail(email);
      if (account === null) throw new Error(`email ${email} has no account`);
      return createSession(context, account);
    },
  };
}
