import type { Ad, AdSlot } from '../src/platform/ad-slot/ad-slot';

export const SAMPLE_AD: Ad = {
  sponsor: 'Northway Tyres',
  text: 'Free tyre check this month',
  linkUrl: 'https://example.com/tyres',
};

export function createFakeAdSlot(ad: Ad | null): AdSlot {
  return { loadAd: async () => ad };
}
