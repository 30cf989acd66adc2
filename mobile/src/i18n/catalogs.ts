import type englishCatalog from './locales/en.json';

export type Catalog = typeof englishCatalog;

// Each file is required on first use, so that launch evaluates only the active language.
const CATALOG_LOADERS: Record<string, () => Catalog> = {
  ar: () => require('./locales/ar.json'),
  bg: () => require('./locales/bg.json'),
  bn: () => require('./locales/bn.json'),
  cs: () => require('./locales/cs.json'),
  da: () => require('./locales/da.json'),
  de: () => require('./locales/de.json'),
  el: () => require('./locales/el.json'),
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fa: () => require('./locales/fa.json'),
  fi: () => require('./locales/fi.json'),
  fil: () => require('./locales/fil.json'),
  fr: () => require('./locales/fr.json'),
  he: () => require('./locales/he.json'),
  hi: () => require('./locales/hi.json'),
  hr: () => require('./locales/hr.json'),
  hu: () => require('./locales/hu.json'),
  id: () => require('./locales/id.json'),
  it: () => require('./locales/it.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  ms: () => require('./locales/ms.json'),
  nb: () => require('./locales/nb.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  pt: () => require('./locales/pt.json'),
  ro: () => require('./locales/ro.json'),
  ru: () => require('./locales/ru.json'),
  sk: () => require('./locales/sk.json'),
  sv: () => require('./locales/sv.json'),
  sw: () => require('./locales/sw.json'),
  ta: () => require('./locales/ta.json'),
  te: () => require('./locales/te.json'),
  th: () => require('./locales/th.json'),
  tr: () => require('./locales/tr.json'),
  uk: () => require('./locales/uk.json'),
  ur: () => require('./locales/ur.json'),
  vi: () => require('./locales/vi.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
};

export function loadCatalog(languageCode: string): Catalog {
  const loader = CATALOG_LOADERS[languageCode];
  if (loader === undefined) throw new Error(`No catalog exists for languageCode ${languageCode}`);
  return loader();
}
