import { rateConsumption } from './consumption-rating';

describe('rateConsumption', () => {
  it.each([
    [[6.2, 6.6, 7.1, 7.3, 6.7, 6.3], { type: 'best', monthCount: 5 }],
    [[null, 9, null, 8.5, 7], { type: 'best', monthCount: 4 }],
    [[10, 6], { type: 'lower', ratio: 0.25 }],
    [[6, 10], { type: 'higher', ratio: 0.25 }],
    [[7.9, 8.1], null],
    [[8, null], null],
  ])('rates the last of %j, with an average of 8, as %j', (monthlyQuantitiesPer100Km, expected) => {
    const trend = {
      kind: 'fuel',
      isOverall: false,
      quantityPer100Km: 8,
      monthlyQuantitiesPer100Km,
    };

    expect(rateConsumption(trend, monthlyQuantitiesPer100Km.length - 1)).toEqual(expected);
  });
});
