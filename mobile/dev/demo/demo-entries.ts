import { ENTRY_KINDS, type Entry, type EntryKind } from '@tankwatt/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { BUILT_IN_FUEL_TYPE_IDS } from '../../src/domain/built-in-fuel-types';
import { toIsoDate, toRecordedDateTime } from '../../src/domain/dates';
import { calculateTotalCost, roundHalfUp } from '../../src/domain/money';
import { SEED_SYNC_FIELDS } from '../seed-settings';
import {
  FAST_CHARGER,
  getDemoId,
  HOME_CHARGING,
  HOME_PRICE_PER_KWH,
  type DemoProfile,
} from './demo-vehicles';

type Purchase = Pick<Entry, 'fuelTypeId' | 'full' | 'note'> & { unitPrice: number };

const FUEL_NOTES = ['Trip to the coast', 'Client visit', 'Motorway services', 'Airport run'];
const EARLIEST_HOUR: Record<EntryKind, number> = { fuel: 7, charge: 18 };
/** The share by which consumption rises in January and falls in July. */
const SEASONAL_VARIATION: Record<EntryKind, number> = { fuel: 0.05, charge: 0.12 };

/** Returns a number in [0, 1) from one byte of a name-based UUID, which is a hash. */
function getHashFraction(id: string, byteIndex: 0 | 1 | 2 | 3): number {
  return parseInt(id.slice(byteIndex * 2, byteIndex * 2 + 2), 16) / 256;
}

function chooseFuelPurchase(day: Date, fraction: number): Purchase {
  const pricePerLitre = 1.72 + 0.07 * Math.sin(day.getMonth()) + 0.06 * fraction;
  return {
    fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.petrol95,
    unitPrice: Number(`${pricePerLitre.toFixed(2)}9`),
    full: fraction < 0.92,
    note: FUEL_NOTES[Math.floor(fraction * 14)] ?? '',
  };
}

function chooseChargePurchase(fraction: number): Purchase {
  if (fraction < 0.07) {
    return { fuelTypeId: BUILT_IN_FUEL_TYPE_IDS.ev, unitPrice: 0, full: false, note: 'At work' };
  }
  if (fraction < 0.2) {
    return { fuelTypeId: FAST_CHARGER.id, unitPrice: 0.59, full: false, note: '' };
  }
  return { fuelTypeId: HOME_CHARGING.id, unitPrice: HOME_PRICE_PER_KWH, full: true, note: '' };
}

/** Drives the vehicle day by day, and logs an entry whenever its tank or battery runs low. */
export function simulateEntries(profile: DemoProfile, startDate: Date, now: Date): Entry[] {
  const { id: vehicleId, startOdometer, startEvOdometer } = profile.vehicle;
  const drivenKm = { fuel: 0, charge: 0 };
  const usedQuantity = { fuel: 0, charge: 0 };
  const entries: Entry[] = [];

  for (const day of eachDayOfInterval({ start: startDate, end: now })) {
    for (const kind of ENTRY_KINDS) {
      const usage = profile[kind];
      if (usage === undefined) continue;

      const id = getDemoId(`${vehicleId}/${kind}/${toIsoDate(day)}`);
      const distanceKm = usage.kmPerDay * (0.3 + 1.4 * getHashFraction(id, 0));
      const seasonFactor = 1 + SEASONAL_VARIATION[kind] * Math.cos((day.getMonth() * Math.PI) / 6);
      const trafficFactor = 0.9 + 0.2 * getHashFraction(id, 1);
      drivenKm[kind] += distanceKm;
      usedQuantity[kind] +=
        (distanceKm / 100) * usage.quantityPer100Km * seasonFactor * trafficFactor;

      const time = addMinutes(day, 60 * (EARLIEST_HOUR[kind] + 2 * getHashFraction(id, 2)));
      if (usedQuantity[kind] < usage.refillQuantity || time > now) continue;

      const fraction = getHashFraction(id, 3);
      const purchase =
        kind === 'fuel' ? chooseFuelPurchase(day, fraction) : chooseChargePurchase(fraction);
      const quantity = roundHalfUp(usedQuantity[kind] * (purchase.full ? 1 : 0.7), 1);
      usedQuantity[kind] -= quantity;
      entries.push({
        id,
        vehicleId,
        kind,
        dateTime: toRecordedDateTime(time),
        odometer: Math.round(startOdometer + drivenKm.fuel + drivenKm.charge),
        evOdometer: startEvOdometer === null ? null : Math.round(startEvOdometer + drivenKm.charge),
        quantity,
        totalCost: calculateTotalCost(quantity, purchase.unitPrice, 'EUR'),
        missedPrevious: false,
        ...purchase,
        ...SEED_SYNC_FIELDS,
      });
    }
  }
  return entries;
}
