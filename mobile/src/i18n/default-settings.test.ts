import { getDefaultSettings } from './default-settings';

const DEVICE_LOCALE = {
  languageTags: ['de-DE'],
  regionCode: 'DE',
  currencyCode: 'EUR',
  measurementSystem: null,
  firstWeekday: 1,
  uses24HourClock: true,
};

it.each([
  ['metric', 'km', 'L', 'lPer100Km'],
  ['us', 'mi', 'galUS', 'mpgUS'],
  ['uk', 'mi', 'L', 'mpgUK'],
  [null, 'km', 'L', 'lPer100Km'],
] as const)(
  'maps the measurement system %s to %s, %s and %s',
  (measurementSystem, distanceUnit, volumeUnit, consumptionUnit) => {
    const settings = getDefaultSettings({ ...DEVICE_LOCALE, measurementSystem });

    expect(settings).toMatchObject({ distanceUnit, volumeUnit, consumptionUnit });
  },
);

it.each([
  ['THB', 'THB'],
  ['XXX', 'USD'],
  [null, 'USD'],
])('maps the device currency %s to %s', (currencyCode, expected) => {
  expect(getDefaultSettings({ ...DEVICE_LOCALE, currencyCode }).currency).toBe(expected);
});
