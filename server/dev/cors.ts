import cors from '@fastify/cors';

import type { ApiServer } from '../src/http/api-server';

/** The browser preview runs on another port. The phone app needs no CORS headers. */
export async function allowCrossOriginRequests(server: ApiServer): Promise<void> {
  await server.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
}
