import { seedFeedback } from '../../../test/fixtures/seed-feedback';
import { setUpSyncServer } from '../../../test/sync/sync-server';
import { createTestDataContext } from '../../../test/test-database';
import { eraseDatabase } from '../../data/device-state/erase-database';
import { listFeedbackItems } from '../../data/feedback/feedback-repository';
import { createApiClient } from '../api/api-client';
import { ApiError } from '../api/api-error';
import { sendQueuedFeedback } from './send-queued-feedback';

const server = setUpSyncServer();

async function createQueue(items) {
  const { database } = await createTestDataContext();
  seedFeedback(database, items);
  const apiClient = createApiClient(server.url);
  return {
    database,
    requestSpy: jest.spyOn(apiClient, 'sendFeedback'),
    runQueue: () => sendQueuedFeedback(database, apiClient),
  };
}

it('sends only the queued items, oldest first', async () => {
  const { requestSpy, runQueue } = await createQueue([
    { text: 'Newer', createdAt: '2027-03-02T00:00:00.000Z' },
    { text: 'Older', createdAt: '2027-03-01T00:00:00.000Z' },
    { state: 'sent' },
    { state: 'failed' },
  ]);

  await runQueue();

  expect(requestSpy.mock.calls.map(([request]) => request.text)).toEqual(['Older', 'Newer']);
});

it("stores the server's refusal and sends the next item", async () => {
  const { database, runQueue } = await createQueue([
    { text: 'x'.repeat(1001), createdAt: '2027-03-01T00:00:00.000Z' },
    { text: 'Valid', createdAt: '2027-03-02T00:00:00.000Z' },
  ]);

  await runQueue();

  expect(listFeedbackItems(database)).toMatchObject([
    { state: 'sent', error: null },
    {
      state: 'failed',
      error: { code: 'invalidRequest', message: expect.stringContaining('1000') },
    },
  ]);
});

it.each([
  { code: 'unreachable' },
  { code: 'rateLimited', status: 429 },
  { code: 'serviceUnavailable', status: 503 },
])('keeps the item queued after $code', async (details) => {
  const { database, requestSpy, runQueue } = await createQueue([{}]);
  requestSpy.mockRejectedValueOnce(new ApiError({ ...details, message: 'Request failed' }));

  await expect(runQueue()).rejects.toThrow('Request failed');

  expect(listFeedbackItems(database)).toMatchObject([{ state: 'queued' }]);
});

it('repeats the idempotency key in a retry', async () => {
  const id = '33333333-3333-4333-8333-333333333333';
  const { requestSpy, runQueue } = await createQueue([{ id }]);
  requestSpy.mockRejectedValueOnce(new ApiError({ code: 'unreachable', message: 'Timeout' }));
  await expect(runQueue()).rejects.toThrow('Timeout');

  await runQueue();

  expect(requestSpy.mock.calls.map(([request]) => request.id)).toEqual([id, id]);
});

it('sends nothing more after the database is erased', async () => {
  const { database, requestSpy, runQueue } = await createQueue([{}, {}]);

  const run = runQueue();
  eraseDatabase(database);
  await run;

  expect(requestSpy).toHaveBeenCalledTimes(1);
  expect(listFeedbackItems(database)).toEqual([]);
});
