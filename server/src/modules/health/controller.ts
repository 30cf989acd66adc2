import { API_PATHS } from '@tankwatt/contract';

import type { ApiServer } from '../../http/api-server';
import type { ServerContext } from '../../server-context';

export function registerHealthRoutes(server: ApiServer, context: ServerContext): void {
  server.get(API_PATHS.health, async () => {
    await context.repositories.health.checkStorage();
    return { status: 'ok' };
  });
}
