import { DISTANCE_UNITS, VOLUME_UNITS, type Entry } from '@tankwatt/contract';
import fc from 'fast-check';

import { BUILT_IN_FUEL_TYPE_IDS } from '../../src/domain/built-in-fuel-types';
import { LANGUAGES } from '../../src/i18n/languages';
import { buildEntry, buildVehicle } from '../builders';
import { exportCsv } from '../fixtures/export-csv';
import { createTestDataContext } from '../test-database';
import { importText, listRecords } from './import-text';
import { parseText } from './parse-text';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 60 };
const PROPERTY_TIMEOUT_MS = 60_000;
const vehicles = [buildVehicle({ name: '=Van, "big"', kind: 'reev' })];

function generateDecimal(maximum: number, scale: number) {
  return fc.integer({ min: 1, max: maximum * scale }).map((value) => value / scale);
}

const dateTimeArbitrary = fc
  .tuple(
    fc.date({ min: new Date('2005-01-01'), max: new Date('2027-01-01'), noInvalidDate: true }),
    fc.constantFrom('Z', '-07:00', '+05:45', '+13:00'),
  )
  .map(([date, utcOffset]) => date.toISOString().slice(0, 19) + utcOffset);

const amountsArbitrary = fc.oneof(
  fc.record({
    quantity: generateDecimal(299, 1000),
    unitPrice: generateDecimal(2000, 10_000),
    totalCost: generateDecimal(100_000, 1000),
  }),
  generateDecimal(299, 1000).map((quantity) => ({ quantity, unitPrice: 0, totalCost: 0 })),
  generateDecimal(500, 100).map((totalCost) => ({ quantity: null, unitPrice: null, totalCost })),
);

const entryArbitrary = fc
  .tuple(
    fc.constantFrom<Partial<Entry>>(
      { kind: 'fuel', fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95 },
      { kind: 'fuel', fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.dieselB7 },
      { kind: 'charge', fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.ev },
    ),
    amountsArbitrary,
    fc.record({
      dateTime: dateTimeArbitrary,
      odometer: fc.option(generateDecimal(900_000, 10)),
      evOdometer: fc.option(generateDecimal(900_000, 10)),
      full: fc.boolean(),
      missedPrevious: fc.boolean(),
      note: fc.string({ unit: fc.constantFrom(...'a1 ,;"\'\\=+-@#\n\té油⛽🚗'), maxLength: 20 }),
    }),
  )
  .map(([energy, amounts, fields]) => buildEntry({ ...energy, ...amounts, ...fields }));

const entriesArbitrary = fc.uniqueArray(entryArbitrary, {
  minLength: 1,
  selector: (entry) => entry.dateTime,
});
const settingsArbitrary = fc.record({
  currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
  distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
  volumeUnit: fc.constantFrom(...VOLUME_UNITS),
});

/** The report rounds converted values to six decimals. */
function matchApproximately(value: number | null) {
  return value === null ? null : expect.closeTo(value, 5);
}

describe('a CSV report', () => {
  it(
    'reproduces its entries on an empty device',
    async () => {
      const property = fc.asyncProperty(
        entriesArbitrary,
        settingsArbitrary,
        async (entries, settings) => {
          const context = await createTestDataContext();

          importText(context, await exportCsv({ vehicles, entries }, settings));

          const storedEntries = listRecords(context, 'entry');
          expect(storedEntries).toHaveLength(entries.length);
          for (const entry of entries) {
            expect(storedEntries.find((stored) => stored.dateTime === entry.dateTime)).toEqual({
              ...entry,
              id: expect.any(String),
              vehicleId: expect.any(String),
              updatedAt: expect.any(String),
              odometer: matchApproximately(entry.odometer),
              evOdometer: matchApproximately(entry.evOdometer),
              quantity: matchApproximately(entry.quantity),
              unitPrice: matchApproximately(entry.unitPrice),
            });
          }
        },
      );
      await fc.assert(property, PROPERTY_OPTIONS);
    },
    PROPERTY_TIMEOUT_MS,
  );

  it(
    'adds nothing to the device that exported it',
    async () => {
      const property = fc.asyncProperty(
        entriesArbitrary,
        settingsArbitrary,
        async (entries, settings) => {
          const context = await createTestDataContext({ vehicles, entries });

          const plan = importText(context, await exportCsv({ vehicles, entries }, settings));

          expect(Object.values(plan.changes.newRecords).flat()).toEqual([]);
        },
      );
      await fc.assert(property, PROPERTY_OPTIONS);
    },
    PROPERTY_TIMEOUT_MS,
  );

  it('keeps a vehicle name that looks like a formula', async () => {
    const csv = await exportCsv({ vehicles, entries: [buildEntry()] });

    expect(parseText(csv).vehicles[0].name).toBe('=Van, "big"');
  });

  it.each(LANGUAGES)('imports with its units when exported in $englishName', async ({ code }) => {
    const settings = { language: code, distanceUnit: 'mi', volumeUnit: 'galUS' } as const;
    const csv = await exportCsv({ vehicles, entries: [buildEntry()] }, settings);

    expect(parseText(csv)).toMatchObject({
      format: 'tankwatt',
      ambiguities: [],
      entries: [
        {
          odometer: matchApproximately(10_400),
          quantity: matchApproximately(40),
          totalCost: 50,
          full: true,
        },
      ],
    });
  });

  it('is recognized with fullwidth parentheses in its header', async () => {
    const csv = await exportCsv({ vehicles, entries: [buildEntry()] });

    expect(parseText(csv.replace('(km)', '（km）')).format).toBe('tankwatt');
  });
});
