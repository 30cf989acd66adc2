import { API_PATHS, deleteAccountRequestSchema } from '@tankwatt/contract';

import type { ApiServer } from '../../http/api-server';
import type { ServerContext } from '../../server-context';
import { createAuthenticationHook } from '../auth/authentication-hook';
import { deleteAccount, getAccountSummary } from './service';

export function registerAccountRoutes(server: ApiServer, context: ServerContext): void {
  const onRequest = createAuthenticationHook(context);

  server.get(API_PATHS.accountSummary, { onRequest }, (request) =>
    getAccountSummary(context, request.accountId),
  );

  server.delete(
    API_PATHS.account,
    { onRequest, schema: { body: deleteAccountRequestSchema } },
    async (request, reply) => {
      await deleteAccount(context, request.accountId, request.body.password);
      return reply.status(204).send();
    },
  );
}
