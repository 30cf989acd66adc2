import { loadCatalog } from './catalogs';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenCatalog(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

function loadTexts(languageCode: string) {
  return new Map(flattenCatalog(loadCatalog(languageCode)));
}

function getPlaceholderSignature(text = '') {
  return [...new Set(text.match(/{{.*?}}|<\/?\w+>/g))].sort().join();
}

const englishTexts = loadTexts('en');

it('offers 40 languages', () => {
  expect(LANGUAGES).toHaveLength(40);
});

describe.each(LANGUAGES)('the $englishName catalog', ({ code }) => {
  const texts = loadTexts(code);

  it("has every key, with exactly its language's plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders and tags of the English text', () => {
    const mismatches = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return getPlaceholderSignature(text) !== getPlaceholderSignature(englishText);
    });

    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
