import { buildSpritmonitorFile } from '../../../../test/import/files';
import { parseText } from '../../../../test/import/parse-text';

const FIRST_ROW = '05.01.2026;8000,00;;40,00;70,00;"CHF";3;7;""';

describe('Spritmonitor', () => {
  it('reads decimal commas, day-first dates and the currency without a question', () => {
    expect(parseText(buildSpritmonitorFile(FIRST_ROW))).toMatchObject({
      format: 'spritmonitor',
      entries: [
        {
          dateTime: '2026-01-05T00:00:00Z',
          quantity: 40,
          totalCost: 70,
          currency: 'CHF',
          fuelTypeName: '95',
          full: true,
          missedPrevious: false,
        },
      ],
      ambiguities: [],
    });
  });

  it.each([
    ['600,00', false],
    ['599,40', false],
    ['0,00', false],
    ['310,00', true],
  ])('with a step of 600 km and a trip of %s sets missedPrevious to %s', (trip, expected) => {
    const file = buildSpritmonitorFile(
      `03.02.2026;8600,00;${trip};20,00;35,00;"CHF";1;7;""`,
      FIRST_ROW,
    );

    expect(parseText(file).entries[0].missedPrevious).toBe(expected);
  });

  it.each(['2', '2,00', '2E+00'])('reads type %s as a partial fill-up', (code) => {
    const file = buildSpritmonitorFile(FIRST_ROW.replace(';3;', `;${code};`));

    expect(parseText(file).entries[0].full).toBe(false);
  });

  it('keeps the cost of an invalid fill-up and voids its interval', () => {
    expect(parseText(buildSpritmonitorFile(FIRST_ROW.replace(';3;', ';0;')))).toMatchObject({
      entries: [{ totalCost: 70, full: false, missedPrevious: true }],
      rowErrors: [{ action: 'adjusted', reason: 'flaggedInvalid' }],
    });
  });

  it('reads electricity as a charge', () => {
    const file = buildSpritmonitorFile(FIRST_ROW.replace(';7;', ';19;'));

    expect(parseText(file).entries[0].kind).toBe('charge');
  });

  it('reads backslash-escaped quotes', () => {
    const file = buildSpritmonitorFile(
      FIRST_ROW.replace('""', String.raw`"Rasthof \"Süd\"; 17\""`),
    );

    expect(parseText(file).entries[0].note).toBe('Rasthof "Süd"; 17"');
  });

  it('asks for the distance unit, which the English header lacks', () => {
    const file = `Date;Odometer;Trip;Quantity;Total price;Currency;Type;Fuel;Note\n${FIRST_ROW}`;

    expect(parseText(file)).toMatchObject({
      format: 'spritmonitor',
      ambiguities: [{ kind: 'distanceUnit' }],
    });
  });

  it('asks for the date order once a spreadsheet has respelled the dates', () => {
    const file = buildSpritmonitorFile(FIRST_ROW.replace('05.01.2026', '1/5/2026'));

    expect(parseText(file).ambiguities).toMatchObject([{ kind: 'dateOrder' }]);
  });
});
