import { buildSettingChange, buildVehicleChange, editChange } from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';

describe.each(['postgres', 'memory'])('sync conflicts on %s', (storage) => {
  const { clock, createDevices } = setUpServer({ storage });

  it('stores the newer version', async () => {
    const [phone, tablet] = await createDevices();
    const older = buildVehicleChange();
    const newer = editChange(older, { name: 'Renamed' });
    await phone.sync([older]);

    await tablet.sync([newer]);

    expect((await phone.sync()).changes).toEqual([newer]);
  });

  it('returns the winner to a losing push, even behind the cursor', async () => {
    const [phone] = await createDevices();
    const older = buildVehicleChange();
    const newer = editChange(older, { name: 'Renamed' });
    await phone.sync([newer]);

    const response = await phone.sync([older]);

    expect(response).toMatchObject({ changes: [newer], rejections: [] });
  });

  it('keeps the stored copy in a tie, and returns it once', async () => {
    const [phone, tablet] = await createDevices();
    const stored = buildVehicleChange();
    await phone.sync([stored]);

    const response = await tablet.sync([buildVehicleChange({ ...stored.record, name: 'Other' })]);

    expect(response.changes).toEqual([stored]);
  });

  it('writes nothing when a push is retried', async () => {
    const [phone] = await createDevices();
    const request = { cursor: null, changes: [buildVehicleChange()] };
    const firstResponse = await phone.post('/sync', request);

    const retryResponse = await phone.post('/sync', request);

    expect(retryResponse.body).toEqual(firstResponse.body);
  });

  it('merges each setting on its own', async () => {
    const [phone, tablet] = await createDevices();
    const currency = buildSettingChange({ id: 'currency', value: 'THB' });
    const theme = buildSettingChange({ id: 'theme', value: 'dark' });
    await phone.sync([currency]);

    expect((await tablet.sync([theme])).changes).toEqual([currency]);
    expect((await phone.sync()).changes).toEqual([theme]);
  });

  it('reports the server time', async () => {
    const [phone] = await createDevices();

    expect((await phone.sync()).serverTime).toBe('2027-03-22T12:00:00.000Z');
  });

  it('keeps a timestamp that is exactly 5 minutes ahead', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange({ updatedAt: '2027-03-22T12:05:00.000Z' });

    await phone.sync([vehicle]);

    expect((await tablet.sync()).changes).toEqual([vehicle]);
  });

  it('clamps a timestamp over 5 minutes ahead and returns the stored record', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange({ updatedAt: '2027-03-22T12:05:00.001Z' });
    const expected = editChange(vehicle, { updatedAt: '2027-03-22T12:00:00.000Z' });

    expect((await phone.sync([vehicle])).changes).toEqual([expected]);
    expect((await tablet.sync()).changes).toEqual([expected]);
  });

  it('keeps a clamped edit newer than the version that it replaces', async () => {
    const [phone] = await createDevices();
    const stored = buildVehicleChange({ updatedAt: '2027-03-22T12:04:00.000Z' });
    await phone.sync([stored]);

    const response = await phone.sync([
      editChange(stored, { name: 'Renamed', updatedAt: '2027-03-23T12:00:00.000Z' }),
    ]);

    expect(response.changes).toMatchObject([
      { record: { name: 'Renamed', updatedAt: '2027-03-22T12:04:00.001Z' } },
    ]);
  });

  it('does not let the retry of a clamped push overwrite a later edit', async () => {
    const [phone, tablet] = await createDevices();
    const skewed = buildVehicleChange({ updatedAt: '2027-03-23T12:00:00.000Z' });
    const laterEdit = editChange(skewed, { name: 'Later', updatedAt: '2027-03-22T12:00:30.000Z' });
    await phone.sync([skewed]);
    clock.advance(60_000);
    await tablet.sync([laterEdit]);

    const retryResponse = await phone.sync([skewed]);

    expect(retryResponse.changes).toEqual([laterEdit]);
  });
});
