import { summarizeResponse } from '../../../test/response-summary';
import { setUpServer } from '../../../test/server-fixture';
import { generateEmail } from '../../../test/test-accounts';
import { DAY_MS } from '../../clock';
import { createSession } from './service';

describe.each(['postgres', 'memory'])('authentication on %s', (storage) => {
  const { clock, getServer, createClient } = setUpServer({ storage });

  function signIn(email, password) {
    return createClient().post('/auth/signin', { email, password });
  }

  async function getSummaryStatus(token) {
    return (await createClient(token).sendRequest('GET', '/account/summary')).status;
  }

  it('returns the account and a working token', async () => {
    const { account, password } = await getServer().createAccount();

    const { body } = await signIn(account.email, password);

    expect(body).toEqual({ account, token: expect.stringMatching(/^[\w-]{43}$/) });
    expect(await getSummaryStatus(body.token)).toBe(200);
  });

  it('ignores the case of the email and the spaces around it', async () => {
    const { account, password } = await getServer().createAccount();

    const response = await signIn(` ${account.email.toUpperCase()} `, password);

    expect(response.status).toBe(200);
  });

  it('accepts the password in another Unicode normalization form', async () => {
    const { account } = await getServer().createAccount({ password: 'caf\u00e9 au lait' });

    const response = await signIn(account.email, 'cafe\u0301 au lait');

    expect(response.status).toBe(200);
  });

  it('refuses a wrong password without a 401', async () => {
    const { account } = await getServer().createAccount();

    const response = await signIn(account.email, 'wrong');

    expect(summarizeResponse(response)).toBe('403 invalidCredentials');
  });

  it('answers an unknown email like a wrong password', async () => {
    const { account } = await getServer().createAccount();
    const { status, body } = await signIn(account.email, 'wrong');

    expect(await signIn(generateEmail(), 'wrong')).toMatchObject({ status, body });
  });

  it('revokes only the token that signs out', async () => {
    const { account, token } = await getServer().createAccount();
    const otherSession = await getServer().createSession(account.email);

    await createClient(token).post('/auth/signout');

    expect(await getSummaryStatus(token)).toBe(401);
    expect(await getSummaryStatus(otherSession.token)).toBe(200);
  });

  it('expires a token after 180 days without use', async () => {
    const { token } = await getServer().createAccount();

    clock.advance(180 * DAY_MS);

    expect(await getSummaryStatus(token)).toBe(401);
  });

  it('extends a token when it is used', async () => {
    const { token } = await getServer().createAccount();
    clock.advance(179 * DAY_MS);
    await getSummaryStatus(token);

    clock.advance(179 * DAY_MS);
    await getServer().purgeExpiredData();

    expect(await getSummaryStatus(token)).toBe(200);
  });

  it('issues no token when the password is reset during a sign-in', async () => {
    const { context, createAccount } = getServer();
    const { email } = (await createAccount()).account;
    const verifiedAccount = await context.repositories.accounts.findAccountByEmail(email);

    await context.repositories.accounts.replacePassword(email, 'another hash');

    await expect(createSession(context, verifiedAccount)).rejects.toMatchObject({
      code: 'invalidCredentials',
    });
  });
});
