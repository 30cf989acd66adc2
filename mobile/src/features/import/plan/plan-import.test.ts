import { buildEntry, buildVehicle, VEHICLE_ID } from '../../../../test/builders';
import { buildFuelioFile, buildTableFile } from '../../../../test/import/files';
import { importText, listRecords } from '../../../../test/import/import-text';
import { createTestDataContext, type SeedRecords } from '../../../../test/test-database';
import { findConflictingEntryIds } from '../../../data/entries/odometer-order-repository';
import { BUILT_IN_FUEL_TYPE_IDS } from '../../../domain/built-in-fuel-types';

const FILL_UP_FILE = buildTableFile('2026-01-05,8000,40,70');
const CHARGE_FILE = 'Date,Km,kWh,Total,Car\n2026-01-05,8000,18,5,Corolla';
const TWO_VEHICLE_FILE = 'Date,Km,Total,Car\n2026-01-05,8000,70,Van\n2026-01-06,500,20,Bike';

async function importInto(seed: SeedRecords, file: string, options = {}) {
  const context = await createTestDataContext(seed);
  const plan = importText(context, file, options);
  return {
    ...plan,
    context,
    vehicles: listRecords(context, 'vehicle'),
    entries: plan.changes.newRecords.entry,
  };
}

describe('the target', () => {
  it('is a new vehicle that starts at the earliest reading, with the latest fuel type', async () => {
    const { vehicles } = await importInto({}, buildFuelioFile());

    expect(vehicles).toMatchObject([
      {
        name: 'Corolla',
        kind: 'gas',
        startOdometer: 8000,
        defaultFuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95,
      },
    ]);
  });

  it('is one new vehicle for each vehicle of the file', async () => {
    const { vehicles } = await importInto({}, TWO_VEHICLE_FILE);

    expect(vehicles.map((vehicle) => vehicle.name).sort()).toEqual(['Bike', 'Van']);
  });

  it('is the stored vehicle of the same name in any letter case', async () => {
    const { targetIds } = await importInto(
      { vehicles: [buildVehicle({ name: 'COROLLA' })] },
      buildFuelioFile(),
    );

    expect(targetIds).toEqual([VEHICLE_ID]);
  });

  it.each([
    ['gas', VEHICLE_ID],
    ['electric', null],
  ] as const)('of unnamed fill-ups, when the only vehicle is %s, is %s', async (kind, expected) => {
    const { targetIds } = await importInto({ vehicles: [buildVehicle({ kind })] }, FILL_UP_FILE);

    expect(targetIds).toEqual([expected]);
  });

  it('is a new vehicle on request', async () => {
    const { vehicles } = await importInto({ vehicles: [buildVehicle()] }, buildFuelioFile(), {
      targetIds: { 0: null },
    });

    expect(vehicles).toHaveLength(2);
  });
});

describe('the vehicle kind', () => {
  it('is electric for charges', async () => {
    expect((await importInto({}, CHARGE_FILE)).vehicles[0].kind).toBe('electric');
  });

  it('is REEV for a file with both energy kinds', async () => {
    const file = 'Date,Km,Litres,kWh,Total\n2026-01-05,8000,40,,70\n2026-01-06,8050,,18,5';

    expect((await importInto({}, file)).vehicles[0].kind).toBe('reev');
  });

  it('becomes REEV when a gas vehicle receives charges', async () => {
    expect((await importInto({ vehicles: [buildVehicle()] }, CHARGE_FILE)).vehicles[0].kind).toBe(
      'reev',
    );
  });
});

describe('the start odometer', () => {
  it.each([
    ['is lowered for a vehicle with entries', 10_000, [buildEntry()], 8000],
    ['is not raised for a vehicle with entries', 5000, [buildEntry()], 5000],
    ['is set for a vehicle without entries', 0, [], 8000],
  ])('%s', async (_, startOdometer, entries, expected) => {
    const { vehicles } = await importInto(
      { vehicles: [buildVehicle({ startOdometer })], entries },
      FILL_UP_FILE,
    );

    expect(vehicles[0].startOdometer).toBe(expected);
  });

  it('ignores a service long before the first fill-up', async () => {
    const { vehicles } = await importInto(
      {},
      buildFuelioFile({ costs: ['Wash,2024-01-01,20,,5,0,0'] }),
    );

    expect(vehicles[0].startOdometer).toBe(8000);
  });
});

describe('a fuel type', () => {
  it('is matched by name', async () => {
    const { entries } = await importInto({}, 'Date,Total,Fuel\n2026-01-05,70,DIESEL');

    expect(entries[0].fuelTypeId).toBe(BUILT_IN_FUEL_TYPE_IDS.diesel);
  });

  it('is created once for an unknown name', async () => {
    const { changes } = await importInto(
      {},
      'Date,Total,Fuel\n2026-01-05,70,HVO\n2026-01-06,60,hvo',
    );

    expect(changes.newRecords.fuelType).toMatchObject([{ name: 'HVO', energy: 'liquid' }]);
  });

  it('is the default of the target when the file names none', async () => {
    const { entries } = await importInto({ vehicles: [buildVehicle()] }, FILL_UP_FILE);

    expect(entries[0].fuelTypeId).toBe(BUILT_IN_FUEL_TYPE_IDS.petrol95);
  });
});

describe('an odometer conflict', () => {
  it('is announced for the rows that History then marks', async () => {
    const file = buildTableFile(
      '2026-01-05,8000,40,70',
      '2026-02-05,8600,40,70',
      '2026-02-05,8500,9,16',
      '2026-03-05,8550,40,70',
    );

    const { context, entries, rowErrors } = await importInto({}, file);

    expect(rowErrors).toMatchObject([
      { rowNumber: 3, action: 'marked' },
      { rowNumber: 5, action: 'marked' },
    ]);
    expect(
      findConflictingEntryIds(
        context.database,
        entries.map((entry) => entry.id),
      ),
    ).toEqual(new Set([entries[1].id, entries[3].id]));
  });

  it('is found against a stored entry outside the period of the file', async () => {
    const { rowErrors } = await importInto(
      { vehicles: [buildVehicle()], entries: [buildEntry({ odometer: 7000 })] },
      FILL_UP_FILE,
    );

    expect(rowErrors).toMatchObject([{ rowNumber: 2, reason: 'odometerOutOfOrder' }]);
  });

  it('is found between two vehicles of the file that share a target', async () => {
    const { rowErrors } = await importInto({ vehicles: [buildVehicle()] }, TWO_VEHICLE_FILE, {
      targetIds: { 0: VEHICLE_ID, 1: VEHICLE_ID },
    });

    expect(rowErrors.map((error) => error.rowNumber)).toEqual([2, 3]);
  });
});

it('summarizes the counts, the period and the totals', async () => {
  expect((await importInto({}, buildFuelioFile())).summary).toEqual({
    period: { startDate: '2026-01-05', endDate: '2026-02-03' },
    subject: 'fillUps',
    count: 2,
    serviceRecordCount: 1,
    entryCost: 139.3,
    serviceCost: 120,
    distanceKm: 600,
    quantities: { fuel: 78.5, charge: 0 },
    currencies: [],
  });
});
