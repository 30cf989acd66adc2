import { runConcurrently } from '../../../test/async-helpers';
import { countResponses, summarizeResponse } from '../../../test/response-summary';
import { setUpServer } from '../../../test/server-fixture';
import { generateEmail } from '../../../test/test-accounts';
import { MINUTE_MS } from '../../clock';

describe.each(['postgres', 'memory'])('rate limits on %s', (storage) => {
  const { clock, getServer, createClient } = setUpServer({ storage });

  function signIn(email, password) {
    return createClient().post('/auth/signin', { email, password });
  }

  it('checks 10 concurrent wrong passwords for one email, from any IP address', async () => {
    const { account } = await getServer().createAccount();

    const responses = await runConcurrently(25, () => signIn(account.email, 'wrong'));

    expect(countResponses(responses)).toEqual({
      '403 invalidCredentials': 10,
      '429 rateLimited': 15,
    });
  });

  it.each([
    [15 * MINUTE_MS - 1, '429 rateLimited'],
    [15 * MINUTE_MS, '200'],
  ])('answers the password %d ms after 10 failures with %s', async (elapsedMs, expected) => {
    const { account, password } = await getServer().createAccount();
    await runConcurrently(10, () => signIn(account.email, 'wrong'));

    clock.advance(elapsedMs);

    expect(summarizeResponse(await signIn(account.email, password))).toBe(expected);
  });

  it('does not count successful sign-ins against the email', async () => {
    const { account, password } = await getServer().createAccount();

    await runConcurrently(10, () => signIn(account.email, password));

    expect((await signIn(account.email, password)).status).toBe(200);
  });

  it('sends 5 mails an hour to one email', async () => {
    const email = generateEmail();

    const responses = await runConcurrently(8, () => createClient().post('/auth/reset', { email }));

    expect(countResponses(responses)).toEqual({ '202': 5, '429 rateLimited': 3 });
    expect(getServer().getMessages(email)).toHaveLength(5);
  });

  it.each([
    ['/auth/signin', 60],
    ['/auth/verify', 60],
    ['/auth/reset/confirm', 60],
    ['/auth/signup', 20],
    ['/auth/reset', 20],
    ['/auth/resend', 20],
    ['/feedback', 20],
  ])('limits %s to %d requests per IP address', async (path, limit) => {
    const client = createClient();

    const responses = await runConcurrently(limit + 2, () => client.post(path, {}));

    expect(countResponses(responses)).toEqual({
      '400 invalidRequest': limit,
      '429 rateLimited': 2,
    });
  });

  it('counts feedback and mail requests separately', async () => {
    const client = createClient();
    await runConcurrently(20, () => client.post('/feedback', {}));

    const response = await client.post('/auth/reset', { email: generateEmail() });

    expect(response.status).toBe(202);
  });

  it('states the time until the limit ends', async () => {
    const client = createClient();
    await runConcurrently(20, () => client.post('/feedback', {}));
    clock.advance(20 * MINUTE_MS);

    const response = await client.post('/feedback', {});

    expect(response.headers.get('retry-after')).toBe('2400');
    expect(response.body.error.retryAfterSeconds).toBe(2400);
  });
});

describe('rate limits without a trusted proxy', () => {
  const { createClient } = setUpServer({ storage: 'memory', trustedProxies: [] });

  it('ignores X-Forwarded-For', async () => {
    const responses = await runConcurrently(21, () => createClient().post('/feedback', {}));

    expect(countResponses(responses)).toEqual({ '400 invalidRequest': 20, '429 rateLimited': 1 });
  });
});
