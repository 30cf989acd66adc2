import { randomBytes } from 'node:crypto';

import { systemClock } from '../src/clock';
import { createServer } from '../src/create-server';
import { openDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate-database';
import { createPostgresRepositories, type Repositories } from '../src/repositories';
import { runCommand } from '../src/run-command';
import { hashPassword } from '../src/secrets';
import { consoleMailer } from './console-mailer';
import { allowCrossOriginRequests } from './cors';
import { createMemoryRepositories } from './memory/repositories';

const PORT = Number(process.env.PORT ?? 3000);
const TEST_LOGIN = { email: 'driver@example.com', password: 'tankwatt-dev' };

async function createRepositories(databaseUrl: string | undefined): Promise<Repositories> {
  if (!databaseUrl) return createMemoryRepositories();
  await migrateDatabase(databaseUrl);
  return createPostgresRepositories(openDatabase(databaseUrl));
}

runCommand(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  const repositories = await createRepositories(databaseUrl);
  const passwordHash = await hashPassword(TEST_LOGIN.password);
  await repositories.accounts.createAccount(TEST_LOGIN.email, passwordHash);

  const server = await createServer({
    repositories,
    mailer: consoleMailer,
    clock: systemClock,
    codeSecret: randomBytes(32).toString('hex'),
    feedbackEmail: 'feedback@example.com',
    log: { level: 'warn' },
  });
  await allowCrossOriginRequests(server);
  // Listens on every interface, so that a phone on the same network can connect.
  await server.listen({ host: '0.0.0.0', port: PORT });

  console.log(`API: http://localhost:${PORT} (${databaseUrl ? 'PostgreSQL' : 'in memory'})`);
  console.log(`Test login: ${TEST_LOGIN.email} / ${TEST_LOGIN.password}`);
});
