import { buildFuellyFile } from '../../../../test/import/files';
import { parseText } from '../../../../test/import/parse-text';

const ROW = '"Pickup","Ranger",20,5000.0,200,10,3.509,2026-01-05,"","",0,0';

describe('Fuelly', () => {
  it('converts miles and US gallons', () => {
    expect(parseText(buildFuellyFile(ROW))).toMatchObject({
      format: 'fuelly',
      entries: [{ odometer: 8046.72, quantity: expect.closeTo(37.854118, 6) }],
      ambiguities: [],
    });
  });

  it('reads kilometres and litres from the headers', () => {
    const file = buildFuellyFile(ROW).replace('miles, gallons', 'km, litres');

    expect(parseText(file).entries[0]).toMatchObject({ odometer: 5000, quantity: 10 });
  });

  it('derives the total from the unit price', () => {
    expect(parseText(buildFuellyFile(ROW)).entries[0].totalCost).toBe(35.09);
  });

  it('reads the missed and partial flags', () => {
    const file = buildFuellyFile(ROW.replace(/0,0$/, '1,1'));

    expect(parseText(file).entries[0]).toMatchObject({ missedPrevious: true, full: false });
  });

  it('separates vehicles by name', () => {
    const { vehicles } = parseText(buildFuellyFile(ROW, ROW.replace('Pickup', 'Wagon'), ROW));

    expect(vehicles.map(({ name, entries }) => [name, entries.length])).toEqual([
      ['Pickup', 2],
      ['Wagon', 1],
    ]);
  });

  it.each(['PICKUP', 'Pickup.', 'Ｐｉｃｋｕｐ'])(
    'does not take %s for a second vehicle',
    (name) => {
      expect(parseText(buildFuellyFile(ROW, ROW.replace('Pickup', name))).vehicles).toHaveLength(1);
    },
  );

  it('reads the price of a service as its total', () => {
    const file =
      'car_name, odometer, price, service_date, tags, notes\nPickup,5000,89.5,2026-01-05,Oil,';

    expect(parseText(file)).toMatchObject({
      format: 'fuelly',
      serviceRecords: [{ title: 'Oil', cost: 89.5 }],
    });
  });
});
