import fc from 'fast-check';

import { calculateAxisScale } from './axis-scale';

describe('calculateAxisScale', () => {
  it.each([
    [
      [0, 188],
      [0, 100, 200],
    ],
    [
      [6.2, 7.3],
      [6, 7, 8],
    ],
    [[10], [9, 10, 11]],
    [
      [0, 4_800_000],
      [0, 2_000_000, 4_000_000, 6_000_000],
    ],
    [
      [0, 0],
      [0, 1],
    ],
  ])('gives the values %j the ticks %j', (values, expected) => {
    expect(calculateAxisScale(values).ticks).toEqual(expected);
  });

  it('encloses any values without a negative tick', () => {
    const property = fc.property(fc.array(fc.nat(), { minLength: 1 }), (values) => {
      const { minimum, maximum } = calculateAxisScale(values);

      expect(minimum).toBeGreaterThanOrEqual(0);
      expect(values.filter((value) => !(value >= minimum && value <= maximum))).toEqual([]);
    });
    fc.assert(property, { seed: 2027, numRuns: 1000 });
  });
});
