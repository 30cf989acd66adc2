import { createTestLocalization } from '../../../test/localization';

const { formatter } = createTestLocalization();
const { formatter: usFormatter } = createTestLocalization(
  { currency: 'USD', distanceUnit: 'mi', volumeUnit: 'galUS', consumptionUnit: 'mpgUS' },
  'US',
);

describe('numbers and money', () => {
  it.each([
    ['en', 'GB', 'EUR', 1888.785, '€1,888.79'],
    ['de', 'DE', 'EUR', 1888.785, '1.888,79\u00a0€'],
    ['en', 'US', 'JPY', 5699.43, '¥5,699'],
    ['en', 'US', 'KWD', 4.3365, 'KWD\u00a04.337'],
    ['en', 'GB', 'EUR', -0.001, '€0.00'],
  ])('formats %s-%s %s %d as %s', (language, region, currency, amount, expected) => {
    const localization = createTestLocalization({ language, currency }, region);

    expect(localization.formatter.formatMoney(amount)).toBe(expected);
  });

  it.each([
    ['en', 'GB', 'EUR', '€'],
    ['sv', 'SE', 'SEK', 'kr'],
    ['ar', 'EG', 'EGP', 'ج.م.'],
  ])('finds the symbol in %s-%s for %s', (language, region, currency, expected) => {
    const localization = createTestLocalization({ language, currency }, region);

    expect(localization.formatter.getCurrencySymbol()).toBe(expected);
  });

  it.each([
    [2500, '2,500'],
    [250_000, '250k'],
    [1_250_000, '1.25M'],
  ])('abbreviates %d as %s', (value, expected) => {
    expect(formatter.formatCompactNumber(value)).toBe(expected);
  });
});

describe('units', () => {
  it('shows a short distance with one decimal', () => {
    expect(usFormatter.formatDistance(400)).toBe('248.5\u00a0mi');
  });

  it('shows a long distance in whole units', () => {
    expect(usFormatter.formatDistance(10_000)).toBe('6,214\u00a0mi');
  });

  it('converts a cost per 100 km to 100 mi', () => {
    expect(usFormatter.formatCostPer100(12.5)).toBe('$20.12');
  });

  it('shows a dash for an undefined cost per distance', () => {
    expect(formatter.formatCostPer100(null)).toBe('—');
  });

  it('converts a fuel price to gallons', () => {
    expect(usFormatter.formatUnitPrice(1, 'fuel')).toBe('$3.7854/gal');
  });

  it('never converts kWh', () => {
    expect(usFormatter.formatQuantity(26.4, 'charge')).toBe('26.4\u00a0kWh');
  });
});

describe('dates', () => {
  it.each([
    ['2027-03-22', 'Today'],
    ['2027-03-21', 'Yesterday'],
    ['2027-03-19', 'Friday'],
    ['2027-03-15', '15 Mar'],
    ['2026-12-31', '31 Dec 2026'],
  ])('formats %s, seen from 22 March 2027, as %s', (date, expected) => {
    expect(formatter.formatRelativeDate(date, '2027-03-22')).toBe(expected);
  });

  it('shows the time at the location where an entry was recorded', () => {
    expect(formatter.formatRecordedTime('2027-03-31T18:00:00-07:00')).toBe('18:00');
  });

  it('names a Greek month in the nominative', () => {
    const localization = createTestLocalization({ language: 'el' }, 'GR');

    expect(localization.formatter.formatMonth('2027-03', 'long')).toBe('Μάρτιος');
  });

  it('names Gregorian months in a locale with another default calendar', () => {
    const localization = createTestLocalization({ language: 'fa' }, 'IR');

    expect(localization.formatter.formatMonth('2027-03', 'long')).toBe('مارس');
  });
});
