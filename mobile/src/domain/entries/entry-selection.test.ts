import { buildEntry, buildFuelType, buildVehicle, VEHICLE_ID } from '../../../test/builders';
import { createNewEntryInput, type EntryInputContext } from './entry-input';
import {
  getFocusedChain,
  listChains,
  listFuelTypeOptions,
  selectFuelType,
  selectKind,
} from './entry-selection';

const DELETED = buildFuelType({ name: 'E85', deleted: true });
const DIESEL = buildFuelType({ name: 'Diesel' });
const PETROL = buildFuelType({ name: '95' });
const HOME = buildFuelType({ name: 'Home', energy: 'electric' });
const INPUT = createNewEntryInput(VEHICLE_ID, new Date(0));

function createContext(vehicleOverrides = {}): EntryInputContext {
  const vehicle = buildVehicle({ defaultFuelTypeId: PETROL.id, ...vehicleOverrides });
  return {
    savedEntry: null,
    defaultVehicle: vehicle,
    vehicles: [vehicle],
    fuelTypes: [DELETED, DIESEL, HOME, PETROL],
    settings: { currency: 'EUR', distanceUnit: 'km', volumeUnit: 'L' },
    initialDistanceUnit: 'km',
  };
}

describe('selectKind', () => {
  it('ignores a kind that the vehicle cannot use', () => {
    expect(selectKind({ ...INPUT, kind: 'charge' }, createContext())).toBe('fuel');
  });

  it('starts a REEV at the kind of its default fuel type', () => {
    const context = createContext({ kind: 'reev', defaultFuelTypeId: HOME.id });

    expect(selectKind(INPUT, context)).toBe('charge');
  });
});

describe('listChains', () => {
  it('puts the electric odometer first for the charge of a REEV', () => {
    const chains = listChains(buildVehicle({ kind: 'reev' }), 'charge');

    expect(chains).toEqual(['evOdometer', 'odometer']);
  });
});

describe('listFuelTypeOptions', () => {
  it("lists the undeleted types of the kind's energy, the vehicle's default first", () => {
    const context = createContext();

    expect(listFuelTypeOptions(context.defaultVehicle, 'fuel', context)).toEqual([PETROL, DIESEL]);
  });

  it('keeps the deleted type of the edited entry', () => {
    const context = { ...createContext(), savedEntry: buildEntry({ fuelTypeId: DELETED.id }) };

    expect(listFuelTypeOptions(context.defaultVehicle, 'fuel', context)).toContain(DELETED);
  });

  it('keeps the type of the edited entry after its energy changed', () => {
    const context = { ...createContext(), savedEntry: buildEntry({ fuelTypeId: HOME.id }) };

    expect(listFuelTypeOptions(context.defaultVehicle, 'fuel', context)).toContain(HOME);
  });
});

describe('selectFuelType', () => {
  it('falls back to the last used type when the default was deleted', () => {
    expect(selectFuelType(INPUT, createContext({ defaultFuelTypeId: DELETED.id }))).toBe(DIESEL);
  });

  it('replaces a chosen type that does not match the kind', () => {
    const input = { ...INPUT, kind: 'charge', fuelTypeId: DIESEL.id } as const;

    expect(selectFuelType(input, createContext({ kind: 'reev' }))).toBe(HOME);
  });
});

describe('getFocusedChain', () => {
  it.each([
    ['charge', 4000, 'evOdometer'],
    ['charge', null, 'odometer'],
    ['fuel', 4000, 'odometer'],
  ] as const)(
    'for kind %s and startEvOdometer %s returns %s',
    (kind, startEvOdometer, expected) => {
      const vehicle = buildVehicle({ kind: 'reev', startEvOdometer });

      expect(getFocusedChain(vehicle, kind)).toBe(expected);
    },
  );
});
