import { calculateTotalCost, roundMoney, sumAmounts } from './money';

it.each([
  [40, 1.25, 'EUR', 50],
  [25, 1.509, 'EUR', 37.73],
  [33.33, 171, 'JPY', 5699],
  [41.3, 0.105, 'KWD', 4.337],
  [60.28, 2.179, 'EUR', 131.35],
])('calculates %d × %d %s as %d', (quantity, unitPrice, currency, expected) => {
  expect(calculateTotalCost(quantity, unitPrice, currency)).toBe(expected);
});

it('rounds a half up where binary floating point rounds it down', () => {
  expect(roundMoney(1.005, 'USD')).toBe(1.01);
});

it('sums amounts without floating point error', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});
