import { act, screen, waitFor } from '@testing-library/react-native';

import { startTcpProxy } from '../../../../server/test/tcp-proxy';
import { TEST_FEEDBACK_EMAIL } from '../../../../server/test/test-server';
import { createFakeNetworkStatus } from '../../../test/fakes/fake-network-status';
import { seedFeedback } from '../../../test/fixtures/seed-feedback';
import { renderApp } from '../../../test/render-app';
import { fillFields, pressButton } from '../../../test/screens/user-actions';
import { setUpSyncServer } from '../../../test/sync/sync-server';
import { listFeedbackItems } from '../../data/feedback/feedback-repository';

const FAILED_ITEM = { state: 'failed', error: { code: 'notFound', message: 'No route matches' } };
const server = setUpSyncServer();

function renderFeedback({ items = [], faults = {}, ...services } = {}) {
  return renderApp({
    route: '/feedback',
    faults,
    seedDatabase: ({ database }) => seedFeedback(database, items),
    services: { apiUrl: server.url, ...services },
  });
}

async function submitFeedback(text) {
  await fillFields({ Message: text });
  await pressButton('Send feedback');
}

describe('the form', () => {
  it('delivers the message and contact while signed out', async () => {
    await renderFeedback();

    await fillFields({ 'Email or other contact': '@driver' });
    await submitFeedback('Please add a widget');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
    await waitFor(() =>
      expect(server.getMessages(TEST_FEEDBACK_EMAIL).join()).toContain(
        'Please add a widget\r\n\r\nContact: @driver',
      ),
    );
  });

  it('is empty and accepts another message after sending', async () => {
    await renderFeedback();
    await submitFeedback('First');
    await screen.findByText('Sent');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

    await submitFeedback('Second');

    await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(2));
  });

  it('counts an emoji as one character', async () => {
    await renderFeedback();

    await fillFields({ Message: 'Nice 🚗' });

    expect(screen.getByText('6 of 1,000')).toBeOnTheScreen();
  });

  it.each([
    ['blank', '  ', 'Fill this in'],
    ['1,001-character', 'x'.repeat(1001), 'Too long. The character limit is 1,000.'],
  ])('refuses a %s message', async (_description, text, expectedError) => {
    const { database } = await renderFeedback();

    await submitFeedback(text);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(listFeedbackItems(database)).toEqual([]);
  });

  it('keeps the message when it cannot be saved', async () => {
    const { setFaults } = await renderFeedback();
    setFaults({ failWrites: true });

    await submitFeedback('Please add LPG');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Please add LPG');
  });

  it('is replaced by a notice in a build without a server', async () => {
    await renderFeedback({ apiUrl: null });

    expect(screen.getByText("Feedback isn't available")).toBeOnTheScreen();
  });
});

describe('the queue', () => {
  it('waits while offline and sends on reconnect', async () => {
    const networkStatus = createFakeNetworkStatus(false);
    await renderFeedback({ networkStatus });
    await submitFeedback('Please add LPG');
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

    act(() => networkStatus.setOnline(true));

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('sends at launch what an earlier launch queued', async () => {
    await renderFeedback({ items: [{ state: 'queued' }] });

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('retries by itself until the server is reachable', async () => {
    const proxy = await startTcpProxy(server.url);
    proxy.startOutage();
    const { queryClient } = await renderFeedback({
      apiUrl: proxy.url,
      items: [{ state: 'queued' }],
    });
    await waitFor(() =>
      expect(queryClient.getQueryState(['feedbackQueue']).fetchFailureCount).toBeGreaterThan(0),
    );

    proxy.endOutage();

    expect(await screen.findByText('Sent', {}, { timeout: 20_000 })).toBeOnTheScreen();
    await proxy.stop();
  });
});

describe('the message list', () => {
  it("shows the server's reason for a failure", async () => {
    await renderFeedback({ items: [FAILED_ITEM] });

    await pressButton(/The server doesn't offer this/);

    expect(await screen.findByText('No route matches')).toBeOnTheScreen();
  });

  it('sends a failed message again', async () => {
    await renderFeedback({ items: [FAILED_ITEM] });

    await pressButton(/Please add LPG/);
    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: /^Sent/ })).toBeOnTheScreen();
  });

  it('deletes an unsent message', async () => {
    const { database } = await renderFeedback({ items: [FAILED_ITEM] });
    await pressButton(/Please add LPG/);
    await pressButton('Delete');
    await screen.findByText('Message deleted');
    expect(listFeedbackItems(database)).toEqual([]);
  });

  it('restores a deleted message on Undo', async () => {
    await renderFeedback({ items: [FAILED_ITEM] });
    await pressButton(/Please add LPG/);
    await pressButton('Delete');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /Please add LPG/ })).toBeOnTheScreen();
  });

  it('loads again after a read error', async () => {
    const { setFaults } = await renderFeedback({
      items: [{ state: 'sent' }],
      faults: { failReads: 'feedback_items' },
    });
    await screen.findByText("Couldn't load your messages");

    setFaults({});
    await pressButton('Retry');

    expect(await screen.findByText('Please add LPG')).toBeOnTheScreen();
  });
});
