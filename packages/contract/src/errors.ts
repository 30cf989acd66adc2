import { z } from 'zod';

/** Only `unauthenticated` has status 401, because the app signs out on that status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalidRequest: 400,
  /** The code is wrong, and another attempt is allowed. */
  invalidCode: 400,
  /** The code is too old or has no attempts left. A resend issues a new one. */
  codeExpired: 400,
  /** The challenge is unknown, completed or too old. The sign-up or reset starts again. */
  challengeExpired: 400,
  unauthenticated: 401,
  invalidCredentials: 403,
  notFound: 404,
  payloadTooLarge: 413,
  rateLimited: 429,
  /** The address has reached its daily limit of wrong codes. */
  tooManyCodeFailures: 429,
  internalError: 500,
  /** PostgreSQL or the SMTP server is unreachable. */
  serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
export const ERROR_CODES = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[];

/** The body of every 4xx and 5xx response. The app translates `code`; `message` is technical. */
export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    /** Present with status 429, and equal to the Retry-After header. */
    retryAfterSeconds: z.int().optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
