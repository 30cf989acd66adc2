import {
  compareDistances,
  toDisplayConsumption,
  toDisplayUnitPrice,
  toStoredDistance,
  toStoredQuantity,
} from './units';

it('stores a mile as 1.609344 km', () => {
  expect(toStoredDistance(1, 'mi')).toBe(1.609344);
});

it('stores a US gallon as 3.785411784 L', () => {
  expect(toStoredQuantity(1, 'galUS')).toBe(3.785411784);
});

it('converts a unit price with the volume unit', () => {
  expect(toDisplayUnitPrice(1, 'galUS')).toBe(3.785411784);
});

it.each([
  [100, 100.0009, 0],
  [100, 100.002, -1],
  [100.002, 100, 1],
])('compares %d km with %d km as %d', (firstKm, secondKm, expected) => {
  expect(compareDistances(firstKm, secondKm)).toBe(expected);
});

it.each([
  [8, 'kmPerL', 12.5],
  [8, 'mpgUS', 29.4],
  [8, 'mpgUK', 35.31],
  [16, 'kmPerKwh', 6.25],
  [16, 'miPerKwh', 3.88],
] as const)('converts %d per 100 km to %s as %d', (quantityPer100Km, unit, expected) => {
  expect(toDisplayConsumption(quantityPer100Km, unit)).toBeCloseTo(expected, 2);
});
