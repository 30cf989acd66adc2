import { runConcurrently, waitUntil } from '../../../test/async-helpers';
import { buildFeedback } from '../../../test/builders';
import { setUpServer } from '../../../test/server-fixture';
import { TEST_FEEDBACK_EMAIL } from '../../../test/test-server';
import { HOUR_MS } from '../../clock';
import { forwardDueFeedback, storeFeedback } from './service';

describe.each(['postgres', 'memory'])('feedback on %s', (storage) => {
  const { clock, getServer, createClient } = setUpServer({ storage });

  function getForwardedMessages({ id }) {
    return getServer()
      .getMessages(TEST_FEEDBACK_EMAIL)
      .filter((message) => message.includes(id));
  }

  /** Returns the forwarded message. */
  async function submitFeedback(feedback) {
    await createClient().post('/feedback', feedback);
    await waitUntil(() => getForwardedMessages(feedback).length > 0);
    return getForwardedMessages(feedback)[0];
  }

  it('is forwarded with its contact, without a sign-in', async () => {
    const message = await submitFeedback(buildFeedback({ text: 'Add LPG', contact: '@driver' }));

    expect(message).toContain('Add LPG\r\n\r\nContact: @driver');
  });

  it('has a Reply-To header when the contact is an email', async () => {
    const message = await submitFeedback(buildFeedback({ contact: 'driver@example.com' }));

    expect(message).toMatch(/^Reply-To: driver@example\.com$/m);
  });

  it('keeps any other contact out of the headers', async () => {
    const contact = 'driver@example.com\r\nBcc: other@example.com';

    const message = await submitFeedback(buildFeedback({ contact }));

    const [headers] = message.split('\r\n\r\n');
    expect(headers).not.toMatch(/driver@|other@/);
  });

  it('has NUL replaced with U+FFFD', async () => {
    const message = await submitFeedback(buildFeedback({ text: 'before\u0000after' }));

    expect(message).toContain('before=EF=BF=BDafter');
  });

  it('is acknowledged again when its id is repeated', async () => {
    const feedback = buildFeedback();
    await submitFeedback(feedback);

    const response = await createClient().post('/feedback', feedback);

    expect(response.status).toBe(204);
  });

  it('is forwarded once when it is stored and forwarded concurrently', async () => {
    const { context } = getServer();
    const feedback = buildFeedback();

    await runConcurrently(5, async () => {
      await storeFeedback(context, feedback);
      await forwardDueFeedback(context);
    });
    clock.advance(HOUR_MS);
    await forwardDueFeedback(context);

    expect(getForwardedMessages(feedback)).toHaveLength(1);
  });

  it('is forwarded later when the first mail fails', async () => {
    const { context } = getServer();
    const feedback = buildFeedback();
    const mailer = { sendMail: () => Promise.reject(new Error('connection refused')) };
    await storeFeedback(context, feedback);
    await expect(forwardDueFeedback({ ...context, mailer })).rejects.toThrow('connection refused');

    clock.advance(HOUR_MS);
    await forwardDueFeedback(context);

    expect(getForwardedMessages(feedback)).toHaveLength(1);
  });
});
