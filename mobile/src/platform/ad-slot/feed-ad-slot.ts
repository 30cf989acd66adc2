import axios from 'axios';
import { z } from 'zod';

import type { AdSlot } from './ad-slot';

const FEED_TIMEOUT_MS = 3000;

const httpsUrlSchema = z.url({ protocol: /^https$/ });
const adSchema = z.object({
  sponsor: z.string().min(1).max(40),
  text: z.string().min(1).max(90),
  imageUrl: httpsUrlSchema.optional(),
  linkUrl: httpsUrlSchema,
});

/** Reads one ad from the JSON file at `feedUrl`. The request has no parameters and no cookies. */
export function createFeedAdSlot(feedUrl: string | undefined): AdSlot {
  return {
    loadAd: async () => {
      if (!feedUrl) return null;
      try {
        const response = await axios.get<unknown>(feedUrl, {
          timeout: FEED_TIMEOUT_MS,
          withCredentials: false,
        });
        return adSchema.parse(response.data);
      } catch {
        return null;
      }
    },
  };
}
