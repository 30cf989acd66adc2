import { formatNumberInput, type NumberInputFormat } from '../../domain/text/number-input';
import { useFormatter } from '../../i18n/localization-provider';

type NumberInputFormatter = (value: number | null, format: NumberInputFormat) => string;

/** Returns a function that gives the text of a number field for a value in display units. */
export function useNumberInputFormatter(): NumberInputFormatter {
  const { locale } = useFormatter();
  return (value, format) => formatNumberInput(value, format, locale);
}
