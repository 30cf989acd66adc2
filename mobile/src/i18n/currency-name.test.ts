import { CURRENCY_CODES } from '../domain/currency-codes';
import { getCurrencyName } from './currency-name';
import { LANGUAGES } from './languages';

it('names a currency in the given language', () => {
  expect(getCurrencyName('CHF', 'de')).toBe('Schweizer Franken');
});

it('has an English name for every currency', () => {
  expect(CURRENCY_CODES.filter((code) => getCurrencyName(code, 'en') === code)).toEqual([]);
});

it('has names for every language', () => {
  expect(LANGUAGES.filter(({ code }) => getCurrencyName('USD', code) === 'USD')).toEqual([]);
});
