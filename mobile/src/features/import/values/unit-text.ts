import type { DistanceUnit } from '@tankwatt/contract';

import { normalizeSearchText } from '../../../domain/text/search-text';
import type { FileQuantityUnit } from '../parser/import-types';

export const FILE_QUANTITY_UNITS: FileQuantityUnit[] = ['L', 'galUS', 'galUK', 'kWh'];

const UNIT_WORDS = {
  kilometre: /^(kms?|kilomet(er|re|ro)s?|kilometerstand|км)$/,
  mile: /^(mi|miles?|meilen|millas|milhas|миль|мили)$/,
  litre: /^(l|lt|ltr|lit(er|re|ro)s?|litri|litry|л|литры?)$/,
  gallon: /^(gal|gall?on(s|e|en|es)?|гал)$/,
  kilowattHour: /^(kwh|квтч?)$/,
  /** Compressed gas is sold by mass or by cubic metre, which do not convert to litres. */
  unsupported: /^(kg|кг|m3|м3|gge)$/,
};

function splitWords(text: string): string[] {
  return text === '' ? [] : normalizeSearchText(text).split(/[\s()[\]/_.,·-]+/);
}

function includesWord(words: readonly string[], pattern: RegExp): boolean {
  return words.some((word) => pattern.test(word));
}

/** Returns the distance units that a header or a suffix names. */
export function findDistanceUnits(text = ''): DistanceUnit[] {
  const words = splitWords(text);
  const units: DistanceUnit[] = [];
  if (includesWord(words, UNIT_WORDS.kilometre)) units.push('km');
  if (includesWord(words, UNIT_WORDS.mile)) units.push('mi');
  return units;
}

/** Returns the units that a header or a suffix can mean. A bare `gal` can mean two. */
export function findQuantityUnits(text = ''): FileQuantityUnit[] {
  const words = splitWords(text);
  if (includesWord(words, UNIT_WORDS.gallon)) {
    if (words.includes('us')) return ['galUS'];
    return includesWord(words, /^(uk|imp|imperial)$/) ? ['galUK'] : ['galUS', 'galUK'];
  }
  if (includesWord(words, UNIT_WORDS.litre)) return ['L'];
  return includesWord(words, UNIT_WORDS.kilowattHour) ? ['kWh'] : [];
}

export function hasUnsupportedUnit(text: string): boolean {
  return includesWord(splitWords(text), UNIT_WORDS.unsupported);
}

export function hasUnit(text: string): boolean {
  const words = splitWords(text);
  return Object.values(UNIT_WORDS).some((pattern) => includesWord(words, pattern));
}
