import { buildFeedback, buildVehicleChange, buildVehicleChanges } from '../../test/builders';
import { summarizeResponse } from '../../test/response-summary';
import { setUpServer } from '../../test/server-fixture';

const { createClient, createDevices } = setUpServer();
const vehicle = buildVehicleChange();
const email = 'driver@example.com';

describe.each([
  ['POST', '/sync'],
  ['POST', '/auth/signout'],
  ['GET', '/account/summary'],
  ['DELETE', '/account'],
])('%s %s', (method, path) => {
  it.each([undefined, '', 'unknown-token'])('refuses the token %p', async (token) => {
    const response = await createClient(token).sendRequest(method, path);

    expect(summarizeResponse(response)).toBe('401 unauthenticated');
  });
});

it.each([
  ['no cursor', { changes: [vehicle] }, 'body/cursor'],
  ['a malformed cursor', { cursor: 'yesterday', changes: [vehicle] }, 'cursor must be'],
  [
    'a change without an id',
    { cursor: null, changes: [vehicle, { type: 'entry', record: {} }] },
    'body/changes/1/record/id',
  ],
  ['1,001 changes', { cursor: null, changes: buildVehicleChanges(1001) }, '<=1000 items'],
])(
  'refuses a sync request with %s and stores nothing',
  async (_description, body, expectedMessage) => {
    const [phone] = await createDevices();

    const response = await phone.post('/sync', body);

    expect(summarizeResponse(response)).toBe('400 invalidRequest');
    expect(response.body.error.message).toContain(expectedMessage);
    expect((await phone.sync()).changes).toEqual([]);
  },
);

it.each([
  ['/auth/signup', 'email', { email: 'driver', password: '12345678' }],
  ['/auth/signup', 'email', { email: `${email}, other@example.com`, password: '12345678' }],
  ['/auth/signup', 'password', { email, password: '1234567' }],
  ['/auth/signin', 'password', { email, password: 'x'.repeat(129) }],
  ['/auth/signin', 'email', { email: `a\u0000${email}`, password: '12345678' }],
  ['/auth/verify', 'code', { challengeId: vehicle.record.id, code: '12345' }],
  ['/auth/resend', 'challengeId', { challengeId: '1' }],
  ['/feedback', 'text', buildFeedback({ text: '  ' })],
  ['/feedback', 'text', buildFeedback({ text: 'x'.repeat(1001) })],
])('%s names an invalid %s', async (path, field, body) => {
  const response = await createClient().post(path, body);

  expect(summarizeResponse(response)).toBe('400 invalidRequest');
  expect(response.body.error.message).toContain(`body/${field}`);
});

it.each([
  ['truncated JSON', 'application/json', '{"cursor":'],
  ['an empty body', 'application/json', ''],
  ['a __proto__ key', 'application/json', '{"cursor":null,"changes":[],"__proto__":{}}'],
  ['another media type', 'application/xml', '<sync/>'],
])('refuses %s', async (_description, contentType, body) => {
  const [phone] = await createDevices();

  const response = await phone.sendRawRequest('/sync', {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

  expect(summarizeResponse(response)).toBe('400 invalidRequest');
});

it.each([
  ['/sync', 2_097_152],
  ['/feedback', 16_384],
])('%s refuses a body over %d bytes', async (path, limitBytes) => {
  const [phone] = await createDevices();

  const response = await phone.post(path, 'x'.repeat(limitBytes - 1));

  expect(summarizeResponse(response)).toBe('413 payloadTooLarge');
  expect(response.body.error.message).toBe(`body must be at most ${limitBytes} bytes`);
});

it.each([
  ['/vehicles', '404 notFound'],
  ['/%zz', '400 invalidRequest'],
])('answers GET %s with %s', async (path, expected) => {
  expect(summarizeResponse(await createClient().sendRequest('GET', path))).toBe(expected);
});
