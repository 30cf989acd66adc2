import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';

import { buildEntry } from '../builders';
import { MARCH_ENTRIES } from '../fixtures/reports';
import { renderApp } from '../render-app';

const mockOnExcelJsEvaluated = jest.fn();
jest.mock('exceljs/dist/exceljs.bare.min.js', () => mockOnExcelJsEvaluated());
jest.mock('exceljs', () => mockOnExcelJsEvaluated());

it('check 10: the CSV for March has a header, 3 rows and the correct totals', async () => {
  const februaryEntry = buildEntry({ dateTime: '2027-02-20T08:00:00Z', odometer: 10_200 });
  const { user, fileAccess } = await renderApp({
    route: '/more',
    entries: [februaryEntry, ...MARCH_ENTRIES],
  });

  await user.press(await screen.findByText('Export a report'));
  await screen.findByText('3 entries');
  await user.press(screen.getByRole('radio', { name: 'CSV' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share CSV' }));

  await waitFor(() => expect(fileAccess.sharedFiles).toHaveLength(1));
  const { data: rows } = Papa.parse(fileAccess.sharedFiles[0].content, {
    header: true,
    skipEmptyLines: true,
  });
  expect(rows).toMatchObject([
    { 'Total (EUR)': '50', 'Fuel type total (EUR)': '', 'Grand total (EUR)': '' },
    { 'Total (EUR)': '45', 'Fuel type total (EUR)': '95', 'Grand total (EUR)': '' },
    { 'Total (EUR)': '30', 'Fuel type total (EUR)': '30', 'Grand total (EUR)': '125' },
  ]);
});

it('launches and opens Export without evaluating exceljs', async () => {
  await renderApp({ route: '/export', entries: MARCH_ENTRIES });
  await screen.findByText('3 entries');

  expect(mockOnExcelJsEvaluated).not.toHaveBeenCalled();
});
