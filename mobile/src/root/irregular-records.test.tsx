import { screen } from '@testing-library/react-native';

import { IRREGULAR_RECORDS } from '../../test/fixtures/irregular-records';
import { renderApp } from '../../test/render-app';

const { entries, reminders, serviceRecords } = IRREGULAR_RECORDS;

it.each([
  ['the Dashboard', '/'],
  ['History', '/history'],
  ['Statistics', '/statistics'],
  ['Vehicles', '/vehicles'],
  ['Maintenance', '/maintenance'],
  ['the service history', '/service-records'],
  ['Export', '/export'],
  ['the entry form', `/entries/${entries[0].id}`],
  ['the service form', `/service-records/${serviceRecords[0].id}`],
  ['a reminder without due values', `/reminders/${reminders[0].id}`],
  ['a reminder of the year 0', `/reminders/${reminders[1].id}`],
])('shows %s with records that no form allows', async (_, route) => {
  const reportError = jest.fn();

  await renderApp({
    ...IRREGULAR_RECORDS,
    route,
    settings: { distanceUnit: 'mi', volumeUnit: 'galUS', consumptionUnit: 'mpgUS' },
    services: { crashReporter: { reportError } },
  });

  expect(screen.queryAllByText(/NaN|∞|undefined|Invalid|Couldn't/)).toEqual([]);
  expect(reportError).not.toHaveBeenCalled();
});
