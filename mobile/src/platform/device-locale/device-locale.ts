export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  currencyCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean | null;
}
