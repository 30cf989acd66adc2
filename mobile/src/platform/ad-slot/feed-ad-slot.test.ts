import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createFeedAdSlot } from './feed-ad-slot';

const AD = { sponsor: 'Northway', text: 'Free tyre check', linkUrl: 'https://example.com/tyres' };

let server: Server | undefined;

async function startFeedServer(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/ad.json`;
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

it('loads the ad from the feed', async () => {
  const feedUrl = await startFeedServer((_request, response) => response.end(JSON.stringify(AD)));

  expect(await createFeedAdSlot(feedUrl).loadAd()).toEqual(AD);
});

it('adds no parameters to the request', async () => {
  const requests: string[] = [];
  const feedUrl = await startFeedServer((request, response) => {
    requests.push(`${request.method} ${request.url}`);
    response.end();
  });

  await createFeedAdSlot(feedUrl).loadAd();

  expect(requests).toEqual(['GET /ad.json']);
});

it('returns null without a feed URL', async () => {
  expect(await createFeedAdSlot(undefined).loadAd()).toBeNull();
});

it.each([
  ['a server error', 500, JSON.stringify(AD)],
  ['invalid JSON', 200, '<html>'],
  ['a missing sponsor', 200, JSON.stringify({ ...AD, sponsor: undefined })],
  ['a link that is not HTTPS', 200, JSON.stringify({ ...AD, linkUrl: 'tankwatt://settings' })],
  [
    'an image that is not HTTPS',
    200,
    JSON.stringify({ ...AD, imageUrl: 'http://example.com/a.png' }),
  ],
])('returns null for %s', async (_title, statusCode, body) => {
  const feedUrl = await startFeedServer((_request, response) =>
    response.writeHead(statusCode).end(body),
  );

  expect(await createFeedAdSlot(feedUrl).loadAd()).toBeNull();
});

it('returns null when the feed never responds', async () => {
  const feedUrl = await startFeedServer(() => {});

  expect(await createFeedAdSlot(feedUrl).loadAd()).toBeNull();
});
