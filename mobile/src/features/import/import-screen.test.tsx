import { screen } from '@testing-library/react-native';

import { buildFuelioFile } from '../../../test/import/files';
import { listRecords } from '../../../test/import/import-text';
import { openImportFile } from '../../../test/import/open-import-file';
import { renderApp } from '../../../test/render-app';

describe('ImportScreen', () => {
  it('stays at the start when the picker is cancelled', async () => {
    const { user } = await renderApp({ route: '/import' });

    await user.press(screen.getByRole('button', { name: 'Choose a CSV file' }));

    expect(
      await screen.findByRole('button', { name: 'Choose a CSV file', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('writes nothing before the preview is confirmed', async () => {
    const app = await openImportFile(buildFuelioFile());

    await screen.findByText('Import 2 fill-ups');

    expect(listRecords(app, 'entry')).toEqual([]);
  });

  it('writes the records when the preview is confirmed', async () => {
    const app = await openImportFile(buildFuelioFile());

    await app.pressControl('Import 2 fill-ups');

    expect(await screen.findByText('Your history is here')).toBeOnTheScreen();
    expect(listRecords(app, 'entry')).toHaveLength(2);
  });

  it('removes the records and returns to the preview on Undo', async () => {
    const app = await openImportFile(buildFuelioFile());
    await app.pressControl('Import 2 fill-ups');

    await app.pressControl('Undo');

    expect(
      await screen.findByRole('button', { name: 'Import 2 fill-ups', disabled: false }),
    ).toBeOnTheScreen();
    expect(listRecords(app, 'entry')).toEqual([]);
  });

  it('keeps the preview for a second attempt when the write fails', async () => {
    const app = await openImportFile(buildFuelioFile());
    app.setFaults({ failWrites: true });
    await app.pressControl('Import 2 fill-ups');
    await screen.findByText(/Couldn't save/);
    app.setFaults({});

    await app.pressControl('Import 2 fill-ups');

    expect(await screen.findByText('Your history is here')).toBeOnTheScreen();
  });

  it('ends onboarding on the Dashboard of the imported vehicle', async () => {
    const { pressControl } = await openImportFile(buildFuelioFile(), {
      isOnboarded: false,
      vehicles: [],
    });
    await pressControl('Import 2 fill-ups');

    await pressControl('Done');

    expect(await screen.findByText('Corolla')).toBeOnTheScreen();
  });

  it('refuses a file over 20 MB by its reported size', async () => {
    await openImportFile(buildFuelioFile(), { sizeBytes: 25_000_000 });

    expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  });

  it('names the encoding as the cause for a Windows-1252 file', async () => {
    await openImportFile(Uint8Array.from(Buffer.from('Date,Note\n2026-01-05,Café', 'latin1')));

    expect(await screen.findByText(/isn't UTF-8 text/)).toBeOnTheScreen();
  });
});
