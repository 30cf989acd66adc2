import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../../server-context';
import { authenticateToken, createUnauthenticatedError } from './service';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes that use the authentication hook. */
    accountId: string;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (token === undefined) throw createUnauthenticatedError();
  return token;
}

/** An `onRequest` hook, so that the body of an unauthenticated request is never parsed. */
export function createAuthenticationHook(
  context: ServerContext,
): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    request.accountId = await authenticateToken(context, getBearerToken(request));
  };
}
