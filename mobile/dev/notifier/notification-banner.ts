import type { LocalNotification } from '../../src/platform/notifier/notifier';

const DISPLAY_DURATION_MS = 6000;
const BANNER_STYLE = `
  position: fixed; top: 8px; inset-inline: 8px; z-index: 1000; width: calc(100% - 16px);
  max-width: 400px; margin-inline: auto; display: grid; gap: 2px; padding: 12px 16px; border: 0;
  border-radius: 20px; background: #2c2c2e; color: #fff; box-shadow: 0 8px 24px #0005;
  font: 15px/20px system-ui, sans-serif; text-align: start; cursor: pointer;`;

/** Imitates a system notification. It is outside the React tree, as the real one is. */
export function showNotificationBanner(notification: LocalNotification, onTap: () => void): void {
  const title = document.createElement('strong');
  title.textContent = notification.title;

  const banner = document.createElement('button');
  banner.className = 'preview-notification';
  banner.style.cssText = BANNER_STYLE;
  banner.append(title, notification.body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });

  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}
