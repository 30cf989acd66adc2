import { API_PATHS, signInRequestSchema } from '@tankwatt/contract';

import type { ApiServer } from '../../http/api-server';
import type { ServerContext } from '../../server-context';
import { IP_RATE_LIMITS } from '../rate-limit/limits';
import { createAuthenticationHook, getBearerToken } from './authentication-hook';
import { signIn, signOut } from './service';

export function registerAuthRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    API_PATHS.signIn,
    { config: { rateLimit: IP_RATE_LIMITS.credentials }, schema: { body: signInRequestSchema } },
    (request) => signIn(context, request.body),
  );

  server.post(
    API_PATHS.signOut,
    { onRequest: createAuthenticationHook(context) },
    async (request, reply) => {
      await signOut(context, getBearerToken(request));
      return reply.status(204).send();
    },
  );
}
