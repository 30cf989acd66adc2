import { MISSING_VALUE } from '../../i18n/formatter/unit-formatter';

export function formatFigure(
  figure: number | null,
  formatValue: (value: number) => string,
): string {
  return figure === null ? MISSING_VALUE : formatValue(figure);
}
