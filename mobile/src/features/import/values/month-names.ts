import { normalizeSearchText } from '../../../domain/text/search-text';
import { LANGUAGES } from '../../../i18n/languages';

/** Null stands for a name of two months: `listopad` is October in Croatian, November in Polish. */
type MonthNumbers = Map<string, number | null>;

/** Many languages inflect the name beside a day. */
const NAME_STYLES: Intl.DateTimeFormatOptions[] = [
  { month: 'short' },
  { month: 'long' },
  { month: 'short', day: 'numeric' },
  { month: 'long', day: 'numeric' },
];

// Built on first use and English first, because constructing an Intl formatter is slow on Hermes.
let englishMonthNumbers: MonthNumbers | undefined;
let allMonthNumbers: MonthNumbers | undefined;

/** A weekday precedes the month, and the words that can follow it (`de`, `at`, `г.`) are shorter. */
function findLastWord(text: string): string | undefined {
  return normalizeSearchText(text)
    .match(/[\p{L}\p{M}]{3,}/gu)
    ?.at(-1);
}

function indexMonthNames(locales: readonly string[]): MonthNumbers {
  const formats = locales.flatMap((locale) =>
    NAME_STYLES.map((style) => new Intl.DateTimeFormat(`${locale}-u-ca-gregory`, style)),
  );
  const monthNumbers: MonthNumbers = new Map();
  for (const format of formats) {
    for (let monthNumber = 1; monthNumber <= 12; monthNumber += 1) {
      const name = findLastWord(format.format(new Date(2000, monthNumber - 1, 15)));
      if (name === undefined) continue;
      const isAmbiguous = monthNumbers.has(name) && monthNumbers.get(name) !== monthNumber;
      monthNumbers.set(name, isAmbiguous ? null : monthNumber);
    }
  }
  return monthNumbers;
}

/** Returns the month, from 1 to 12, that `dateText` names in one of the app's languages. */
export function findMonthNumber(dateText: string): number | null {
  const name = findLastWord(dateText);
  if (name === undefined) return null;

  englishMonthNumbers ??= indexMonthNames(['en-US', 'en-GB']);
  if (englishMonthNumbers.has(name)) return englishMonthNumbers.get(name) ?? null;

  allMonthNumbers ??= indexMonthNames(LANGUAGES.map(({ code }) => code));
  return allMonthNumbers.get(name) ?? null;
}
