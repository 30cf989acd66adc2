import fc from 'fast-check';

import { addFormulaGuard, removeFormulaGuard } from './formula-guard';

describe('formula guard', () => {
  it.each([
    ['=1+1', "'=1+1"],
    ['+49 30 1234', "'+49 30 1234"],
    ['-5% voucher', "'-5% voucher"],
    ['@home', "'@home"],
    [' =1+1', "' =1+1"],
    ['\t=1+1', "'\t=1+1"],
    ['＝1+1', "'＝1+1"],
    ["'=1+1", "''=1+1"],
    ["'s-Hertogenbosch", "'s-Hertogenbosch"],
    ['A1 = north', 'A1 = north'],
  ])('writes %j as %j', (text, expected) => {
    expect(addFormulaGuard(text)).toBe(expected);
  });

  it('is reversed exactly by removeFormulaGuard', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."'=+-@ \t\na1") }), (text) => {
        expect(removeFormulaGuard(addFormulaGuard(text))).toBe(text);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});
