import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildEntry,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../test/builders';
import { pickDate } from '../../../test/fakes/fake-date-picker';
import { createFakeNetworkStatus } from '../../../test/fakes/fake-network-status';
import { MARCH_ENTRIES } from '../../../test/fixtures/reports';
import { renderApp } from '../../../test/render-app';

const archivedVan = buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Van', archived: true });

async function openExport(options = {}) {
  const app = await renderApp({ route: '/export', entries: MARCH_ENTRIES, ...options });
  await screen.findByText('In this report');
  return app;
}

function getShareButton() {
  return screen.getByRole('button', { name: /^Share / });
}

describe('the summary', () => {
  it("starts with this month's totals, without service", async () => {
    await openExport({ serviceRecords: [buildServiceRecord()] });

    expect(screen.getByText('€95.00')).toBeOnTheScreen();
    expect(screen.getByText('€125.00')).toBeOnTheScreen();
  });

  it('takes over the vehicle and dates of the route', async () => {
    await openExport({
      route: `/export?vehicleId=${SECOND_VEHICLE_ID}&startDate=2026-05-02&endDate=2026-06-03`,
      vehicles: [buildVehicle(), archivedVan],
      entries: [buildEntry({ vehicleId: SECOND_VEHICLE_ID, dateTime: '2026-06-03T08:00:00Z' })],
    });

    expect(screen.getByText('1 entry')).toBeOnTheScreen();
  });

  it('follows a change to an archived vehicle', async () => {
    const entries = [...MARCH_ENTRIES, buildEntry({ vehicleId: SECOND_VEHICLE_ID })];
    const { user } = await openExport({ vehicles: [buildVehicle(), archivedVan], entries });

    await user.press(screen.getByRole('button', { name: 'Vehicle, Corolla' }));
    await user.press(await screen.findByText('Van'));

    expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  });

  it('follows a custom date', async () => {
    const { user } = await openExport();

    await user.press(screen.getByText('From'));
    await pickDate('2027-03-12');

    expect(await screen.findByText('€75.00')).toBeOnTheScreen();
  });

  it('drops service records when CSV is chosen', async () => {
    const { user } = await openExport({ serviceRecords: [buildServiceRecord()] });
    await user.press(screen.getByRole('switch', { name: 'Include service records' }));
    await screen.findByText('€245.00');

    await user.press(screen.getByRole('radio', { name: 'CSV' }));

    expect(await screen.findByText('€125.00')).toBeOnTheScreen();
  });
});

describe('an unusable range', () => {
  it('says that it holds no entries', async () => {
    const { user } = await openExport();

    await user.press(screen.getByRole('radio', { name: 'Last month' }));

    expect(await screen.findByText('No entries in this period')).toBeOnTheScreen();
    expect(getShareButton()).toBeDisabled();
  });

  it.each([
    ['From', '2022-03-31', 'A report can cover at most 5 years'],
    ['To', '2027-02-28', 'The end date is before the start date'],
  ])('refuses %s %s', async (label, date, expected) => {
    const { user } = await openExport();

    await user.press(screen.getByText(label));
    await pickDate(date);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(getShareButton()).toBeDisabled();
  });
});

describe('sharing', () => {
  it('shares a PDF while offline', async () => {
    const { fileAccess } = await openExport({
      services: { networkStatus: createFakeNetworkStatus(false) },
    });

    fireEvent.press(getShareButton());

    await waitFor(() =>
      expect(fileAccess.sharedPdfs).toMatchObject([
        { name: 'tankwatt-corolla-2027-03-01-2027-03-31.pdf' },
      ]),
    );
  });

  it('shares a workbook', async () => {
    const { user, fileAccess } = await openExport();

    await user.press(screen.getByRole('radio', { name: 'Excel' }));
    fireEvent.press(getShareButton());

    await waitFor(() =>
      expect(fileAccess.sharedFiles).toMatchObject([
        { name: 'tankwatt-corolla-2027-03-01-2027-03-31.xlsx' },
      ]),
    );
  });

  it('ignores presses while the report is being created', async () => {
    const { fileAccess } = await openExport();
    jest.spyOn(fileAccess, 'sharePdf').mockReturnValue(new Promise(() => {}));

    fireEvent.press(getShareButton());

    expect(await screen.findByRole('button', { name: 'Creating report…' })).toBeDisabled();
  });

  it('shares the report on Retry after a failure', async () => {
    const { fileAccess } = await openExport();
    jest.spyOn(fileAccess, 'sharePdf').mockRejectedValueOnce(new Error('Disk full'));
    fireEvent.press(getShareButton());
    await screen.findByText("Couldn't create report");

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await waitFor(() => expect(fileAccess.sharedPdfs).toHaveLength(1));
  });
});

it('offers to add a vehicle when there is none', async () => {
  await renderApp({ route: '/export', vehicles: [] });

  expect(await screen.findByText('Add your first vehicle')).toBeOnTheScreen();
});
