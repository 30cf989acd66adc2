import { errorResponseSchema, type ErrorCode } from '@tankwatt/contract';
import type { AxiosError } from 'axios';

/**
 * `unreachable` covers every request without a response, timeouts included. `invalidResponse` is
 * a body outside the contract, such as the page of a proxy or a captive portal.
 */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'invalidResponse';

interface ApiErrorDetails {
  code: ApiErrorCode;
  message: string;
  status?: number;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor({ code, message, status, retryAfterSeconds }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }
}

/** Does not keep `error` as the cause, because its request holds the token and the password. */
export function convertAxiosError({ response, message }: AxiosError): ApiError {
  if (response === undefined) return new ApiError({ code: 'unreachable', message });

  const { status } = response;
  const body = errorResponseSchema.safeParse(response.data);
  if (body.success) return new ApiError({ ...body.data.error, status });
  const code = status >= 500 ? 'serviceUnavailable' : 'invalidResponse';
  return new ApiError({ code, message, status });
}

export function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function isRefusedCodeError(error: unknown): boolean {
  return error instanceof ApiError && ['invalidCode', 'codeExpired'].includes(error.code);
}

export function isWrongPasswordError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'invalidCredentials';
}
