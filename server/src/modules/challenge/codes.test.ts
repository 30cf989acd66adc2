import { runConcurrently } from '../../../test/async-helpers';
import { requestSignUp } from '../../../test/request-sign-up';
import { countResponses, summarizeResponse } from '../../../test/response-summary';
import { setUpServer } from '../../../test/server-fixture';
import { generateEmail, TEST_PASSWORD } from '../../../test/test-accounts';
import { DAY_MS, MINUTE_MS } from '../../clock';

describe.each(['postgres', 'memory'])('email codes on %s', (storage) => {
  const { clock, getServer, createClient } = setUpServer({ storage });

  async function startSignUp(email = generateEmail()) {
    return { email, ...(await requestSignUp(getServer(), email)) };
  }

  async function resendCode({ email, challengeId }) {
    await createClient().post('/auth/resend', { challengeId });
    return { email, challengeId, code: getServer().getLatestCode(email) };
  }

  function submitCode({ challengeId, code }) {
    return createClient().post('/auth/verify', { challengeId, code });
  }

  function submitWrongCodes({ challengeId, code }, attemptCount) {
    const wrongCode = code === '000000' ? '000001' : '000000';
    return runConcurrently(attemptCount, () => submitCode({ challengeId, code: wrongCode }));
  }

  it.each([
    [10 * MINUTE_MS - 1, '200'],
    [10 * MINUTE_MS, '400 codeExpired'],
  ])('answers the code after %d ms with %s', async (elapsedMs, expected) => {
    const signUp = await startSignUp();

    clock.advance(elapsedMs);

    expect(summarizeResponse(await submitCode(signUp))).toBe(expected);
  });

  it.each([
    [4, '200'],
    [5, '400 codeExpired'],
  ])('answers the code after %d wrong attempts with %s', async (attemptCount, expected) => {
    const signUp = await startSignUp();

    await submitWrongCodes(signUp, attemptCount);

    expect(summarizeResponse(await submitCode(signUp))).toBe(expected);
  });

  it('checks 5 of 30 concurrent attempts', async () => {
    const responses = await submitWrongCodes(await startSignUp(), 30);

    expect(countResponses(responses)).toEqual({ '400 invalidCode': 5, '400 codeExpired': 25 });
  });

  it('accepts a code once, even in concurrent requests', async () => {
    const { email } = (await getServer().createAccount()).account;
    const { body } = await createClient().post('/auth/reset', { email });
    const request = { ...body, code: getServer().getLatestCode(email), password: 'new password' };

    const responses = await runConcurrently(5, () =>
      createClient().post('/auth/reset/confirm', request),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  it('refuses a sign-up code as a reset code', async () => {
    const { challengeId, code } = await startSignUp();

    const response = await createClient().post('/auth/reset/confirm', {
      challengeId,
      code,
      password: TEST_PASSWORD,
    });

    expect(summarizeResponse(response)).toBe('400 invalidCode');
  });

  it('replaces an expired code on a resend', async () => {
    const signUp = await startSignUp();
    clock.advance(10 * MINUTE_MS);

    const resentSignUp = await resendCode(signUp);

    expect(summarizeResponse(await submitCode(signUp))).toBe('400 invalidCode');
    expect(summarizeResponse(await submitCode(resentSignUp))).toBe('200');
  });

  it('refuses a resend after a day', async () => {
    const { challengeId } = await startSignUp();
    clock.advance(DAY_MS);

    const response = await createClient().post('/auth/resend', { challengeId });

    expect(summarizeResponse(response)).toBe('400 challengeExpired');
  });

  it.each([
    [DAY_MS - 1, '429 tooManyCodeFailures'],
    [DAY_MS, '200'],
  ])(
    'answers a new code %d ms after 10 failures across resends with %s',
    async (elapsedMs, expected) => {
      const signUp = await startSignUp();
      await submitWrongCodes(signUp, 5);
      await submitWrongCodes(await resendCode(signUp), 5);

      clock.advance(elapsedMs);

      expect(summarizeResponse(await submitCode(await startSignUp(signUp.email)))).toBe(expected);
    },
  );

  it('checks 10 of 20 concurrent attempts across the challenges of one email', async () => {
    const email = generateEmail();
    const signUps = await runConcurrently(4, () => startSignUp(email));

    const responses = await Promise.all(signUps.map((signUp) => submitWrongCodes(signUp, 5)));

    expect(countResponses(responses.flat())).toEqual({
      '400 invalidCode': 10,
      '429 tooManyCodeFailures': 10,
    });
  });
});
