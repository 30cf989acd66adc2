import { loadCatalog } from '../../mobile/src/i18n/catalogs';
import { getLanguage } from '../../mobile/src/i18n/languages';
import { test } from '../support/screenshot-test';

/** Long words, Cyrillic, stacked marks, no spaces, and right to left. */
const SAMPLE_LOCALES = [
  { language: 'de', region: 'DE', currency: 'EUR' },
  { language: 'ru', region: 'RU', currency: 'RUB' },
  { language: 'th', region: 'TH', currency: 'THB' },
  { language: 'ja', region: 'JP', currency: 'JPY' },
  { language: 'hi', region: 'IN', currency: 'INR' },
  { language: 'ta', region: 'IN', currency: 'INR' },
  { language: 'ar', region: 'EG', currency: 'EGP' },
  { language: 'he', region: 'IL', currency: 'ILS' },
];

for (const { language, region, currency } of SAMPLE_LOCALES) {
  const { common, maintenance, settings } = loadCatalog(language);
  const scenario = {
    settings: { language, currency },
    layoutDirection: getLanguage(language).direction,
  };
  const directory = `languages/${language}`;

  test.describe(`language ${language}`, () => {
    test.use({ locale: `${language}-${region}` });

    test('onboarding', async ({ openApp, capture, page }) => {
      await openApp({ ...scenario, isOnboarded: false });
      await capture(`${directory}/welcome`);
      await page.getByRole('button', { name: common.continue, exact: true }).click();
      await capture(`${directory}/first-vehicle`);
    });

    test('main screens', async ({ openApp, capture, page }) => {
      const openTab = (name: string) => page.getByRole('tab', { name, exact: true }).click();
      const pressButton = (name: string) => page.getByRole('button', { name }).first().click();

      await openApp({ ...scenario, hasDemoData: true });
      await capture(`${directory}/dashboard`, { isFullLength: true });
      await pressButton(common.addEntry);
      await capture(`${directory}/entry`, { isFullLength: true });
      await pressButton(common.close);
      await openTab(common.tabs.history);
      await capture(`${directory}/history`);
      await openTab(common.tabs.statistics);
      await capture(`${directory}/statistics`);
      await openTab(common.tabs.more);
      await capture(`${directory}/more`);

      for (const [name, label] of Object.entries({
        vehicles: common.vehicles,
        export: common.exportReport,
        settings: settings.title,
      })) {
        await pressButton(label);
        await capture(`${directory}/${name}`);
        await pressButton(common.back);
      }

      await pressButton(maintenance.title);
      await capture(`${directory}/maintenance`, { isFullLength: true });
      await pressButton(maintenance.newReminder);
      await capture(`${directory}/reminder`, { isFullLength: true });
    });
  });
}
