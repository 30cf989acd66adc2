import { runConcurrently } from '../../../test/async-helpers';
import { buildVehicleChange, buildVehicleChanges, editChange } from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';

describe.each(['postgres', 'memory'])('sync paging on %s', (storage) => {
  const { createDevices } = setUpServer({ storage });

  it('delivers a pushed record to another device once', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();

    await phone.sync([vehicle]);

    expect((await tablet.sync()).changes).toEqual([vehicle]);
    expect((await tablet.sync()).changes).toEqual([]);
  });

  it('does not echo a pushed record', async () => {
    const [phone] = await createDevices();
    const vehicle = buildVehicleChange();

    const responses = [
      await phone.sync([vehicle]),
      await phone.sync([editChange(vehicle)]),
      await phone.sync(),
    ];

    expect(responses.map((response) => response.changes)).toEqual([[], [], []]);
  });

  it('does not deliver a version that the same request replaced', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();
    await phone.sync([vehicle]);

    const response = await tablet.sync([editChange(vehicle)]);

    expect(response.changes).toEqual([]);
  });

  it('delivers an offline edit that is older than the last sync', async () => {
    const [phone, tablet] = await createDevices();
    const offlineEdit = buildVehicleChange({ updatedAt: '2027-03-22T10:00:00.000Z' });
    await tablet.sync([buildVehicleChange({ updatedAt: '2027-03-22T10:05:00.000Z' })]);

    await phone.sync([offlineEdit]);

    expect((await tablet.sync()).changes).toEqual([offlineEdit]);
  });

  it('pages a pull at 1,000 records', async () => {
    const [phone, tablet] = await createDevices();
    const vehicles = buildVehicleChanges(1001);
    await phone.sync(vehicles.slice(0, 1000));
    await phone.sync(vehicles.slice(1000));

    const pages = [await tablet.sync(), await tablet.sync()];

    expect(pages).toMatchObject([
      { changes: vehicles.slice(0, 1000), hasMore: true },
      { changes: vehicles.slice(1000), hasMore: false },
    ]);
  });

  it('ends a pull of exactly 1,000 records in one page', async () => {
    const [phone, tablet] = await createDevices();
    await phone.sync(buildVehicleChanges(1000));

    expect((await tablet.sync()).hasMore).toBe(false);
  });

  it('skips no record when a device pushes during a paged pull', async () => {
    const [phone, tablet] = await createDevices();
    const lastVehicle = buildVehicleChange();
    await phone.sync(buildVehicleChanges(1000));
    await phone.sync([lastVehicle]);

    await tablet.sync([buildVehicleChange()]);

    expect((await tablet.sync()).changes).toContainEqual(lastVehicle);
  });

  it('counts the winners of losing pushes against the page size', async () => {
    const [phone, tablet] = await createDevices();
    const unrelatedVehicle = buildVehicleChange();
    const staleVehicles = buildVehicleChanges(1000);
    const winners = staleVehicles.map((vehicle) => editChange(vehicle));
    await phone.sync([unrelatedVehicle]);
    await phone.sync(winners);

    const firstPage = await tablet.sync(staleVehicles);

    expect(firstPage).toMatchObject({ changes: winners, hasMore: true });
    expect((await tablet.sync()).changes[0]).toEqual(unrelatedVehicle);
  });

  it('delivers every concurrent push to a device that pulls meanwhile', async () => {
    const [phone, tablet] = await createDevices();
    const vehicles = buildVehicleChanges(40);
    const receivedChanges = [];
    let isPushing = true;

    const pushes = runConcurrently(40, (index) => phone.sync([vehicles[index]])).finally(() => {
      isPushing = false;
    });
    while (isPushing) receivedChanges.push(...(await tablet.sync()).changes);
    await pushes;
    receivedChanges.push(...(await tablet.sync()).changes);

    expect(receivedChanges).toHaveLength(40);
    expect(receivedChanges).toEqual(expect.arrayContaining(vehicles));
  });

  it('compresses the response', async () => {
    const [phone, tablet] = await createDevices();
    await phone.sync(buildVehicleChanges(20));

    const response = await tablet.post('/sync', { cursor: null, changes: [] });

    expect(response.headers.get('content-encoding')).toBe('gzip');
  });
});
