import { buildCharge, buildEntry, buildVehicle } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { getMonthlyPeriod } from '../../domain/figures/monthly-period';
import { getVehicleFigures } from './statistics-repository';

const LATE_MARCH = '2027-03-20T08:00:00Z';
const CHARGE = buildCharge({ odometer: null, evOdometer: 4600, totalCost: 20 });
const FILL_UP = buildEntry({ dateTime: LATE_MARCH, odometer: 11_000, totalCost: 40 });

async function getMarchFigures(entries, overrides = {}) {
  const vehicle = buildVehicle({ kind: 'reev', startEvOdometer: 4000, ...overrides });
  const { database } = await createTestDataContext({ vehicles: [vehicle], entries });
  return getVehicleFigures(database, vehicle, getMonthlyPeriod('2027-03', 1));
}

describe('the energy split', () => {
  it('assigns the rest of the distance to fuel', async () => {
    const { total } = await getMarchFigures([CHARGE, FILL_UP]);

    expect(total.energySplit).toEqual({
      charge: { cost: 20, distanceKm: 600, costPer100Km: expect.closeTo(3.33) },
      fuel: { cost: 40, distanceKm: 400, costPer100Km: 10 },
    });
  });

  it('has only electric figures when no distance remains', async () => {
    const { total } = await getMarchFigures([CHARGE]);

    expect(total.energySplit).toMatchObject({
      charge: { distanceKm: 600 },
      fuel: { distanceKm: null },
    });
  });

  it('has only spending without electric readings', async () => {
    const { total } = await getMarchFigures([buildCharge({ totalCost: 20 }), FILL_UP]);

    expect(total.energySplit).toEqual({
      charge: { cost: 20, distanceKm: null, costPer100Km: null },
      fuel: { cost: 40, distanceKm: null, costPer100Km: null },
    });
  });

  it('takes no distance from the first electric reading of a vehicle without a start reading', async () => {
    const { total } = await getMarchFigures([CHARGE, FILL_UP], { startEvOdometer: null });

    expect(total.energySplit.charge.distanceKm).toBeNull();
  });

  it('has no fuel cost per distance in a period without a fill-up', async () => {
    const { total } = await getMarchFigures([buildCharge({ odometer: 11_000, evOdometer: 4600 })]);

    expect(total.energySplit.fuel).toEqual({ cost: 0, distanceKm: 400, costPer100Km: null });
  });

  it('is null for a gas vehicle', async () => {
    const { total } = await getMarchFigures([FILL_UP], { kind: 'gas', startEvOdometer: null });

    expect(total.energySplit).toBeNull();
  });
});

describe('the break-even price', () => {
  const entries = [
    buildEntry({ odometer: 10_000, evOdometer: 4000, quantity: 30, totalCost: 60 }),
    buildCharge({ odometer: 10_000, evOdometer: 4000, quantity: 20, totalCost: 0 }),
    buildEntry({
      dateTime: LATE_MARCH,
      odometer: 10_700,
      evOdometer: 4200,
      quantity: 30,
      totalCost: 60,
    }),
    buildCharge({
      dateTime: LATE_MARCH,
      odometer: 10_700,
      evOdometer: 4200,
      quantity: 40,
      totalCost: 15,
    }),
  ];

  it('is 0.60 per kWh at 6 L/100 km, 2.00 per litre and 20 kWh/100 km', async () => {
    expect((await getMarchFigures(entries)).breakEven.pricePerKwh).toBeCloseTo(0.6, 9);
  });

  it('is compared with the average price paid, free charges included', async () => {
    expect((await getMarchFigures(entries)).breakEven.paidPricePerKwh).toBe(0.25);
  });

  it('is null when consumption is only known overall', async () => {
    const entriesWithoutElectricReadings = entries.map((entry) => ({ ...entry, evOdometer: null }));

    expect((await getMarchFigures(entriesWithoutElectricReadings)).breakEven).toBeNull();
  });
});
