/** In order of preference. The comma is last because it also occurs inside numbers. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/** Sums the delimiters that each line has in common with the line before it. */
function scoreDelimiter(lines: readonly string[], delimiter: string): number {
  const counts = lines.map((line) => line.split(delimiter).length - 1);
  return counts.reduce((score, count, index) => score + Math.min(count, counts[index - 1] ?? 0), 0);
}

/**
 * Replaces papaparse's guess, which needs rows of equal width and so fails on titles and sections.
 * The result ends in a space when every delimiter is followed by one.
 */
export function detectDelimiter(text: string): string {
  const unquotedSample = text.slice(0, SAMPLE_LENGTH).replace(/"[^"]*"/g, '_');
  const lines = unquotedSample.split('\n').filter((line) => line.trim() !== '');
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(lines, delimiter));
  const delimiter = DELIMITERS[scores.indexOf(Math.max(1, ...scores))] ?? ',';

  const isPadded = !new RegExp(`[${delimiter}][^ ]`).test(unquotedSample);
  return isPadded ? `${delimiter} ` : delimiter;
}
