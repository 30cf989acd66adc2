import { parseText } from '../../../../test/import/parse-text';
import { guessColumns } from './guess-columns';

describe('guessColumns', () => {
  it.each([
    [
      'Date,Mileage,Gallons,Price/gal,Total,MPG',
      { date: 0, odometer: 1, quantity: 2, unitPrice: 3, totalCost: 4 },
    ],
    ['Cost per km,Trip (km),Odometer,Cost,Day', { odometer: 2, totalCost: 3, date: 4 }],
    [
      'Datum,Km-Stand,Liter,€/l,Betrag,Voll',
      { date: 0, odometer: 1, quantity: 2, unitPrice: 3, totalCost: 4, full: 5 },
    ],
    [
      'Fecha,Litros,Precio,Importe,Combustible',
      { date: 0, quantity: 1, unitPrice: 2, totalCost: 3, fuelType: 4 },
    ],
    [
      'Дата,Пробег,Литры,Цена,Сумма',
      { date: 0, odometer: 1, quantity: 2, unitPrice: 3, totalCost: 4 },
    ],
    [
      'date,car,kWh,price,comments',
      { date: 0, vehicle: 1, chargeQuantity: 2, totalCost: 3, note: 4 },
    ],
    ['Time zone,Time,Date', { time: 1, date: 2 }],
    ['Total Exc. VAT,VAT,Total Inc. VAT', { totalCost: 2 }],
    ['Start odometer,End odometer', { odometer: 1 }],
    ['Total distance,Amount paid', { odometer: 0, totalCost: 1 }],
    ['Tanggal,Liter', { date: 0, quantity: 1 }],
  ])('maps %s', (header, expected) => {
    expect(guessColumns(header.split(','))).toEqual(expected);
  });
});

describe('an unknown table', () => {
  it('offers its guess with the first value of each column', () => {
    expect(parseText('When,Paid\n2026-01-05,70')).toMatchObject({
      format: 'table',
      ambiguities: [
        {
          kind: 'columns',
          columns: [
            { header: 'When', example: '2026-01-05' },
            { header: 'Paid', example: '70' },
          ],
          guess: { date: 0, totalCost: 1 },
        },
      ],
    });
  });

  it('reads the chosen columns', () => {
    const result = parseText('A,B,C\n70,2026-01-05,x', { columns: { totalCost: 0, date: 1 } });

    expect(result).toMatchObject({ entries: [{ totalCost: 70 }], ambiguities: [] });
  });

  it('keeps the first row of a table without a header', () => {
    const result = parseText('2026-01-05,70\n2026-02-03,65', {
      columns: { date: 0, totalCost: 1 },
    });

    expect(result.entries.map((entry) => entry.totalCost)).toEqual([70, 65]);
  });

  it('reports an invalid first row instead of taking it for the header', () => {
    const result = parseText('Date,Odometer,Total\nsoon,8000,70\n2026-02-03,8600,65');

    expect(result.rowErrors).toMatchObject([{ rowNumber: 2, reason: 'invalidDate' }]);
  });

  it('joins a date column and a time column', () => {
    expect(parseText('Date,Time,Total\n2026-01-05,6:30 PM,70').entries[0].dateTime).toBe(
      '2026-01-05T18:30:00Z',
    );
  });

  it('reads an empty cell in a column of ticks as partial', () => {
    const { entries } = parseText('Date,Total,Full\n2026-01-05,70,x\n2026-02-03,20,');

    expect(entries.map((entry) => entry.full)).toEqual([true, false]);
  });

  it('separates fill-ups, charges and services by the column that a row fills', () => {
    const file =
      'Date,Litres,kWh,Service,Total\n2026-01-05,40,,,70\n2026-01-06,,18,,5\n2026-01-07,,,Tyres,300';

    expect(parseText(file)).toMatchObject({
      entries: [
        { kind: 'fuel', quantity: 40 },
        { kind: 'charge', quantity: 18 },
      ],
      serviceRecords: [{ title: 'Tyres', cost: 300 }],
    });
  });

  it('skips a row with one cost for litres and kWh', () => {
    expect(parseText('Date,Litres,kWh,Total\n2026-01-05,40,18,75').rowErrors).toMatchObject([
      { reason: 'mixedEnergy' },
    ]);
  });

  it('takes the currency from the header of the total', () => {
    expect(parseText('Date,Total (SEK)\n2026-01-05,700').entries[0].currency).toBe('SEK');
  });
});

describe('the amounts of an unknown table', () => {
  it.each(['Pence per litre', 'Price (c/L)'])('reads %s as hundredths', (priceHeader) => {
    const { entries } = parseText(`Date,Litres,${priceHeader}\n2026-01-05,40,145.9`);

    expect(entries).toMatchObject([{ unitPrice: 1.459, totalCost: 58.36 }]);
  });

  it.each([' $ -   ', '- €'])('reads the accounting format "%s" as a total of 0', (total) => {
    expect(parseText(`Date,Odometer,kWh,Total\n2026-01-05,900,40,${total}`)).toMatchObject({
      entries: [{ totalCost: 0 }],
      rowErrors: [],
    });
  });

  it('skips a quantity too small to divide by', () => {
    const { rowErrors } = parseText('Date,Odometer,Litres,Total\n2026-01-05,900,1e-99,0');

    expect(rowErrors).toMatchObject([{ rowNumber: 2, reason: 'numberOutOfRange' }]);
  });
});
