/** Folds case and accents, because SQLite's `LIKE` and `lower()` fold ASCII only. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
