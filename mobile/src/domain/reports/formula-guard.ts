/** Matches text that a spreadsheet could evaluate, with or without guards before it. */
const FORMULA_PATTERN = /^[' ]*[=+\-@＝＋－＠\t\r\n]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function addFormulaGuard(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The exact inverse of `addFormulaGuard`. */
export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
