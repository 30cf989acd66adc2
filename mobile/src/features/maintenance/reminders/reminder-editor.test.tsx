import { screen, waitFor } from '@testing-library/react-native';

import { buildReminder } from '../../../../test/builders';
import { pickDate } from '../../../../test/fakes/fake-date-picker';
import { renderApp } from '../../../../test/render-app';
import { findRecord } from '../../../data/records/record-store';

const reminder = buildReminder({ mode: 'both', dueOdometer: 15_000 });

function renderEditor(options = {}) {
  return renderApp({ route: `/reminders/${reminder.id}`, reminders: [reminder], ...options });
}

it('defaults to a notice of 500 in the displayed unit', async () => {
  const { user } = await renderApp({ route: '/reminders/new', settings: { distanceUnit: 'mi' } });

  await user.press(screen.getByRole('radio', { name: 'Odometer' }));
  await user.paste(screen.getByLabelText('Due odometer'), '15500');

  expect(
    await screen.findByText("We'll remind you when you log 15,000 mi or more."),
  ).toBeOnTheScreen();
});

it('asks for the title and the due date', async () => {
  const { user } = await renderApp({ route: '/reminders/new' });

  await user.press(screen.getByRole('button', { name: 'Save reminder' }));

  expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
});

it('ignores an invalid date in a link', async () => {
  await renderApp({ route: '/reminders/new?date=2027-02-31' });

  expect(screen.getByRole('button', { name: 'Due date, Choose' })).toBeOnTheScreen();
});

it('shows the error of a field in the closed Repeat sheet', async () => {
  const { user } = await renderEditor();
  await user.press(screen.getByRole('button', { name: 'Repeat, None' }));
  await user.paste(await screen.findByLabelText('Days'), '0');
  await user.press(screen.getByRole('button', { name: 'Done' }));

  await user.press(await screen.findByRole('button', { name: 'Save reminder' }));

  expect(
    await screen.findByRole('button', { name: /^Repeat.*Enter a number above 0/ }),
  ).toBeOnTheScreen();
});

it('reschedules the notification when the due date is edited', async () => {
  const { user, notifier } = await renderEditor();

  await user.press(screen.getByRole('button', { name: /^Due date/ }));
  await pickDate('2027-06-01');
  await user.press(screen.getByRole('button', { name: 'Save reminder' }));

  await waitFor(() =>
    expect(notifier.getPending()).toMatchObject([
      { deliveryTime: new Date('2027-05-29T09:00:00Z') },
    ]),
  );
});

it('changes nothing when a reminder is opened and saved in miles', async () => {
  const { user, database } = await renderEditor({ settings: { distanceUnit: 'mi' } });

  await user.press(screen.getByRole('button', { name: 'Save reminder' }));

  await waitFor(() => expect(screen.queryByText('Edit reminder')).not.toBeOnTheScreen());
  expect(findRecord(database, 'reminder', reminder.id)).toEqual(reminder);
});

it('keeps the input when the write fails', async () => {
  const { user, setFaults } = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), 'MOT');
  setFaults({ failWrites: true });

  await user.press(screen.getByRole('button', { name: 'Save reminder' }));

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('MOT');
});

it.each([
  ['Mark done', 'done'],
  ['Cancel reminder', 'cancelled'],
])('closes after %s with the state %s', async (buttonName, expectedState) => {
  const { user, database } = await renderEditor();

  await user.press(screen.getByRole('button', { name: buttonName }));

  await waitFor(() => expect(screen.queryByText('Edit reminder')).not.toBeOnTheScreen());
  expect(findRecord(database, 'reminder', reminder.id)?.state).toBe(expectedState);
});

it('restores a cancelled reminder with Undo', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), 'An unsaved change');
  await user.press(screen.getByRole('button', { name: 'Cancel reminder' }));

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Due 14 May, in 53 days')).toBeOnTheScreen();
});

it('explains that a reminder has been closed', async () => {
  await renderEditor({ reminders: [{ ...reminder, state: 'done' }] });

  expect(screen.getByText('The reminder has been marked done or cancelled.')).toBeOnTheScreen();
});
