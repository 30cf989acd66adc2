import type { Challenge, VerifyEmailRequest } from '@tankwatt/contract';

import { generateEmail, TEST_PASSWORD } from './test-accounts';
import { createTestClient } from './test-client';
import type { TestServer } from './test-server';

/** Returns the request that completes the sign-up. */
export async function requestSignUp(
  server: TestServer,
  email = generateEmail(),
  password = TEST_PASSWORD,
): Promise<VerifyEmailRequest> {
  const { body } = await createTestClient(server.url).post('/auth/signup', { email, password });
  return { ...(body as Challenge), code: server.getLatestCode(email) };
}
