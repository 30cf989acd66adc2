import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildVehicle } from '../../../test/builders';
import { createFakeNetworkStatus } from '../../../test/fakes/fake-network-status';
import { buildBackupText, buildSettingRecords } from '../../../test/fixtures/backups';
import { renderApp } from '../../../test/render-app';
import { findRecord } from '../../data/records/record-store';

const entry = buildEntry();
const records = {
  setting: buildSettingRecords({ currency: 'GBP' }),
  vehicle: [buildVehicle()],
  entry: [entry],
};
const backupText = buildBackupText(records);

async function openBackupFile(file, options = {}) {
  const app = await renderApp({ route: '/backup', ...options });
  app.fileAccess.setPickedFile(file && { name: 'backup.json', ...file });
  fireEvent.press(await screen.findByRole('button', { name: 'Restore from a file' }));
  return app;
}

describe('backing up', () => {
  it('shares one file while offline', async () => {
    const services = { networkStatus: createFakeNetworkStatus(false) };
    const { fileAccess } = await renderApp({ route: '/backup', services });

    fireEvent.press(await screen.findByRole('button', { name: 'Back up now' }));

    await waitFor(() =>
      expect(fileAccess.sharedFiles).toMatchObject([{ name: 'tankwatt-backup-2027-03-22.json' }]),
    );
  });

  it('shows the date of the backup afterwards', async () => {
    await renderApp({ route: '/backup' });

    fireEvent.press(await screen.findByRole('button', { name: 'Back up now' }));

    expect(await screen.findByLabelText('Last backup, 22 March 2027')).toBeOnTheScreen();
  });

  it('records no date when the file cannot be written', async () => {
    const { fileAccess } = await renderApp({ route: '/backup' });
    jest.spyOn(fileAccess, 'shareFile').mockRejectedValue(new Error('Disk full'));

    fireEvent.press(await screen.findByRole('button', { name: 'Back up now' }));

    expect(await screen.findByText("Couldn't create backup")).toBeOnTheScreen();
    expect(screen.getByLabelText('Last backup, Never')).toBeOnTheScreen();
  });
});

describe('choosing a file', () => {
  it.each([
    [/over 100 MB/, { content: backupText, sizeBytes: 200_000_000 }],
    [/isn't a Tankwatt backup/, { content: 'Date,Odometer' }],
    [/is incomplete/, { content: backupText.slice(0, -10) }],
    [/from a newer version/, { content: buildBackupText(records, 2) }],
    [/is damaged/, { content: buildBackupText({ ...records, reminder: [{}] }) }],
  ])('refuses a file with the reason %s and changes nothing', async (expected, file) => {
    const { database } = await openBackupFile(file);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(findRecord(database, 'entry', entry.id)).toBeNull();
  });

  it('shows no error when the picker is cancelled', async () => {
    await openBackupFile(null);

    expect(await screen.findByRole('button', { name: 'Restore from a file' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('the preview', () => {
  it('writes nothing when it is closed', async () => {
    const { user, database } = await openBackupFile({ content: backupText });

    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Back up now')).toBeOnTheScreen();
    expect(findRecord(database, 'entry', entry.id)).toBeNull();
  });

  it('names a different currency on a phone with entries', async () => {
    await openBackupFile({ content: backupText }, { entries: [buildEntry()] });

    expect(await screen.findByText('This backup is in GBP')).toBeOnTheScreen();
    expect(screen.getByText(/This phone uses EUR/)).toBeOnTheScreen();
  });

  it('says when the phone already has everything', async () => {
    await openBackupFile({ content: backupText }, { entries: [entry] });

    expect(await screen.findByText(/already has everything/)).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it("takes a new phone to the Dashboard, in the backup's currency", async () => {
    await openBackupFile({ content: backupText }, { isOnboarded: false });

    fireEvent.press(await screen.findByRole('button', { name: 'Restore backup' }));

    expect(await screen.findByText('£12.50')).toBeOnTheScreen();
  });

  it('can be repeated after a failed write', async () => {
    const { setFaults } = await openBackupFile({ content: backupText });
    setFaults({ failWrites: true });
    fireEvent.press(await screen.findByRole('button', { name: 'Restore backup' }));
    await screen.findByText("Couldn't restore. Nothing was changed.");

    setFaults({});
    fireEvent.press(screen.getByRole('button', { name: 'Restore backup' }));

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  });
});
