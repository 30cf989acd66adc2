import { parseConfig, serverConfigSchema } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://tankwatt:secret@localhost/tankwatt',
  SMTP_URL: 'smtps://user:secret@smtp.example.com',
  MAIL_FROM: 'Tankwatt <no-reply@example.com>',
  CODE_SECRET: 'x'.repeat(32),
};

function parseServerConfig(overrides) {
  return parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

it('has defaults for a proxy on the same host', () => {
  expect(parseServerConfig({})).toEqual({
    ...REQUIRED_VARIABLES,
    TRUST_PROXY: ['loopback'],
    HOST: '127.0.0.1',
    PORT: 3000,
    LOG_LEVEL: 'info',
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
  expect(() => parseServerConfig({ [name]: undefined })).toThrow(name);
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/tankwatt'],
  ['SMTP_URL', 'smtp.example.com'],
  ['CODE_SECRET', 'x'.repeat(31)],
  ['FEEDBACK_EMAIL', 'feedback'],
  ['TRUST_PROXY', 'true'],
  ['PORT', '70000'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseServerConfig({ [name]: value })).toThrow(name);
});

it('does not repeat an invalid value in the error', () => {
  expect(() => parseServerConfig({ SMTP_URL: 'http://user:secret@example.com' })).toThrow(
    new Error(
      'Invalid environment variables:\n✖ Expected an smtp:// or smtps:// URL\n  → at SMTP_URL',
    ),
  );
});

it.each([
  ['false', []],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseServerConfig({ TRUST_PROXY: value }).TRUST_PROXY).toEqual(expected);
});
