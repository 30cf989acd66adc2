import {
  API_PATHS,
  challengeSchema,
  confirmResetRequestSchema,
  resetRequestSchema,
  signUpRequestSchema,
  verifyEmailRequestSchema,
} from '@tankwatt/contract';

import type { ApiServer } from '../../http/api-server';
import type { ServerContext } from '../../server-context';
import { IP_RATE_LIMITS } from '../rate-limit/limits';
import { confirmReset, requestReset, resendCode, signUp, verifyEmail } from './service';

export function registerChallengeRoutes(server: ApiServer, context: ServerContext): void {
  const mailConfig = { rateLimit: IP_RATE_LIMITS.mail };
  const credentialsConfig = { rateLimit: IP_RATE_LIMITS.credentials };

  server.post(
    API_PATHS.signUp,
    { config: mailConfig, schema: { body: signUpRequestSchema } },
    async (request, reply) => reply.status(202).send(await signUp(context, request.body)),
  );

  server.post(
    API_PATHS.requestReset,
    { config: mailConfig, schema: { body: resetRequestSchema } },
    async (request, reply) => reply.status(202).send(await requestReset(context, request.body)),
  );

  server.post(
    API_PATHS.resendCode,
    { config: mailConfig, schema: { body: challengeSchema } },
    async (request, reply) => {
      await resendCode(context, request.body);
      return reply.status(204).send();
    },
  );

  server.post(
    API_PATHS.verifyEmail,
    { config: credentialsConfig, schema: { body: verifyEmailRequestSchema } },
    (request) => verifyEmail(context, request.body),
  );

  server.post(
    API_PATHS.confirmReset,
    { config: credentialsConfig, schema: { body: confirmResetRequestSchema } },
    (request) => confirmReset(context, request.body),
  );
}
