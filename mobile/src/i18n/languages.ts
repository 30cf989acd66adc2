import type { LayoutDirection } from '../platform/system-ui/system-ui';

/** Selects the font and line height. `tall` scripts stack marks above and below the letters. */
export type ScriptCategory = 'latin' | 'nonLatin' | 'tall';

export interface Language {
  /** BCP 47 */
  code: string;
  nativeName: string;
  englishName: string;
  script: ScriptCategory;
  direction: LayoutDirection;
}

function defineLanguage(
  code: string,
  nativeName: string,
  englishName: string,
  script: ScriptCategory = 'latin',
  direction: LayoutDirection = 'ltr',
): Language {
  return { code, nativeName, englishName, script, direction };
}

const ENGLISH = defineLanguage('en', 'English', 'English');

export const LANGUAGES: readonly Language[] = [
  defineLanguage('ar', 'العربية', 'Arabic', 'tall', 'rtl'),
  defineLanguage('bn', 'বাংলা', 'Bengali', 'tall'),
  defineLanguage('bg', 'Български', 'Bulgarian', 'nonLatin'),
  defineLanguage('zh-Hans', '简体中文', 'Chinese, Simplified', 'nonLatin'),
  defineLanguage('zh-Hant', '繁體中文', 'Chinese, Traditional', 'nonLatin'),
  defineLanguage('hr', 'Hrvatski', 'Croatian'),
  defineLanguage('cs', 'Čeština', 'Czech'),
  defineLanguage('da', 'Dansk', 'Danish'),
  defineLanguage('nl', 'Nederlands', 'Dutch'),
  ENGLISH,
  defineLanguage('fil', 'Filipino', 'Filipino'),
  defineLanguage('fi', 'Suomi', 'Finnish'),
  defineLanguage('fr', 'Français', 'French'),
  defineLanguage('de', 'Deutsch', 'German'),
  defineLanguage('el', 'Ελληνικά', 'Greek', 'nonLatin'),
  defineLanguage('he', 'עברית', 'Hebrew', 'nonLatin', 'rtl'),
  defineLanguage('hi', 'हिन्दी', 'Hindi', 'tall'),
  defineLanguage('hu', 'Magyar', 'Hungarian'),
  defineLanguage('id', 'Bahasa Indonesia', 'Indonesian'),
  defineLanguage('it', 'Italiano', 'Italian'),
  defineLanguage('ja', '日本語', 'Japanese', 'nonLatin'),
  defineLanguage('ko', '한국어', 'Korean', 'nonLatin'),
  defineLanguage('ms', 'Bahasa Melayu', 'Malay'),
  defineLanguage('nb', 'Norsk bokmål', 'Norwegian'),
  defineLanguage('fa', 'فارسی', 'Persian', 'tall', 'rtl'),
  defineLanguage('pl', 'Polski', 'Polish'),
  defineLanguage('pt', 'Português', 'Portuguese'),
  defineLanguage('ro', 'Română', 'Romanian'),
  defineLanguage('ru', 'Русский', 'Russian', 'nonLatin'),
  defineLanguage('sk', 'Slovenčina', 'Slovak'),
  defineLanguage('es', 'Español', 'Spanish'),
  defineLanguage('sw', 'Kiswahili', 'Swahili'),
  defineLanguage('sv', 'Svenska', 'Swedish'),
  defineLanguage('ta', 'தமிழ்', 'Tamil', 'tall'),
  defineLanguage('te', 'తెలుగు', 'Telugu', 'tall'),
  defineLanguage('th', 'ไทย', 'Thai', 'tall'),
  defineLanguage('tr', 'Türkçe', 'Turkish'),
  defineLanguage('uk', 'Українська', 'Ukrainian', 'nonLatin'),
  defineLanguage('ur', 'اردو', 'Urdu', 'tall', 'rtl'),
  defineLanguage('vi', 'Tiếng Việt', 'Vietnamese'),
];

/** Codes that Android or older systems report for a supported language. */
const LANGUAGE_ALIASES: Record<string, string> = {
  in: 'id',
  iw: 'he',
  nn: 'nb',
  no: 'nb',
  tl: 'fil',
};
const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function findLanguage(code: string): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}

function toLanguageCode(languageTag: string): string {
  const [primarySubtag = '', ...subtags] = languageTag.split('-');
  if (primarySubtag !== 'zh') return LANGUAGE_ALIASES[primarySubtag] ?? primarySubtag;

  const isTraditional =
    !subtags.includes('Hans') &&
    subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns English for an unknown `code`, which a newer version can send through sync. */
export function getLanguage(code: string): Language {
  return findLanguage(code) ?? ENGLISH;
}

/** Returns the first supported language of `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const matches = languageTags.map((languageTag) => findLanguage(toLanguageCode(languageTag)));
  return matches.find((language) => language !== undefined) ?? ENGLISH;
}
