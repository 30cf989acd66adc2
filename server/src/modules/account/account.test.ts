import { runConcurrently } from '../../../test/async-helpers';
import { buildEntryChange, buildSettingChange, buildVehicleChange } from '../../../test/builders';
import { countResponses, summarizeResponse } from '../../../test/response-summary';
import { setUpServer } from '../../../test/server-fixture';

describe.each(['postgres', 'memory'])('the account routes on %s', (storage) => {
  const { getServer, createClient, createDevices } = setUpServer({ storage });

  it('summarizes the live records and the currency', async () => {
    const [phone] = await createDevices();
    await phone.sync([
      buildSettingChange({ id: 'currency', value: 'THB' }),
      buildVehicleChange(),
      buildEntryChange(),
      buildEntryChange(),
      buildEntryChange({ deleted: true }),
    ]);

    const response = await phone.sendRequest('GET', '/account/summary');

    expect(response.body).toEqual({
      recordCounts: {
        setting: 1,
        fuelType: 0,
        vehicle: 1,
        entry: 2,
        serviceRecord: 0,
        reminder: 0,
      },
      currency: 'THB',
    });
  });

  it('revokes the tokens of every device when the account is deleted', async () => {
    const { account, token, password } = await getServer().createAccount();
    const tablet = createClient((await getServer().createSession(account.email)).token);

    const response = await createClient(token).sendRequest('DELETE', '/account', { password });

    expect(response.status).toBe(204);
    expect((await tablet.sendRequest('GET', '/account/summary')).status).toBe(401);
  });

  it('gives the email of a deleted account a new, empty account', async () => {
    const { account, token, password } = await getServer().createAccount();
    await createClient(token).sync([buildVehicleChange()]);
    await createClient(token).sendRequest('DELETE', '/account', { password });

    const newSession = await getServer().createAccount({ email: account.email });

    expect(newSession.account.id).not.toBe(account.id);
    expect((await createClient(newSession.token).sync()).changes).toEqual([]);
  });

  it('refuses deletion with a wrong password, without a 401', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();
    await phone.sync([vehicle]);

    const response = await phone.sendRequest('DELETE', '/account', { password: 'wrong' });

    expect(summarizeResponse(response)).toBe('403 invalidCredentials');
    expect((await tablet.sync()).changes).toEqual([vehicle]);
  });

  it('limits wrong passwords on deletion', async () => {
    const [phone] = await createDevices();

    const responses = await runConcurrently(11, () =>
      phone.sendRequest('DELETE', '/account', { password: 'wrong' }),
    );

    expect(countResponses(responses)).toEqual({
      '403 invalidCredentials': 10,
      '429 rateLimited': 1,
    });
  });
});
