import { buildFuelioFile } from '../../../../test/import/files';
import { parseText } from '../../../../test/import/parse-text';

describe('Fuelio', () => {
  it('reads the vehicle without errors or questions', () => {
    expect(parseText(buildFuelioFile())).toMatchObject({
      format: 'fuelio',
      vehicles: [{ name: 'Corolla' }],
      rowErrors: [],
      ambiguities: [],
    });
  });

  it('reads every field of a fill-up', () => {
    expect(parseText(buildFuelioFile()).entries[0]).toEqual({
      rowNumber: 6,
      kind: 'fuel',
      dateTime: '2026-02-03T18:30:00Z',
      odometer: 8600,
      evOdometer: null,
      fuelTypeName: '95',
      quantity: 38.5,
      unitPrice: 1.8,
      totalCost: 69.3,
      currency: null,
      full: true,
      missedPrevious: false,
      note: 'After the ferry · Harbour Road',
    });
  });

  it('takes units from the vehicle codes, not from the headers', () => {
    const { entries } = parseText(buildFuelioFile({ vehicle: 'Mini,1,2,yyyy-MM-dd,100,0,0' }));

    expect(entries[1]).toMatchObject({
      odometer: 12_874.752,
      quantity: expect.closeTo(181.8436, 6),
      unitPrice: expect.closeTo(0.384946, 6),
    });
  });

  it.each([
    ['0', false],
    ['1', true],
    ['2', false],
  ])('reads the Full code %s as %s', (code, expected) => {
    const file = buildFuelioFile({ log: [`2026-01-05,8000,40,${code},70,,,0,1,0,1.75`] });

    expect(parseText(file).entries[0].full).toBe(expected);
  });

  it.each([
    ['-1', '95'],
    ['112', '98'],
    ['203', 'Diesel'],
    ['305', 'E85'],
    ['601', 'EV'],
  ])('reads the fuel code %s as %s', (code, expected) => {
    const file = buildFuelioFile({ log: [`2026-01-05,8000,40,1,70,,,0,1,${code},1.75`] });

    expect(parseText(file).entries[0].fuelTypeName).toBe(expected);
  });

  it('reads an electric second tank in kWh when the first is in gallons', () => {
    const file = buildFuelioFile({
      vehicle: 'Volt,1,1,yyyy-MM-dd,100,600,0',
      log: ['2026-01-05,8000,12,1,3,,,0,2,0,0.25'],
    });

    expect(parseText(file).entries[0]).toMatchObject({ kind: 'charge', quantity: 12 });
  });

  it('keeps the cost but not the quantity of gas sold by the kilogram', () => {
    const result = parseText(buildFuelioFile({ vehicle: 'Panda,0,4,yyyy-MM-dd,500,0,0' }));

    expect(result.entries[0]).toMatchObject({ quantity: null, unitPrice: null, totalCost: 69.3 });
    expect(result.rowErrors[0]).toMatchObject({ rowNumber: 6, reason: 'unsupportedUnit' });
  });

  it('turns exhaust fluid into a service record', () => {
    const file = buildFuelioFile({ log: ['2026-01-05,8000,10,1,12,,,0,1,216,1.2'], costs: [] });

    expect(parseText(file)).toMatchObject({
      entries: [],
      serviceRecords: [{ title: 'AdBlue', cost: 12 }],
      rowErrors: [{ reason: 'notFuel' }],
    });
  });

  it('reads a cost with odometer 0 as having no reading', () => {
    const file = buildFuelioFile({ costs: ['Toll,2026-01-20 10:00,0,Bridge,4.5,0,0'] });

    expect(parseText(file).serviceRecords).toMatchObject([
      { date: '2026-01-20', title: 'Toll', odometer: null, cost: 4.5, note: 'Bridge' },
    ]);
  });

  it.each([
    ['template', '1,0'],
    ['income', '0,1'],
  ])('skips a %s row', (_, flags) => {
    const file = buildFuelioFile({ costs: [`Refund,2026-01-20,0,,30,${flags}`] });

    expect(parseText(file)).toMatchObject({
      serviceRecords: [],
      rowErrors: [{ action: 'skipped', reason: 'notExpense' }],
    });
  });

  it('follows the date pattern of the vehicle', () => {
    const file = buildFuelioFile({
      vehicle: 'Corolla,0,0,MM/dd/yyyy,110,0,0',
      log: ['01/05/2026,8000,40,1,70,,,0,1,0,1.75'],
    });

    expect(parseText(file)).toMatchObject({
      entries: [{ dateTime: '2026-01-05T00:00:00Z' }],
      ambiguities: [],
    });
  });
});
