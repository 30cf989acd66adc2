import { setUpServer } from '../../../test/server-fixture';
import { generateEmail } from '../../../test/test-accounts';

describe.each(['postgres', 'memory'])('password reset on %s', (storage) => {
  const { getServer, createClient } = setUpServer({ storage });

  async function resetPassword(email, password) {
    const { body } = await createClient().post('/auth/reset', { email });
    const code = getServer().getLatestCode(email);
    return createClient().post('/auth/reset/confirm', { ...body, code, password });
  }

  it('replaces the password', async () => {
    const { account, password: oldPassword } = await getServer().createAccount();
    const signIn = (password) =>
      createClient().post('/auth/signin', { email: account.email, password });

    await resetPassword(account.email, 'new password');

    expect((await signIn(oldPassword)).status).toBe(403);
    expect((await signIn('new password')).status).toBe(200);
  });

  it('revokes every earlier token and returns a new one', async () => {
    const firstSession = await getServer().createAccount();
    const secondSession = await getServer().createSession(firstSession.account.email);

    const { body: newSession } = await resetPassword(firstSession.account.email, 'new password');

    const responses = await Promise.all(
      [firstSession, secondSession, newSession].map(({ token }) =>
        createClient(token).sendRequest('GET', '/account/summary'),
      ),
    );
    expect(responses.map((response) => response.status)).toEqual([401, 401, 200]);
  });

  it('mails a notice without a code to an email that has no account', async () => {
    const email = generateEmail();

    await createClient().post('/auth/reset', { email });

    expect(getServer().getMessages(email)).toEqual([
      expect.stringContaining('Subject: No Tankwatt account uses this address'),
    ]);
  });
});
