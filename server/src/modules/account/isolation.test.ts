import { buildSettingChange, buildVehicleChange, editChange } from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';
import { TEST_PASSWORD } from '../../../test/test-accounts';
import { DAY_MS } from '../../clock';

describe.each(['postgres', 'memory'])('another account on %s', (storage) => {
  const { clock, getServer, createDevices } = setUpServer({ storage });
  const vehicle = buildVehicleChange();
  const ownerChanges = [vehicle, buildSettingChange()];
  let ownerPhone, ownerTablet, otherPhone, otherTablet;

  beforeEach(async () => {
    [ownerPhone, ownerTablet] = await createDevices();
    [otherPhone, otherTablet] = await createDevices();
    await ownerPhone.sync(ownerChanges);
  });

  it("cannot pull the owner's records", async () => {
    expect((await otherPhone.sync()).changes).toEqual([]);
  });

  it("cannot read the owner's record by pushing an older one with the same id", async () => {
    const older = editChange(vehicle, { name: 'Other', updatedAt: '2020-01-01T00:00:00.000Z' });

    expect((await otherPhone.sync([older])).changes).toEqual([]);
    expect((await otherTablet.sync()).changes).toEqual([older]);
  });

  it("cannot use or invalidate the owner's cursor", async () => {
    otherPhone.cursor = ownerPhone.cursor;

    expect((await otherPhone.sync()).changes).toEqual([]);
    expect((await ownerPhone.sync()).reset).toBeNull();
  });

  it("does not get the owner's counts or currency in its summary", async () => {
    const response = await otherPhone.sendRequest('GET', '/account/summary');

    expect(response.body).toMatchObject({ recordCounts: { vehicle: 0 }, currency: null });
  });

  it("cannot change the owner's record with the same id", async () => {
    await otherPhone.sync([editChange(vehicle, { name: 'Other' })]);

    expect((await ownerTablet.sync()).changes).toEqual(ownerChanges);
  });

  it("cannot delete the owner's record with a tombstone of the same id", async () => {
    await otherPhone.sync([editChange(vehicle, { deleted: true })]);
    clock.advance(90 * DAY_MS);
    await getServer().purgeExpiredData();

    expect((await ownerTablet.sync()).changes).toEqual(ownerChanges);
  });

  it("leaves the owner's records when it is deleted", async () => {
    await otherPhone.sync([vehicle]);

    await otherPhone.sendRequest('DELETE', '/account', { password: TEST_PASSWORD });

    expect((await ownerTablet.sync()).changes).toEqual(ownerChanges);
  });
});
