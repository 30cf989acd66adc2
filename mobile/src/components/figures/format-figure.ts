/** Returns a dash for a `figure` that the data does not support. */
export function formatFigure(
  figure: number | null,
  formatValue: (value: number) => string,
): string {
  return figure === null ? '—' : formatValue(figure);
}
