import { once } from 'node:events';

import { systemClock } from './clock';
import { parseConfig, serverConfigSchema } from './config';
import { createServer } from './create-server';
import { openDatabase } from './database/database';
import { createSmtpMailer } from './mailer';
import { createPostgresRepositories } from './repositories';
import { runCommand } from './run-command';

runCommand(async () => {
  const config = parseConfig(serverConfigSchema, process.env);
  const database = openDatabase(config.DATABASE_URL);
  const server = await createServer({
    repositories: createPostgresRepositories(database),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    clock: systemClock,
    codeSecret: config.CODE_SECRET,
    feedbackEmail: config.FEEDBACK_EMAIL,
    trustedProxies: config.TRUST_PROXY,
    log: { level: config.LOG_LEVEL },
  });

  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.listen({ host: config.HOST, port: config.PORT });

  await shutdownSignal;
  server.log.info('Shutting down');
  await server.close();
  await database.$client.end();
});
