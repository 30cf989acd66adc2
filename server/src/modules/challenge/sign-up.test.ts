import { requestSignUp } from '../../../test/request-sign-up';
import { summarizeResponse } from '../../../test/response-summary';
import { setUpServer } from '../../../test/server-fixture';
import { generateEmail } from '../../../test/test-accounts';

describe.each(['postgres', 'memory'])('sign-up on %s', (storage) => {
  const { getServer, createClient } = setUpServer({ storage });

  async function getSignInStatus(email, password) {
    return (await createClient().post('/auth/signin', { email, password })).status;
  }

  it('creates the account and a session with the mailed code', async () => {
    const email = generateEmail();
    const verification = await requestSignUp(getServer(), email, 'first password');

    const { body } = await createClient().post('/auth/verify', verification);

    expect(body.account.email).toBe(email);
    expect((await createClient(body.token).sync()).changes).toEqual([]);
  });

  it('refuses a sign-in before the email is verified', async () => {
    const email = generateEmail();

    await requestSignUp(getServer(), email, 'first password');

    expect(await getSignInStatus(email, 'first password')).toBe(403);
  });

  it('keeps the password of the first sign-up when a second one is pending', async () => {
    const email = generateEmail();
    const firstVerification = await requestSignUp(getServer(), email, 'first password');
    await requestSignUp(getServer(), email, 'second password');

    await createClient().post('/auth/verify', firstVerification);

    expect(await getSignInStatus(email, 'first password')).toBe(200);
    expect(await getSignInStatus(email, 'second password')).toBe(403);
  });

  it('refuses the code of a second sign-up on the first device', async () => {
    const email = generateEmail();
    const { challengeId } = await requestSignUp(getServer(), email, 'first password');
    const { code } = await requestSignUp(getServer(), email, 'second password');

    const response = await createClient().post('/auth/verify', { challengeId, code });

    expect(summarizeResponse(response)).toBe('400 invalidCode');
  });

  it('ends the other sign-ups of a verified email', async () => {
    const email = generateEmail();
    const firstVerification = await requestSignUp(getServer(), email, 'first password');
    const secondVerification = await requestSignUp(getServer(), email, 'second password');
    await createClient().post('/auth/verify', firstVerification);

    const response = await createClient().post('/auth/verify', secondVerification);

    expect(summarizeResponse(response)).toBe('400 challengeExpired');
  });

  it('mails a notice without a code to an email that has an account', async () => {
    const { email } = (await getServer().createAccount()).account;

    await createClient().post('/auth/signup', { email, password: 'second password' });

    expect(getServer().getMessages(email)).toEqual([
      expect.stringContaining('Subject: You already have a Tankwatt account'),
    ]);
  });
});
