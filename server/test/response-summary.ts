import { errorResponseSchema } from '@tankwatt/contract';

import type { TestResponse } from './test-client';

/** Returns `200` or `401 unauthenticated`, and throws when an error has another format. */
export function summarizeResponse({ status, body }: TestResponse): string {
  return status < 400 ? `${status}` : `${status} ${errorResponseSchema.parse(body).error.code}`;
}

export function countResponses(responses: readonly TestResponse[]): Record<string, number> {
  const countsBySummary: Record<string, number> = {};
  for (const summary of responses.map(summarizeResponse)) {
    countsBySummary[summary] = (countsBySummary[summary] ?? 0) + 1;
  }
  return countsBySummary;
}
