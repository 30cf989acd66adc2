import { API_PATHS, feedbackRequestSchema } from '@tankwatt/contract';

import type { ApiServer } from '../../http/api-server';
import type { ServerContext } from '../../server-context';
import { IP_RATE_LIMITS } from '../rate-limit/limits';
import { forwardDueFeedback, storeFeedback } from './service';

export function registerFeedbackRoutes(server: ApiServer, context: ServerContext): void {
  let forwarding = Promise.resolve();
  server.addHook('onClose', () => forwarding);

  server.post(
    API_PATHS.feedback,
    { config: { rateLimit: IP_RATE_LIMITS.feedback }, schema: { body: feedbackRequestSchema } },
    async (request, reply) => {
      await storeFeedback(context, request.body);
      // The response does not wait for SMTP: the item is stored, and a periodic job retries.
      forwarding = forwarding
        .then(() => forwardDueFeedback(context))
        .catch((error: unknown) => request.log.error({ err: error }, 'Forwarding feedback failed'));
      return reply.status(204).send();
    },
  );
}
