import { normalizeSearchText } from '../../../domain/text/search-text';
import { parseCode } from './number-text';

function createWordSet(words: string): Set<string> {
  return new Set(normalizeSearchText(words).split(/\s+/));
}

// A spreadsheet translates TRUE and FALSE into its own language when it saves a file.
const TRUE_WORDS = createWordSet(`true yes y x ✓ full ja oui si sim tak ano igen evet kyllä да
  так 是 はい 예 wahr vrai verdadero verdadeiro vero waar sant sand sann tosi prawda pravda igaz doğru
  истина істина voll plein lleno pieno`);
const FALSE_WORDS = createWordSet(`false no n partial nein nee nej nei non não nie ne nem hayır
  ei нет ні 否 いいえ 아니요 falsch faux falso onwaar falskt falsk usann epätosi fałsz nepravda hamis
  yanlış ложь хибність teil partiel parcial parziale`);

/** Returns null when `cell` is not a word or a digit for yes or no. */
export function parseFlagText(cell: string): boolean | null {
  const code = parseCode(cell);
  if (code === 0 || code === 1) return code === 1;
  const word = normalizeSearchText(cell);
  if (TRUE_WORDS.has(word)) return true;
  return FALSE_WORDS.has(word) ? false : null;
}
