import { buildDrivvoFile, buildDrivvoRow } from '../../../../test/import/files';
import { parseText } from '../../../../test/import/parse-text';

const NEXT_ROW = buildDrivvoRow({ odometer: '7500', date: '2025-12-20 09:00:00' });

describe('Drivvo', () => {
  it('reads translated headers by index', () => {
    expect(parseText(buildDrivvoFile(buildDrivvoRow()))).toMatchObject({
      format: 'drivvo',
      entries: [{ odometer: 8000, fuelTypeName: 'Gasolina', quantity: 40, totalCost: 70 }],
      rowErrors: [],
      ambiguities: [],
    });
  });

  it('learns the word for no from an unused slot', () => {
    const file = buildDrivvoFile(
      buildDrivvoRow(),
      buildDrivvoRow({ fuel: ['Gasolina', '2', '20', '10', 'Não'] }),
    );

    const { entries } = parseText(file.replaceAll('Sim', 'Ndiyo').replaceAll('Não', 'Hapana'));

    expect(entries.map((entry) => entry.full)).toEqual([true, false]);
  });

  it('keeps a total that differs from quantity times price', () => {
    const file = buildDrivvoFile(
      buildDrivvoRow({ fuel: ['Gasolina', '1.75', '68.125', '40', 'Sim'] }),
    );

    expect(parseText(file).entries[0]).toMatchObject({ unitPrice: 1.75, totalCost: 68.125 });
  });

  it('reads a second fuel as a second entry', () => {
    const file = buildDrivvoFile(
      buildDrivvoRow({ secondFuel: ['Etanol', '1.2', '12', '10', 'Não'] }),
    );

    expect(parseText(file).entries[1]).toMatchObject({
      odometer: 8000,
      fuelTypeName: 'Etanol',
      totalCost: 12,
    });
  });

  it('recognizes a charge by its efficiency unit', () => {
    const file = buildDrivvoFile(
      buildDrivvoRow({ fuel: ['Casa', '0.2', '4', '20', 'Sim'], efficiency: '0 kWh/100km' }),
    );

    expect(parseText(file).entries[0]).toMatchObject({ kind: 'charge', quantity: 20 });
  });

  it.each(['Posto "Central"', '"Central"', 'Aro 17"', 'a "b" c, d'])(
    'recovers the unescaped quotes in %s',
    (station) => {
      const file = buildDrivvoFile(buildDrivvoRow({ station }), NEXT_ROW);

      expect(parseText(file)).toMatchObject({
        entries: [{ note: station }, { odometer: 7500 }],
        rowErrors: [],
      });
    },
  );

  it('keeps the next row after a note that ends in a quote', () => {
    const file = buildDrivvoFile(buildDrivvoRow({ note: 'Aro 17"' }), NEXT_ROW);

    expect(parseText(file).entries).toMatchObject([{ note: 'Aro 17"' }, { odometer: 7500 }]);
  });

  it('reports a row whose quotes add a cell', () => {
    const file = buildDrivvoFile(buildDrivvoRow({ station: 'Posto "A", norte' }), NEXT_ROW);

    expect(parseText(file)).toMatchObject({
      entries: [{ odometer: 7500 }],
      rowErrors: [{ rowNumber: 3, reason: 'malformedRow' }],
    });
  });

  it('reads services and expenses as service records', () => {
    const file = buildDrivvoFile(
      '##Expense',
      'Odômetro (km),Data,Valor total,Tipo,Local,Motivo,Observação',
      '0,2026-01-06 10:00:00,350,Seguro,,,Anual',
      '##Service',
      'Odômetro (km),Data,Valor total,Tipo,Local,Observação',
      '8100,2026-01-07 10:00:00,0,Filtro,Oficina,"Linha 1\nLinha 2"',
    );

    expect(parseText(file).serviceRecords).toMatchObject([
      { title: 'Seguro', cost: 350, odometer: null, note: 'Anual' },
      { title: 'Filtro', cost: 0, odometer: 8100, note: 'Linha 1\nLinha 2 · Oficina' },
    ]);
  });

  it.each([
    [24, '##Expense', 'Motorista,Motivo,Pagamento,Observação', 'Ana,Trabalho,Pix,Anual', 'Seguro'],
    [24, '##Service', 'Motorista,Pagamento,Observação', 'Ana,Pix,Anual', 'Seguro'],
    [
      29,
      '##Expense',
      'Motorista,Motivo,Pagamento,Observação,Título,Desconto,Parcelas,Primeira',
      'Ana,Trabalho,Pix,Anual,Apólice,0,1,',
      'Apólice',
    ],
    [
      29,
      '##Service',
      'Motorista,Pagamento,Observação,Título,Desconto,Parcelas,Primeira',
      'Ana,Pix,Anual,Apólice,0,1,',
      'Apólice',
    ],
  ])('reads the %d-column version of %s', (_, marker, lastHeaders, lastCells, title) => {
    const file = buildDrivvoFile(
      marker,
      `Odômetro (km),Data,Valor total,Tipo,Local,${lastHeaders}`,
      `8100,2026-01-06 10:00:00,350,Seguro,Centro,${lastCells}`,
    );

    expect(parseText(file).serviceRecords).toMatchObject([
      { title, cost: 350, note: 'Anual · Centro' },
    ]);
  });

  it('keeps the notes of a section that a spreadsheet padded and extended', () => {
    const file = buildDrivvoFile(
      '##Service',
      'Odômetro (km),Data,Valor total,Tipo,Local,Observação,,,,,,,,,Conferido',
      '8100,2026-01-07,40,Filtro,,Original,,,,,,,,,sim',
    );

    expect(parseText(file).serviceRecords[0].note).toBe('Original');
  });

  it('does not read the fill-ups of a hybrid in the kWh of its header', () => {
    const file = buildDrivvoFile(buildDrivvoRow()).replaceAll('Preço / L', 'Preço / kWh');

    expect(parseText(file)).toMatchObject({
      entries: [{ kind: 'fuel' }],
      ambiguities: [{ kind: 'quantityUnit' }],
    });
  });

  it('reports the rows of a section without a header', () => {
    const file = buildDrivvoFile(buildDrivvoRow(), '##Service', '8100,2026-01-07,40,Filtro,,');

    expect(parseText(file).rowErrors).toMatchObject([{ rowNumber: 5, reason: 'malformedRow' }]);
  });
});
