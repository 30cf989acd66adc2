import { buildLubeLoggerFile } from '../../../../test/import/files';
import { parseText } from '../../../../test/import/parse-text';

const FILE = buildLubeLoggerFile('1/25/2026,5000,10,$35.09,False,True,Road trip');

describe('LubeLogger', () => {
  it('reads the total, the flags and the note', () => {
    expect(parseText(FILE)).toMatchObject({
      format: 'lubelogger',
      entries: [{ totalCost: 35.09, full: false, missedPrevious: true, note: 'Road trip' }],
    });
  });

  it('asks for both units', () => {
    expect(parseText(FILE).ambiguities.map(({ kind }) => kind)).toEqual([
      'distanceUnit',
      'quantityUnit',
    ]);
  });

  it('reads charges when the quantity is in kWh', () => {
    expect(parseText(FILE, { distanceUnit: 'mi', quantityUnit: 'kWh' })).toMatchObject({
      entries: [{ kind: 'charge', odometer: 8046.72, quantity: 10 }],
      ambiguities: [],
    });
  });

  it('reads a file of service records', () => {
    const file = 'Date,Odometer,Description,Notes,Cost\n1/25/2026,5000,Brakes,Front,240';

    expect(parseText(file)).toMatchObject({
      format: 'lubelogger',
      serviceRecords: [{ title: 'Brakes', note: 'Front', cost: 240 }],
    });
  });

  it('reports a truncated last row', () => {
    expect(parseText(`${FILE}\n2/25/2026,5300,11,3`).rowErrors).toMatchObject([
      { rowNumber: 3, reason: 'malformedRow' },
    ]);
  });
});
