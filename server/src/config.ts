import { join } from 'node:path';
import { z } from 'zod';

/** Resolves from both `src/` and `dist/`. */
export const MIGRATIONS_DIRECTORY = join(__dirname, '../migrations');

const proxyAddressSchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  CODE_SECRET: z.string().min(32),
  FEEDBACK_EMAIL: z.email().optional(),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform((list) => (list === 'false' ? [] : list.split(',').map((item) => item.trim())))
    .pipe(z.array(proxyAddressSchema)),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});

/** The error names each invalid variable but not its value, which can be a secret. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: Record<string, string | undefined>,
): Config {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
