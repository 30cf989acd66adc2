import { buildCharge, buildEntry } from '../../../test/builders';
import { toDisplayConsumption, toStoredDistance } from '../units';
import { calculateAverageConsumption, findConsumptionIntervals } from './consumption';

const buildFull = (odometer, quantity = 40, overrides = {}) =>
  buildEntry({ odometer, quantity, ...overrides });
const buildPartial = (odometer, quantity, overrides = {}) =>
  buildFull(odometer, quantity, { full: false, ...overrides });
const calculateAverage = (entries, vehicleKind = 'gas') =>
  calculateAverageConsumption(findConsumptionIntervals(entries, vehicleKind));

describe('full-to-full consumption', () => {
  it('averages total quantity over total distance', () => {
    expect(
      calculateAverage([buildFull(1000), buildFull(1500, 40), buildFull(1510, 2)]),
    ).toBeCloseTo(8.24);
  });

  it('adds partial fill-ups to the interval that contains them', () => {
    const entries = [
      buildFull(0),
      buildPartial(400, 19.67),
      buildPartial(700, 12.71),
      buildFull(1371, 53.8),
    ];

    expect(calculateAverage(entries)).toBeCloseTo(6.29);
  });

  it('leaves out the interval with a missed fill-up', () => {
    const entries = [
      buildFull(1000),
      buildFull(1500, 40),
      buildFull(2500, 40, { missedPrevious: true }),
      buildFull(3000, 40),
    ];

    expect(calculateAverage(entries)).toBe(8);
  });

  it('counts a partial charge at the odometer of the full charge', () => {
    const entries = [
      buildCharge({ odometer: 1000 }),
      buildCharge({ odometer: 1200, quantity: 30, full: false }),
      buildCharge({ odometer: 1200, quantity: 10 }),
    ];

    expect(calculateAverage(entries, 'electric')).toBe(20);
  });

  it('gives 35.6 UK mpg for 421 mi on 53.8 L', () => {
    const average = calculateAverage([buildFull(0), buildFull(toStoredDistance(421, 'mi'), 53.8)]);

    expect(toDisplayConsumption(average, 'mpgUK')).toBeCloseTo(35.6, 1);
  });

  it('adds a top-up to the interval that ends at its odometer', () => {
    const entries = [
      buildFull(1000),
      buildFull(1500, 40),
      buildFull(1500.0005, 5),
      buildFull(2000, 30),
    ];

    expect(findConsumptionIntervals(entries, 'gas')).toMatchObject([
      { endEntry: entries[1], quantity: 45 },
      { endEntry: entries[3], quantity: 30 },
    ]);
  });

  it.each([
    ['one full entry', [buildPartial(500, 10), buildFull(1000)]],
    ['no full entry', [buildPartial(1000, 20), buildPartial(1500, 20)]],
    ['a top-up of the first full entry', [buildFull(1000), buildFull(1000, 2)]],
    ['a null quantity', [buildFull(1000), buildPartial(1200, null), buildFull(1500)]],
    ['a top-up with a null quantity', [buildFull(1000), buildFull(1500), buildFull(1500, null)]],
    [
      'a missed entry before a partial one',
      [buildFull(1000), buildPartial(1200, 9, { missedPrevious: true }), buildFull(1500)],
    ],
    ['a decreasing odometer', [buildFull(1500), buildFull(1000)]],
  ])('has no average with %s', (_, entries) => {
    expect(calculateAverage(entries)).toBeNull();
  });

  it('starts an interval at a full entry without a quantity', () => {
    expect(calculateAverage([buildFull(1000, null), buildFull(1500, 40)])).toBe(8);
  });
});

describe('consumption of a REEV', () => {
  const findIntervals = (kind, ...readings) =>
    findConsumptionIntervals(
      readings.map(([odometer, evOdometer]) =>
        buildEntry({ kind, odometer, evOdometer, quantity: 30 }),
      ),
      'reev',
    );

  it.each([
    ['kWh over the electric distance', 'charge', [null, 4000], [null, 4200], 15],
    ['litres over the distance on fuel', 'fuel', [10_000, 4000], [11_000, 4600], 7.5],
  ])('measures %s', (_, kind, start, end, expected) => {
    expect(findIntervals(kind, start, end)).toMatchObject([
      { quantityPer100Km: expected, isOverall: false },
    ]);
  });

  it.each([
    ['a charge lacks the electric reading', 'charge', [10_000, null], [11_000, 4600]],
    ['a fill-up lacks the electric reading', 'fuel', [10_000, 4000], [11_000, null]],
    ['no distance on fuel remains', 'fuel', [10_000, 4000], [11_000, 5000]],
    ['the electric odometer decreases', 'fuel', [10_000, 4000], [11_000, 3000]],
  ])('uses the total distance when %s', (_, kind, start, end) => {
    expect(findIntervals(kind, start, end)).toMatchObject([
      { quantityPer100Km: 3, isOverall: true },
    ]);
  });

  it('has no interval between charges that share no odometer', () => {
    expect(findIntervals('charge', [10_000, null], [null, 4600])).toEqual([]);
  });

  it('keeps litres and kWh in separate intervals', () => {
    const entries = [
      buildFull(1000),
      buildCharge({ odometer: 1200, quantity: 25 }),
      buildFull(2000, 40),
    ];

    expect(findConsumptionIntervals(entries, 'reev')).toMatchObject([
      { quantity: 40, distanceKm: 1000 },
    ]);
  });
});
