import { z } from 'zod';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'galUS'] as const;
export const CONSUMPTION_UNITS = ['lPer100Km', 'kmPerL', 'mpgUS', 'mpgUK'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['green', 'teal', 'blue', 'purple', 'pink', 'orange', 'lime'] as const;

export const settingsSchema = z.object({
  currency: z.string().regex(/^[A-Z]{3}$/),
  distanceUnit: z.enum(DISTANCE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  consumptionUnit: z.enum(CONSUMPTION_UNITS),
  theme: z.enum(THEME_PREFERENCES),
  accent: z.enum(ACCENTS),
  language: z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,3}$/),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingKey = keyof Settings;
export type DistanceUnit = Settings['distanceUnit'];
export type VolumeUnit = Settings['volumeUnit'];
export type ConsumptionUnit = Settings['consumptionUnit'];
export type ThemePreference = Settings['theme'];
export type Accent = Settings['accent'];
