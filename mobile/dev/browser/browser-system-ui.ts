import type { SystemUi } from '../../src/platform/system-ui/system-ui';
import { waitUntilDatabaseSaved } from './browser-database';
import { DIRECTION_STORAGE_KEY } from './preview-options';

export const browserSystemUi: SystemUi = {
  announce: () => {},
  getMessageTimeoutMs: async (defaultTimeoutMs) => defaultTimeoutMs,
  // A page has no splash screen. Playwright waits for this attribute.
  hideSplashScreen: () => document.body.setAttribute('data-ready', ''),
  interceptBackButton: (listener) => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Escape') listener();
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  },
  openSettings: async () => window.alert('On a phone this opens the system settings.'),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  playHaptic: () => {},
  setColorScheme: (preference) => {
    document.body.style.colorScheme = preference === 'system' ? 'light dark' : preference;
  },
  setRootBackgroundColor: (color) => {
    document.body.style.backgroundColor = color;
  },
  getLayoutDirection: () => (localStorage.getItem(DIRECTION_STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr'),
  reloadWithLayoutDirection: async (direction) => {
    await waitUntilDatabaseSaved();
    localStorage.setItem(DIRECTION_STORAGE_KEY, direction);
    location.reload();
  },
};
