import { API_PATHS, syncRequestSchema } from '@tankwatt/contract';

import type { ApiServer } from '../../http/api-server';
import type { ServerContext } from '../../server-context';
import { createAuthenticationHook } from '../auth/authentication-hook';
import { syncAccount } from './service';

/** A full page of the largest valid records, with every character escaped, is under 1.8 MB. */
const SYNC_BODY_LIMIT_BYTES = 2 * 1024 * 1024;

export function registerSyncRoutes(server: ApiServer, context: ServerContext): void {
  server.post(
    API_PATHS.sync,
    {
      onRequest: createAuthenticationHook(context),
      bodyLimit: SYNC_BODY_LIMIT_BYTES,
      schema: { body: syncRequestSchema },
    },
    (request) => syncAccount(context, request.accountId, request.body),
  );
}
