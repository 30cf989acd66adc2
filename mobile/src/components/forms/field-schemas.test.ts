import { createTestLocalization } from '../../../test/localization';
import {
  createAmountSchema,
  createOdometerSchema,
  createRequiredTextSchema,
  requireValue,
} from './field-schemas';

const { t } = createTestLocalization();

describe('createAmountSchema', () => {
  const schema = createAmountSchema(t, 'EUR');

  it.each([
    ['1.250,50', 1250.5],
    ['  ', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each([
    ['abc', 'Enter a number'],
    ['0', 'Enter a number above 0'],
    ['1000000000001', 'This number is too large'],
  ])('refuses "%s" with "%s"', (text, message) => {
    expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });
});

describe('createOdometerSchema', () => {
  it('converts miles to kilometres', () => {
    expect(createOdometerSchema(t, 'mi').parse('10,000')).toBeCloseTo(16_093.44, 9);
  });

  it('accepts 0', () => {
    expect(createOdometerSchema(t, 'km').parse('0')).toBe(0);
  });
});

describe('requireValue', () => {
  it.each([
    ['', 'Fill this in'],
    ['abc', 'Enter a number'],
  ])('refuses "%s" with "%s"', (text, message) => {
    const schema = requireValue(t, createOdometerSchema(t, 'km'));

    expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });
});

describe('createRequiredTextSchema', () => {
  it.each([
    ['  ', 'Fill this in'],
    ['Corolla', 'Too long. The character limit is 5.'],
  ])('refuses "%s" with "%s"', (text, message) => {
    expect(createRequiredTextSchema(t, 5).safeParse(text).error?.issues).toMatchObject([
      { message },
    ]);
  });
});
