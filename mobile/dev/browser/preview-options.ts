import type { DatabaseFaults } from '../database-faults';

/** What a Playwright test sets on `window.previewOptions` before the page loads. */
export interface PreviewOptions {
  /** A SQLite file in Base64, opened when the browser has no saved database. */
  initialDatabase?: string;
  /** An ISO timestamp at which the app's clock stands still. */
  now?: string;
  apiUrl?: string | null;
  showsAd?: boolean;
  /** Read before each statement, so a test can change it while the app runs. */
  faults?: DatabaseFaults;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
  }
}

export const TOKEN_STORAGE_KEY = 'sessionToken';
export const DIRECTION_STORAGE_KEY = 'layoutDirection';
