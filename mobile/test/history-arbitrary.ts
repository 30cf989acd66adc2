import { ENTRY_KINDS, VEHICLE_KINDS, type Entry, type Vehicle } from '@tankwatt/contract';
import fc from 'fast-check';

import { buildEntry, buildVehicle } from './builders';

interface VehicleHistory {
  vehicle: Vehicle;
  /** In the database's order, oldest first, with local dates in 2027. */
  entries: Entry[];
}

const HOUR_MS = 3_600_000;
const FIRST_INSTANT_MS = Date.UTC(2027, 0, 30);

const stepArbitrary = fc.record({
  id: fc.uuid(),
  hourCount: fc.constantFrom(0, 0, 5, 20, 100, 240),
  offsetHours: fc.constantFrom(0, -11, 13),
  fuelKm: fc.constantFrom(0, 0, 35.5, 400),
  electricKm: fc.constantFrom(0, 0, 12.25, 150),
  errorKm: fc.constantFrom(0, 0, 0, -700, 700),
  readings: fc.constantFrom('main', 'electric', 'electric', 'both'),
  reevKind: fc.constantFrom(...ENTRY_KINDS),
  quantity: fc.option(fc.integer({ min: 1, max: 60 }), { freq: 15 }),
  totalCost: fc.nat(9000).map((cents) => cents / 100),
  full: fc.constantFrom(true, true, false),
  missedPrevious: fc.nat(14).map((value) => value === 7),
});

/**
 * Generates histories with equal instants, top-ups, blank readings and changing UTC offsets.
 * With `hasConflicts`, readings also decrease.
 */
export function createHistoryArbitrary({
  hasConflicts,
}: {
  hasConflicts: boolean;
}): fc.Arbitrary<VehicleHistory> {
  const stepsArbitrary = fc.uniqueArray(stepArbitrary, {
    selector: (step) => step.id,
    maxLength: 32,
    size: 'max',
  });
  return fc
    .tuple(fc.constantFrom(...VEHICLE_KINDS, 'reev'), fc.boolean(), stepsArbitrary)
    .map(([kind, hasStartEvOdometer, steps]) => {
      const isReev = kind === 'reev';
      const vehicle = buildVehicle({
        kind,
        startEvOdometer: isReev && hasStartEvOdometer ? 4000 : null,
      });
      let instantMs = FIRST_INSTANT_MS;
      let odometer = vehicle.startOdometer;
      let evOdometer = 4000;

      const entries = steps.map(
        ({
          hourCount,
          offsetHours,
          fuelKm,
          electricKm,
          errorKm,
          readings,
          reevKind,
          ...fields
        }) => {
          // Without conflicts, entries of one instant have the same readings, so any order is valid.
          const hasMoved = hasConflicts || hourCount > 0;
          instantMs += hourCount * HOUR_MS;
          odometer += hasMoved ? fuelKm + electricKm : 0;
          evOdometer += hasMoved ? electricKm : 0;
          const readingErrorKm = hasConflicts ? errorKm : 0;
          return buildEntry({
            ...fields,
            kind: ({ gas: 'fuel', electric: 'charge', reev: reevKind } as const)[kind],
            dateTime: formatDateTime(instantMs, offsetHours),
            odometer: isReev && readings === 'electric' ? null : odometer + readingErrorKm,
            evOdometer: isReev && readings !== 'main' ? evOdometer + readingErrorKm : null,
          });
        },
      );
      return { vehicle, entries: entries.sort(compareEntries) };
    });
}

function formatDateTime(instantMs: number, offsetHours: number): string {
  const localTime = new Date(instantMs + offsetHours * HOUR_MS).toISOString().slice(0, 19);
  return `${localTime}${offsetHours < 0 ? '-' : '+'}${String(Math.abs(offsetHours)).padStart(2, '0')}:00`;
}

function compareEntries(first: Entry, second: Entry): number {
  return (
    Date.parse(first.dateTime) - Date.parse(second.dateTime) ||
    (first.odometer ?? first.evOdometer ?? 0) - (second.odometer ?? second.evOdometer ?? 0) ||
    (first.id < second.id ? -1 : 1)
  );
}
