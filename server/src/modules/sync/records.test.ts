import {
  buildEntryChange,
  buildFuelTypeChange,
  buildSettingChange,
  buildVehicleChange,
  editChange,
} from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';

describe.each(['postgres', 'memory'])('synced records on %s', (storage) => {
  const { createDevices } = setUpServer({ storage });

  it('keeps records of two types that have the same id', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();
    const fuelType = buildFuelTypeChange({ id: vehicle.record.id });

    await phone.sync([vehicle]);
    await phone.sync([fuelType]);

    expect((await tablet.sync()).changes).toEqual([vehicle, fuelType]);
  });

  it('stores an entry before its vehicle', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();
    const entry = buildEntryChange({ vehicleId: vehicle.record.id });

    await phone.sync([entry]);
    await phone.sync([vehicle]);

    expect((await tablet.sync()).changes).toEqual([entry, vehicle]);
  });

  it('stores the newest of several versions in one page', async () => {
    const [phone, tablet] = await createDevices();
    const older = buildVehicleChange();
    const newer = editChange(older, { name: 'Renamed' });

    await phone.sync([older, newer, older]);

    expect((await tablet.sync()).changes).toEqual([newer]);
  });

  it.each([
    ['NUL', 'a\u0000b'],
    ['a lone surrogate', 'a\ud83db'],
    ['emoji and Thai', '⛽ ปั๊ม 🚗'],
    ['SQL and array syntax', `'); drop table records; -- {"a\\",NULL}`],
  ])('returns a note with %s unchanged', async (_description, note) => {
    const [phone, tablet] = await createDevices();

    await phone.sync([buildEntryChange({ note })]);

    expect((await tablet.sync()).changes).toMatchObject([{ record: { note } }]);
  });

  it('accepts a full page of the largest entries', async () => {
    const [phone] = await createDevices();
    const longNumber = 0.0000012345678901234567;
    const entries = Array.from({ length: 1000 }, () =>
      buildEntryChange({
        note: '\u0001'.repeat(200),
        odometer: longNumber,
        evOdometer: longNumber,
        quantity: 0.0012345678901234567,
        unitPrice: longNumber,
        totalCost: longNumber,
      }),
    );

    expect((await phone.sync(entries)).rejections).toEqual([]);
  });

  it('rejects an invalid record and stores the rest of the page', async () => {
    const [phone, tablet] = await createDevices();
    const invalidEntry = buildEntryChange({ quantity: 501 });
    const validEntry = buildEntryChange();

    const response = await phone.sync([invalidEntry, validEntry]);

    expect(response.rejections).toEqual([
      {
        type: 'entry',
        id: invalidEntry.record.id,
        code: 'invalidRecord',
        message: 'record.quantity: quantity must be at most 500 L or 300 kWh',
      },
    ]);
    expect((await tablet.sync()).changes).toEqual([validEntry]);
  });

  it.each([
    ['an id that is not a UUID', buildVehicleChange({ id: 'a\u0000' }), 'invalidRecord'],
    ['a name of 41 characters', buildVehicleChange({ name: 'x'.repeat(41) }), 'invalidRecord'],
    ['30 February', buildVehicleChange({ updatedAt: '2027-02-30T10:00:00.000Z' }), 'invalidRecord'],
    ['an invalid setting value', buildSettingChange({ value: 'euro' }), 'invalidRecord'],
    ['an unknown type', { type: 'constructor', record: { id: '1' } }, 'unknownRecordType'],
  ])('rejects %s', async (_description, change, expectedCode) => {
    const [phone] = await createDevices();

    const response = await phone.sync([change]);

    expect(response.rejections).toMatchObject([{ id: change.record.id, code: expectedCode }]);
  });

  it('does not store unknown fields', async () => {
    const [phone, tablet] = await createDevices();
    const vehicle = buildVehicleChange();

    await phone.sync([{ type: 'vehicle', record: { ...vehicle.record, dirty: true } }]);

    const response = await tablet.post('/sync', { cursor: null, changes: [] });
    expect(response.body.changes).toEqual([vehicle]);
  });
});
