/** The digit zero of each numbering system that a keyboard or a locale format produces. */
const ZERO_CODE_POINTS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian and Urdu
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x17e0, // Khmer
  0xff10, // Fullwidth
];

export function toLatinDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zeroCodePoint = ZERO_CODE_POINTS.find(
      (zero) => codePoint >= zero && codePoint <= zero + 9,
    );
    return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
  });
}
