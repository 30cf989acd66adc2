import { getLanguage } from './languages';

// Each file is required on first use, so that launch evaluates none of them.
const CURRENCY_NAME_LOADERS: Record<string, () => Record<string, string>> = {
  ar: () => require('./currency-names/ar.json'),
  bg: () => require('./currency-names/bg.json'),
  bn: () => require('./currency-names/bn.json'),
  cs: () => require('./currency-names/cs.json'),
  da: () => require('./currency-names/da.json'),
  de: () => require('./currency-names/de.json'),
  el: () => require('./currency-names/el.json'),
  en: () => require('./currency-names/en.json'),
  es: () => require('./currency-names/es.json'),
  fa: () => require('./currency-names/fa.json'),
  fi: () => require('./currency-names/fi.json'),
  fil: () => require('./currency-names/fil.json'),
  fr: () => require('./currency-names/fr.json'),
  he: () => require('./currency-names/he.json'),
  hi: () => require('./currency-names/hi.json'),
  hr: () => require('./currency-names/hr.json'),
  hu: () => require('./currency-names/hu.json'),
  id: () => require('./currency-names/id.json'),
  it: () => require('./currency-names/it.json'),
  ja: () => require('./currency-names/ja.json'),
  ko: () => require('./currency-names/ko.json'),
  ms: () => require('./currency-names/ms.json'),
  nb: () => require('./currency-names/nb.json'),
  nl: () => require('./currency-names/nl.json'),
  pl: () => require('./currency-names/pl.json'),
  pt: () => require('./currency-names/pt.json'),
  ro: () => require('./currency-names/ro.json'),
  ru: () => require('./currency-names/ru.json'),
  sk: () => require('./currency-names/sk.json'),
  sv: () => require('./currency-names/sv.json'),
  sw: () => require('./currency-names/sw.json'),
  ta: () => require('./currency-names/ta.json'),
  te: () => require('./currency-names/te.json'),
  th: () => require('./currency-names/th.json'),
  tr: () => require('./currency-names/tr.json'),
  uk: () => require('./currency-names/uk.json'),
  ur: () => require('./currency-names/ur.json'),
  vi: () => require('./currency-names/vi.json'),
  'zh-Hans': () => require('./currency-names/zh-Hans.json'),
  'zh-Hant': () => require('./currency-names/zh-Hant.json'),
};

/** Returns `currency` itself when it is not a current ISO 4217 code. */
export function getCurrencyName(currency: string, languageCode: string): string {
  return CURRENCY_NAME_LOADERS[getLanguage(languageCode).code]?.()[currency] ?? currency;
}
