import { allowCrossOriginRequests } from '../dev/cors';
import { systemClock } from '../src/clock';
import { createServer, type ServerOptions } from '../src/create-server';
import { createSmtpMailer } from '../src/mailer';
import { purgeExpiredData } from '../src/periodic-jobs';
import type { ServerContext } from '../src/server-context';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox';
import { createTestAccounts, type TestAccounts } from './test-accounts';
import { openTestStorage, type StorageOption } from './test-storage';

export const TEST_FEEDBACK_EMAIL = 'feedback@example.com';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'repositories'>> {
  storage?: StorageOption;
  /** The default is a free port. */
  port?: number;
}

export interface TestServer extends TestAccounts, Pick<SmtpInbox, 'getMessages' | 'getLatestCode'> {
  url: string;
  context: ServerContext;
  purgeExpiredData(): Promise<void>;
  replaceSyncEpochs(): Promise<number>;
  stop(): Promise<void>;
}

/** Starts the real server on loopback, with its own PostgreSQL database and SMTP server. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { storage: storageOption = 'postgres', port = 0, ...overrides } = options;
  const storage = await openTestStorage(storageOption);
  const inbox = await startSmtpInbox();
  const context: ServerOptions = {
    repositories: storage.repositories,
    mailer: createSmtpMailer(inbox.url, 'Tankwatt <no-reply@example.com>'),
    clock: systemClock,
    codeSecret: 'the code secret of the test server',
    feedbackEmail: TEST_FEEDBACK_EMAIL,
    trustedProxies: ['loopback'],
    log: { level: 'error' },
    ...overrides,
  };
  const server = await createServer(context);
  await allowCrossOriginRequests(server);

  return {
    ...createTestAccounts(context),
    url: await server.listen({ host: '127.0.0.1', port }),
    context,
    getMessages: inbox.getMessages,
    getLatestCode: inbox.getLatestCode,
    purgeExpiredData: () => purgeExpiredData(context),
    replaceSyncEpochs: () => storage.repositories.sync.replaceAllEpochs(),
    async stop() {
      await server.close();
      await inbox.stop();
      await storage.close();
    },
  };
}
