import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentry-crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

function getSentryOptions() {
  createSentryCrashReporter(DSN);
  return jest.mocked(Sentry.init).mock.lastCall[0];
}

afterEach(() => jest.clearAllMocks());

it.each([undefined, ''])('does not use Sentry when the DSN is %p', (dsn) => {
  createSentryCrashReporter(dsn).reportError(new Error('Render failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('passes an error to Sentry', () => {
  const error = new Error('Render failed');

  createSentryCrashReporter(DSN).reportError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('records no breadcrumbs, sessions or personal data', () => {
  expect(getSentryOptions()).toMatchObject({
    dsn: DSN,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
  });
});

it.each([
  ['an error message', { exception: { values: [{ type: 'Error', value: 'params: PRIVATE' }] } }],
  ['a log message', { message: 'PRIVATE' }],
  ['the user', { user: { email: 'PRIVATE' } }],
  ['a request', { request: { headers: { authorization: 'PRIVATE' }, data: 'PRIVATE' } }],
  ['a thrown object', { extra: { __serialized__: { note: 'PRIVATE' } } }],
  ['a breadcrumb', { breadcrumbs: [{ message: 'PRIVATE' }] }],
  ["the device's name", { contexts: { device: { name: 'PRIVATE' } } }],
])('removes %s from a report', (_title, event) => {
  const report = getSentryOptions().beforeSend(event, {});

  expect(JSON.stringify(report)).not.toContain('PRIVATE');
});

it('keeps the error type and stack trace', () => {
  const exception = { values: [{ type: 'TypeError', stacktrace: { frames: [{ lineno: 12 }] } }] };

  expect(getSentryOptions().beforeSend({ exception }, {})).toMatchObject({ exception });
});
