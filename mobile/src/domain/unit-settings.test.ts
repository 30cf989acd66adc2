import { completeUnitChanges } from './unit-settings';

const METRIC_UNITS = { distanceUnit: 'km', volumeUnit: 'L', consumptionUnit: 'lPer100Km' } as const;

it('changes a customary consumption unit together with the distance unit', () => {
  expect(completeUnitChanges(METRIC_UNITS, { distanceUnit: 'mi' })).toEqual({
    distanceUnit: 'mi',
    consumptionUnit: 'mpgUK',
  });
});

it('keeps a consumption unit that the user chose', () => {
  const current = { ...METRIC_UNITS, consumptionUnit: 'kmPerL' } as const;

  expect(completeUnitChanges(current, { distanceUnit: 'mi' })).toEqual({ distanceUnit: 'mi' });
});
