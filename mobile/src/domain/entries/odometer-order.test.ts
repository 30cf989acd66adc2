import { findOdometerConflict } from './odometer-order';

const BOUNDS = { startKm: 10_000, previousKm: 10_400, nextKm: 10_800 };

describe('findOdometerConflict', () => {
  it.each([
    [10_300, 'belowPrevious'],
    [9000, 'belowPrevious'],
    [10_801, 'aboveNext'],
  ])('reports %d as %s', (readingKm, expected) => {
    expect(findOdometerConflict(readingKm, BOUNDS)).toBe(expected);
  });

  it.each([10_400, 10_600, 10_800])('accepts %d', (readingKm) => {
    expect(findOdometerConflict(readingKm, BOUNDS)).toBeNull();
  });

  it('accepts a reading within 1 m of the previous one', () => {
    expect(findOdometerConflict(10_399.9995, BOUNDS)).toBeNull();
  });

  it('reports a first reading below the start odometer', () => {
    expect(findOdometerConflict(9000, { ...BOUNDS, previousKm: null })).toBe('belowStart');
  });

  it('accepts a blank reading', () => {
    expect(findOdometerConflict(null, BOUNDS)).toBeNull();
  });
});
