import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/builders';
import {
  buildFuelioFile,
  buildLubeLoggerFile,
  buildSpritmonitorFile,
} from '../../../../test/import/files';
import { listRecords } from '../../../../test/import/import-text';
import { openImportFile } from '../../../../test/import/open-import-file';

const ROW = '2026-01-05 08:00,8000,40,1,70,,,0,1,0,1.75';
const AMBIGUOUS_FILE = buildLubeLoggerFile('5/1/2026,5000,10,35,True,False,');

describe('the import preview', () => {
  it('shows the source, the period, the totals and the target', async () => {
    await openImportFile(buildFuelioFile());

    expect(await screen.findByText('Fuelio file, Corolla')).toBeOnTheScreen();
    expect(screen.getByText('January 2026 to February 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('Spent, €139.30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add to, Corolla')).toBeOnTheScreen();
  });

  it('lists a skipped row with its number and reason', async () => {
    await openImportFile(buildFuelioFile({ log: [ROW, '31/02/2021,8600,40,1,70,,,0,1,0,1.75'] }));

    expect(await screen.findByText('Row 7 will be skipped')).toBeOnTheScreen();
    expect(screen.getByText("“31/02/2021” isn't a date")).toBeOnTheScreen();
  });

  it('names a currency that differs from the setting', async () => {
    await openImportFile(buildSpritmonitorFile('05.01.2026;8000;;40;70;CHF;3;7;'));

    expect(await screen.findByText('The file has amounts in CHF')).toBeOnTheScreen();
  });

  it('offers to keep repeated rows', async () => {
    const { pressControl } = await openImportFile(buildFuelioFile({ log: [ROW, ROW] }));

    await pressControl('Skip 1 repeated row', 'switch');

    expect(await screen.findByText('Import 2 fill-ups')).toBeOnTheScreen();
  });

  it('says so when every row is already stored', async () => {
    const entries = [
      buildEntry({ dateTime: '2026-01-05T08:00:00Z', odometer: 8000, totalCost: 70 }),
    ];

    await openImportFile(buildFuelioFile({ log: [ROW], costs: [] }), { entries });

    expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
  });

  it('imports into a new vehicle on request', async () => {
    const app = await openImportFile(buildFuelioFile());

    await app.pressControl('Add to, Corolla');
    await app.pressControl('New vehicle', 'radio');
    await app.pressControl('Import 2 fill-ups');

    await screen.findByText('Your history is here');
    expect(listRecords(app, 'vehicle')).toHaveLength(2);
  });

  it('blocks the import while a question is open', async () => {
    await openImportFile(AMBIGUOUS_FILE);

    expect(await screen.findByRole('button', { name: 'Answer to continue' })).toBeDisabled();
  });

  it('reads a separator as thousands on request', async () => {
    const log = ['2026-01-05,8000,40,1,5.699,,,0,1,0,'];
    const { pressControl } = await openImportFile(buildFuelioFile({ log, costs: [] }));

    await pressControl('Thousands', 'radio');

    expect(await screen.findByLabelText('Spent, €5,699.00')).toBeOnTheScreen();
  });

  it('imports by the answers', async () => {
    const app = await openImportFile(AMBIGUOUS_FILE);

    await app.pressControl('Month first', 'radio');
    await app.pressControl('Miles', 'radio');
    await app.pressControl('Litres', 'radio');
    await app.pressControl('Import 1 fill-up');

    await screen.findByText('Your history is here');
    expect(listRecords(app, 'entry')).toMatchObject([
      { dateTime: '2026-05-01T00:00:00Z', odometer: 8046.72, quantity: 10 },
    ]);
  });
});

describe('the column mapping', () => {
  const TABLE = 'Date,Damage\n2026-01-05,70';

  it('cannot be confirmed without an amount column', async () => {
    await openImportFile(TABLE);

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('leads to a preview of the chosen columns', async () => {
    const { pressControl } = await openImportFile(TABLE);

    await pressControl('Damage, 70, Not imported');
    await pressControl('Total', 'radio');
    await pressControl('Continue');

    expect(await screen.findByLabelText('Spent, €70.00')).toBeOnTheScreen();
  });
});
