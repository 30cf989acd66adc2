import { buildEntry, buildVehicle, SECOND_VEHICLE_ID } from '../../../../test/builders';
import { buildFuelioFile, buildTableFile } from '../../../../test/import/files';
import { importText, listRecords } from '../../../../test/import/import-text';
import { createTestDataContext } from '../../../../test/test-database';

const ROW = '2026-01-05,8000,40,70';

describe('a second import of a file', () => {
  it.each([
    ['with a vehicle name', buildFuelioFile()],
    ['without a vehicle name', buildTableFile(ROW)],
    ['with a repeated row', buildTableFile(ROW, ROW)],
    ['of untitled services', 'Date,Odometer,Description,Notes,Cost\n2026-01-05,8000,,,240'],
  ])('%s adds nothing', async (_, file) => {
    const vehicles = [
      buildVehicle({ name: 'Van' }),
      buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Bus' }),
    ];
    const context = await createTestDataContext({ vehicles });
    importText(context, file);

    const { changes } = importText(context, file);

    expect(changes).toEqual({
      newRecords: { vehicle: [], fuelType: [], entry: [], serviceRecord: [] },
      vehicleUpdates: [],
    });
  });

  it('adds nothing after the first went to a vehicle of another name', async () => {
    const vehicles = [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Bus' })];
    const context = await createTestDataContext({ vehicles });
    importText(context, buildFuelioFile(), { targetIds: { 0: SECOND_VEHICLE_ID } });

    expect(importText(context, buildFuelioFile()).summary.count).toBe(0);
  });

  it('adds the rows that are new and lists the others', async () => {
    const context = await createTestDataContext();
    importText(context, buildTableFile(ROW));

    const plan = importText(context, buildTableFile(ROW, '2026-02-03,8600,38,69'));

    expect(plan.changes.newRecords.entry).toMatchObject([{ odometer: 8600 }]);
    expect(plan.rowErrors).toMatchObject([{ rowNumber: 2, reason: 'alreadyStored' }]);
  });
});

it('matches an entry typed by hand with another time and a rounded reading', async () => {
  const entries = [
    buildEntry({ dateTime: '2026-01-05T17:45:00+01:00', odometer: 8000.6, totalCost: 70 }),
  ];
  const context = await createTestDataContext({ vehicles: [buildVehicle()], entries });

  expect(importText(context, buildTableFile(ROW)).summary.count).toBe(0);
});

describe('a row that repeats another in the file', () => {
  it('is skipped by default', async () => {
    const plan = importText(await createTestDataContext(), buildTableFile(ROW, ROW));

    expect(plan).toMatchObject({
      summary: { count: 1 },
      repeatCount: 1,
      rowErrors: [{ rowNumber: 3, reason: 'repeatedRow' }],
    });
  });

  it('is imported on request', async () => {
    const plan = importText(await createTestDataContext(), buildTableFile(ROW, ROW), {
      skipsRepeats: false,
    });

    expect(plan).toMatchObject({ summary: { count: 2 }, repeatCount: 1, rowErrors: [] });
  });

  it('is imported when it has no odometer', async () => {
    const file = buildTableFile('2026-01-05,,10,20', '2026-01-05,,10,20');

    expect(importText(await createTestDataContext(), file).summary.count).toBe(2);
  });

  it('is imported when it is a cost, such as a second toll', async () => {
    const context = await createTestDataContext();
    const toll = 'Toll,2026-01-20,0,,4.5,0,0';

    importText(context, buildFuelioFile({ costs: [toll, toll] }));

    expect(listRecords(context, 'serviceRecord')).toHaveLength(2);
  });
});
