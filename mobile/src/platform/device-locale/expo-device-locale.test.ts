import { getCalendars } from 'expo-localization';

import { getExpoDeviceLocale } from './expo-device-locale';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP', measurementSystem: 'uk' },
    { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR', measurementSystem: 'metric' },
  ],
  getCalendars: jest.fn(() => [{ firstWeekday: 2, uses24hourClock: true }]),
}));

it('lists every language and takes the region from the first', () => {
  expect(getExpoDeviceLocale()).toEqual({
    languageTags: ['en-GB', 'de-DE'],
    regionCode: 'GB',
    currencyCode: 'GBP',
    measurementSystem: 'uk',
    firstWeekday: 1,
    uses24HourClock: true,
  });
});

it.each([
  [1, 0],
  [7, 6],
  [null, 1],
])("converts Expo's first weekday %s to %s", (firstWeekday, expected) => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ firstWeekday }]);

  expect(getExpoDeviceLocale().firstWeekday).toBe(expected);
});
