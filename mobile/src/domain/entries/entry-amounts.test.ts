import { calculateTotalDifference, resolveAmounts } from './entry-amounts';

const EMPTY = { quantity: null, unitPrice: null, totalCost: null };
const DEFAULT_PRICE = { ...EMPTY, unitPrice: 2 };
const SAVED = { quantity: 40, unitPrice: 1.25, totalCost: 50 };
const DISCOUNTED = { quantity: 40, unitPrice: 1.799, totalCost: 69.96 };

describe('resolveAmounts on a new entry', () => {
  it.each([
    ['totalCost', { quantity: 40, unitPrice: 1.25 }],
    ['unitPrice', { quantity: 40, totalCost: 50 }],
    ['quantity', { unitPrice: 1.25, totalCost: 50 }],
  ])('derives %s from the other two', (derivedField, typedAmounts) => {
    expect(resolveAmounts(EMPTY, typedAmounts, 'EUR')).toEqual({ amounts: SAVED, derivedField });
  });

  it('replaces a default price when quantity and total are typed', () => {
    const { amounts } = resolveAmounts(DEFAULT_PRICE, { quantity: 40, totalCost: 50 }, 'EUR');

    expect(amounts.unitPrice).toBe(1.25);
  });

  it.each([[{ quantity: 40 }], [{ totalCost: 80 }]])(
    'completes %j from the default price',
    (typedAmounts) => {
      const { amounts } = resolveAmounts(DEFAULT_PRICE, typedAmounts, 'EUR');

      expect(amounts).toEqual({ quantity: 40, unitPrice: 2, totalCost: 80 });
    },
  );

  it('derives nothing from a total without a price', () => {
    expect(resolveAmounts(EMPTY, { totalCost: 50 }, 'EUR')).toEqual({
      amounts: { quantity: null, unitPrice: null, totalCost: 50 },
      derivedField: null,
    });
  });

  it('does not apply a default price that was cleared', () => {
    const { amounts } = resolveAmounts(DEFAULT_PRICE, { unitPrice: null, totalCost: 50 }, 'EUR');

    expect(amounts).toEqual({ quantity: null, unitPrice: null, totalCost: 50 });
  });

  it('keeps all three typed amounts', () => {
    expect(resolveAmounts(EMPTY, DISCOUNTED, 'EUR')).toEqual({
      amounts: DISCOUNTED,
      derivedField: null,
    });
  });

  it('does not divide by a typed 0', () => {
    const { amounts } = resolveAmounts(EMPTY, { quantity: 0, totalCost: 50 }, 'EUR');

    expect(amounts.unitPrice).toBeNull();
  });

  it.each([
    [25, 1.509, 'EUR', 37.73],
    [60.28, 2.179, 'EUR', 131.35],
    [33.33, 171, 'JPY', 5699],
    [41.3, 0.105, 'KWD', 4.337],
  ])('rounds %d × %d %s half up to %d', (quantity, unitPrice, currency, expected) => {
    expect(resolveAmounts(EMPTY, { quantity, unitPrice }, currency).amounts.totalCost).toBe(
      expected,
    );
  });

  it('rounds a derived price to 4 decimals', () => {
    const { amounts } = resolveAmounts(EMPTY, { quantity: 30, totalCost: 50 }, 'EUR');

    expect(amounts.unitPrice).toBe(1.6667);
  });
});

describe('resolveAmounts on a saved entry', () => {
  it.each([
    [{ quantity: 20 }, { quantity: 20, unitPrice: 1.25, totalCost: 25 }],
    [{ unitPrice: 1.5 }, { quantity: 40, unitPrice: 1.5, totalCost: 60 }],
    [{ totalCost: 60 }, { quantity: 40, unitPrice: 1.5, totalCost: 60 }],
  ])('turns the edit %j into %j', (typedAmounts, expected) => {
    expect(resolveAmounts(SAVED, typedAmounts, 'EUR').amounts).toEqual(expected);
  });

  it('keeps the quantity when price and total change', () => {
    const { amounts } = resolveAmounts(SAVED, { unitPrice: 1.799, totalCost: 69.96 }, 'EUR');

    expect(amounts).toEqual(DISCOUNTED);
  });

  it('keeps a discounted total when the same quantity is typed again', () => {
    expect(resolveAmounts(DISCOUNTED, { quantity: 40 }, 'EUR').amounts).toEqual(DISCOUNTED);
  });

  it('derives the price when a quantity is added to a total', () => {
    const { amounts } = resolveAmounts({ ...EMPTY, totalCost: 50 }, { quantity: 40 }, 'EUR');

    expect(amounts).toEqual(SAVED);
  });
});

describe('calculateTotalDifference', () => {
  it('returns a discount as a negative amount', () => {
    expect(calculateTotalDifference(DISCOUNTED, 'EUR')).toBe(-2);
  });

  it('ignores the rounding of a derived quantity', () => {
    const amounts = { quantity: 19.305, unitPrice: 12_950, totalCost: 250_003 };

    expect(calculateTotalDifference(amounts, 'IDR')).toBe(0);
  });

  it('returns 0 for a total without a quantity', () => {
    expect(calculateTotalDifference({ ...EMPTY, totalCost: 50 }, 'EUR')).toBe(0);
  });
});
