import { buildVehicleChange } from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';
import { formatCursor, parseCursor } from './cursor';

/** Returns the cursor of a device that synced one more write than the server has. */
function advanceCursor(text) {
  const cursor = parseCursor(text);
  return formatCursor({ ...cursor, sequence: cursor.sequence + 1 });
}

describe.each(['postgres', 'memory'])('the sync epoch on %s', (storage) => {
  const { getServer, createDevices } = setUpServer({ storage });

  it('makes a device pull from the start, once, after it is replaced', async () => {
    const [phone] = await createDevices();
    const vehicle = buildVehicleChange();
    await phone.sync([vehicle]);

    await getServer().replaceSyncEpochs();

    expect(await phone.sync()).toMatchObject({ reset: 'epochChanged', changes: [vehicle] });
    expect(await phone.sync()).toMatchObject({ reset: null, changes: [] });
  });

  it('is replaced for every device when one cursor is ahead of the account', async () => {
    const [phone, tablet] = await createDevices();
    await phone.sync([buildVehicleChange()]);
    await tablet.sync();

    phone.cursor = advanceCursor(phone.cursor);

    expect((await phone.sync([buildVehicleChange()])).reset).toBe('epochChanged');
    expect((await tablet.sync()).reset).toBe('epochChanged');
  });

  it('is not replaced again by a cursor from the previous epoch', async () => {
    const [phone, tablet] = await createDevices();
    const { cursor } = await phone.sync();
    phone.cursor = advanceCursor(cursor);
    tablet.cursor = advanceCursor(cursor);
    await phone.sync();

    await tablet.sync();

    expect((await phone.sync()).reset).toBeNull();
  });

  it('does not keep a device on another epoch from pushing', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();
    await phone.sync();
    await getServer().replaceSyncEpochs();

    await phone.sync([vehicle]);

    expect((await tablet.sync()).changes).toEqual([vehicle]);
  });
});
