import { LANGUAGES } from './languages';

const NodePluralRules = Intl.PluralRules;

/** Evaluates the modules again, with Hermes's `Intl`: it has no `PluralRules`. */
async function importWithoutPluralRules() {
  jest.resetModules();
  Reflect.deleteProperty(Intl, 'PluralRules');
  return import('../../test/localization');
}

afterEach(() => {
  Object.assign(Intl, { PluralRules: NodePluralRules });
  jest.dontMock('./locales/en.json');
});

it.each([
  [1, '1 запись'],
  [3, '3 записи'],
  [11, '11 записей'],
  [21, '21 запись'],
])('selects the Russian plural form for %d on Hermes', async (count, expected) => {
  const { createTestLocalization } = await importWithoutPluralRules();

  const { t } = createTestLocalization({ language: 'ru' }, 'RU');

  expect(t('common.entryCount', { count })).toBe(expected);
});

it('polyfills the plural forms that the catalogs were checked against', async () => {
  const listCategories = (PluralRules: typeof Intl.PluralRules) =>
    LANGUAGES.map(({ code }) => [
      code,
      ...[...new PluralRules(code).resolvedOptions().pluralCategories].sort(),
    ]);

  await importWithoutPluralRules();

  expect(listCategories(Intl.PluralRules)).toEqual(listCategories(NodePluralRules));
});

it("writes a count in the digits of the device's region", async () => {
  const { createTestLocalization } = await importWithoutPluralRules();

  const { t } = createTestLocalization({ language: 'ar' }, 'EG');

  expect(t('common.entryCount', { count: 3 })).toContain('٣');
});

it('does not evaluate an inactive catalog', async () => {
  const evaluateEnglishCatalog = jest.fn(() => ({}));
  jest.doMock('./locales/en.json', evaluateEnglishCatalog);
  const { createTestLocalization } = await importWithoutPluralRules();

  createTestLocalization({ language: 'de' }, 'DE');

  expect(evaluateEnglishCatalog).not.toHaveBeenCalled();
});
