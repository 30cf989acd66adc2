import { buildLubeLoggerFile, buildTableFile } from '../../../../test/import/files';
import { parseText } from '../../../../test/import/parse-text';

function parseAmounts(amounts: string, currency = 'EUR') {
  return parseText(`Date,Km,Litres,Price/L,Total\n2026-01-05,8000.0,${amounts}`, { currency });
}

describe('amounts', () => {
  it.each([
    ['25,1.509,', { totalCost: 37.73 }],
    ['40,,70', { unitPrice: 1.75 }],
    [',1.75,70', { quantity: 40 }],
    ['0,0,70', { quantity: null, unitPrice: null, totalCost: 70 }],
    ['40,1.799,69.96', { unitPrice: 1.799, totalCost: 69.96 }],
    ['40,1.75,0', { totalCost: 0 }],
    ['40,,0', { unitPrice: 0, totalCost: 0 }],
  ])('reads quantity, price and total %s as %j', (amounts, expected) => {
    expect(parseAmounts(amounts)).toMatchObject({ entries: [expected], rowErrors: [] });
  });

  it('rounds a derived total to the minor units of the currency', () => {
    expect(parseAmounts('33.33,171,', 'JPY').entries[0].totalCost).toBe(5699);
  });

  it('reports a quantity without any cost', () => {
    expect(parseAmounts('40,,')).toMatchObject({
      entries: [{ quantity: 40, totalCost: 0 }],
      rowErrors: [{ action: 'adjusted', reason: 'missingCost' }],
    });
  });
});

describe('a row', () => {
  it.each([
    ['31/02/2021,8600,40,70', 'invalidDate', '31/02/2021'],
    [',8600,40,70', 'missingDate', ''],
    ['2027-03-23,8600,40,70', 'futureDate', '2027-03-23'],
    ['2026-02-03,8600,forty,70', 'invalidNumber', 'forty'],
    ['2026-02-03,8600,501,70', 'numberOutOfRange', '501'],
    ['2026-02-03,8600,40,-70', 'numberOutOfRange', '-70'],
    ['2026-02-03,10000001,40,70', 'numberOutOfRange', '10000001'],
    ['2026-02-03,8600,,', 'missingAmounts', ''],
    ['2026-02-03,8600,38,5,69,3', 'malformedRow', ''],
  ])('%s is skipped as %s', (row, reason, value) => {
    const result = parseText(buildTableFile('2026-01-05,8000,40,70', row), { today: '2027-03-22' });

    expect(result.entries).toHaveLength(1);
    expect(result.rowErrors).toEqual([{ rowNumber: 3, action: 'skipped', reason, value }]);
  });

  it('is skipped when a flag is neither yes nor no', () => {
    const file = buildLubeLoggerFile('2026-01-05,8000,40,70,maybe,False,');

    expect(parseText(file).rowErrors).toMatchObject([{ reason: 'invalidFlag', value: 'maybe' }]);
  });

  it('is reported but kept without an odometer', () => {
    expect(parseText(buildTableFile('2026-01-05,,40,70'))).toMatchObject({
      entries: [{ odometer: null }],
      rowErrors: [{ reason: 'missingOdometer' }],
    });
  });

  it('has a long note shortened between whole characters', () => {
    const result = parseText(buildTableFile(`2026-01-05,8000,40,70,${'a'.repeat(199)}🚗`));

    expect(result).toMatchObject({
      entries: [{ note: 'a'.repeat(199) }],
      rowErrors: [{ action: 'shortened' }],
    });
  });

  it('loses the control characters in its note', () => {
    expect(parseText(buildTableFile('2026-01-05,8000,40,70,Shell\0')).entries[0].note).toBe(
      'Shell',
    );
  });

  it('is numbered as in a spreadsheet, after empty rows and multi-line notes', () => {
    const file = buildTableFile('2026-01-05,8000,40,70,"one\n\ntwo"', '', 'soon,8600,40,70');

    expect(parseText(file).rowErrors[0].rowNumber).toBe(4);
  });
});
