import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';

import { createApiClient } from './api-client';

const credentials = { email: 'driver@example.com', password: 'correct horse' };

/** Returns the error of a sign-in against a local server that answers with `handleRequest`. */
async function captureSignInError(handleRequest) {
  const server = createServer((_request, response) => handleRequest(response)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const apiClient = createApiClient(`http://127.0.0.1:${server.address().port}`);
  const error = await apiClient.signIn(credentials).catch((caughtError) => caughtError);
  server.close();
  return error;
}

it("exposes the server's code, message and retry delay", async () => {
  const details = { code: 'rateLimited', message: 'Too many requests', retryAfterSeconds: 30 };

  const error = await captureSignInError((response) =>
    response.writeHead(429).end(JSON.stringify({ error: details })),
  );

  expect(error).toMatchObject({ ...details, status: 429 });
});

it('reports a closed connection as unreachable', async () => {
  const error = await captureSignInError((response) => response.destroy());

  expect(error).toMatchObject({ code: 'unreachable', status: null });
});

it("reports a proxy's error page as an unavailable service", async () => {
  const error = await captureSignInError((response) =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );

  expect(error).toMatchObject({ code: 'serviceUnavailable', status: 502 });
});

it('refuses a successful response that does not match the contract', async () => {
  const error = await captureSignInError((response) => response.end('<h1>Hotel Wi-Fi</h1>'));

  expect(error).toMatchObject({ code: 'invalidResponse', status: 200 });
});

it('keeps the password out of the error', async () => {
  const error = await captureSignInError((response) => response.destroy());

  expect(inspect(error, { depth: null, showHidden: true })).not.toContain(credentials.password);
});
