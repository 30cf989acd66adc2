/** The form fields of each interval, and their presets in days and in the displayed unit. */
export const INTERVAL_FIELDS = {
  repeat: {
    days: { name: 'repeatDays', presets: [90, 180, 365, 730] },
    distance: { name: 'repeatDistance', presets: [5000, 10_000, 15_000, 30_000] },
  },
  notice: {
    days: { name: 'noticeDays', presets: [0, 3, 7, 14, 30] },
    distance: { name: 'noticeDistance', presets: [0, 250, 500, 1000] },
  },
} as const;

export type IntervalName = keyof typeof INTERVAL_FIELDS;
export type IntervalMeasure = keyof (typeof INTERVAL_FIELDS)[IntervalName];
