import compress from '@fastify/compress';
import fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import type { ApiServer } from './http/api-server';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { createLoggerOptions, type LogOptions } from './http/logging';
import { registerAccountRoutes } from './modules/account/controller';
import { registerAuthRoutes } from './modules/auth/controller';
import { registerChallengeRoutes } from './modules/challenge/controller';
import { registerFeedbackRoutes } from './modules/feedback/controller';
import { registerHealthRoutes } from './modules/health/controller';
import { registerIpRateLimits } from './modules/rate-limit/plugin';
import { registerSyncRoutes } from './modules/sync/controller';
import { schedulePeriodicJobs } from './periodic-jobs';
import type { ServerContext } from './server-context';

export interface ServerOptions extends ServerContext {
  /** The peers whose X-Forwarded-For header names the client. */
  trustedProxies?: string[];
  log: LogOptions;
}

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

export async function createServer(options: ServerOptions): Promise<ApiServer> {
  const { trustedProxies = [], log, ...context } = options;
  const server = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
    logger: createLoggerOptions(log),
    frameworkErrors: handleError,
    // Fastify's own 503 body is not in the error format, so open connections are served instead.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.decorateRequest('accountId', '');
  // Shutdown waits for open connections, so a response that it overlaps must end its connection.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('connection', 'close');
  });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerIpRateLimits(server, context);

  registerHealthRoutes(server, context);
  registerAuthRoutes(server, context);
  registerChallengeRoutes(server, context);
  registerAccountRoutes(server, context);
  registerSyncRoutes(server, context);
  registerFeedbackRoutes(server, context);
  schedulePeriodicJobs(server, context);
  return server;
}
