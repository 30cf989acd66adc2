import {
  buildFuelTypeChange,
  buildVehicleChange,
  buildVehicleChanges,
  editChange,
} from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';
import { DAY_MS } from '../../clock';

describe.each(['postgres', 'memory'])('tombstones on %s', (storage) => {
  const { clock, getServer, createDevices } = setUpServer({ storage });

  async function purgeAfter(durationMs) {
    clock.advance(durationMs);
    await getServer().purgeExpiredData();
  }

  it('keeps a tombstone for 90 days from its receipt, whatever its updatedAt', async () => {
    const [phone, tablet] = await createDevices();
    const tombstone = buildVehicleChange({ deleted: true, updatedAt: '2020-01-01T00:00:00.000Z' });
    await phone.sync([tombstone]);

    await purgeAfter(90 * DAY_MS - 1);

    expect((await tablet.sync()).changes).toEqual([tombstone]);
  });

  it('purges a tombstone after 90 days, and no live record', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();
    await phone.sync([vehicle, buildVehicleChange({ deleted: true })]);

    await purgeAfter(90 * DAY_MS);

    expect(await tablet.sync()).toMatchObject({ changes: [vehicle], reset: null });
  });

  it('never purges a fuel type tombstone', async () => {
    const [phone, tablet] = await createDevices();
    const tombstone = buildFuelTypeChange({ deleted: true });
    await phone.sync([tombstone]);

    await purgeAfter(179 * DAY_MS);

    expect((await tablet.sync()).changes).toEqual([tombstone]);
  });

  it('does not purge a record whose deletion was undone', async () => {
    const [phone, tablet] = await createDevices();
    const tombstone = buildVehicleChange({ deleted: true });
    const restored = editChange(tombstone, { deleted: false });
    await phone.sync([tombstone]);
    await phone.sync([restored]);

    await purgeAfter(90 * DAY_MS);

    expect((await tablet.sync()).changes).toEqual([restored]);
  });

  it('forces a full pull on a cursor that is older than a purged tombstone', async () => {
    const [phone, tablet] = await createDevices();
    const [keptVehicle, deletedVehicle] = buildVehicleChanges(2);
    await tablet.sync([keptVehicle, deletedVehicle]);
    await phone.sync([editChange(deletedVehicle, { deleted: true })]);

    await purgeAfter(90 * DAY_MS);

    expect(await tablet.sync()).toMatchObject({ reset: 'cursorExpired', changes: [keptVehicle] });
  });

  it('accepts the cursor of a device that received the purged tombstone', async () => {
    const [phone, tablet] = await createDevices();
    await phone.sync([buildVehicleChange(), buildVehicleChange({ deleted: true })]);
    await tablet.sync();

    await purgeAfter(90 * DAY_MS);

    expect(await tablet.sync()).toMatchObject({ reset: null, changes: [] });
  });

  it('stores the push of a request whose cursor expired', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();
    await tablet.sync();
    await phone.sync([buildVehicleChange({ deleted: true })]);
    await purgeAfter(90 * DAY_MS);

    await tablet.sync([vehicle]);

    expect((await phone.sync()).changes).toEqual([vehicle]);
  });

  it('does not restart a full pull on its own cursors', async () => {
    const [phone, tablet] = await createDevices();
    const lastVehicle = buildVehicleChange();
    await tablet.sync();
    await phone.sync(buildVehicleChanges(1000));
    await phone.sync([lastVehicle, buildVehicleChange({ deleted: true })]);
    await purgeAfter(90 * DAY_MS);

    const pages = [await tablet.sync(), await tablet.sync()];

    expect(pages).toMatchObject([
      { reset: 'cursorExpired', hasMore: true },
      { reset: null, hasMore: false, changes: [lastVehicle] },
    ]);
  });

  it('restarts a paused pull when a tombstone is purged between its pages', async () => {
    const [phone, tablet] = await createDevices();
    const vehicles = buildVehicleChanges(1000);
    await phone.sync(vehicles);
    await phone.sync([buildVehicleChange()]);
    await tablet.sync();
    await phone.sync([editChange(vehicles[0], { deleted: true })]);

    await purgeAfter(90 * DAY_MS);

    expect((await tablet.sync()).reset).toBe('cursorExpired');
  });
});
