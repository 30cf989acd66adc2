import {
  accountSummarySchema,
  API_PATHS,
  challengeSchema,
  sessionSchema,
  syncResponseSchema,
  type AccountSummary,
  type Challenge,
  type ConfirmResetRequest,
  type DeleteAccountRequest,
  type FeedbackRequest,
  type ResetRequest,
  type Session,
  type SignInRequest,
  type SignUpRequest,
  type SyncRequest,
  type SyncResponse,
  type VerifyEmailRequest,
} from '@tankwatt/contract';
import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';

import { ApiError, convertAxiosError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;
/** Long enough to upload a full page on a 2G connection. */
const SYNC_TIMEOUT_MS = 90_000;

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  signUp: (request: SignUpRequest) => Promise<Challenge>;
  verifyEmail: (request: VerifyEmailRequest) => Promise<Session>;
  resendCode: (challenge: Challenge) => Promise<void>;
  signIn: (request: SignInRequest) => Promise<Session>;
  requestReset: (request: ResetRequest) => Promise<Challenge>;
  confirmReset: (request: ConfirmResetRequest) => Promise<Session>;
  sendFeedback: (request: FeedbackRequest) => Promise<void>;
  signOut: (token: string) => Promise<void>;
  getAccountSummary: (token: string) => Promise<AccountSummary>;
  deleteAccount: (token: string, request: DeleteAccountRequest) => Promise<void>;
  syncPage: (token: string, request: SyncRequest) => Promise<SyncResponse>;
}

export function createApiClient(apiUrl: string): ApiClient {
  const http = create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? convertAxiosError(error) : error;
  });

  return {
    signUp: async (request) =>
      parseBody(challengeSchema, await http.post(API_PATHS.signUp, request)),
    verifyEmail: async (request) =>
      parseBody(sessionSchema, await http.post(API_PATHS.verifyEmail, request)),
    resendCode: async (challenge) => {
      await http.post(API_PATHS.resendCode, challenge);
    },
    signIn: async (request) => parseBody(sessionSchema, await http.post(API_PATHS.signIn, request)),
    requestReset: async (request) =>
      parseBody(challengeSchema, await http.post(API_PATHS.requestReset, request)),
    confirmReset: async (request) =>
      parseBody(sessionSchema, await http.post(API_PATHS.confirmReset, request)),
    sendFeedback: async (request) => {
      await http.post(API_PATHS.feedback, request);
    },
    signOut: async (token) => {
      await http.post(API_PATHS.signOut, {}, createAuthConfig(token));
    },
    getAccountSummary: async (token) => {
      const response = await http.get(API_PATHS.accountSummary, createAuthConfig(token));
      return parseBody(accountSummarySchema, response);
    },
    deleteAccount: async (token, request) => {
      await http.delete(API_PATHS.account, { ...createAuthConfig(token), data: request });
    },
    syncPage: async (token, request) => {
      const config = { ...createAuthConfig(token), timeout: SYNC_TIMEOUT_MS };
      return parseBody(syncResponseSchema, await http.post(API_PATHS.sync, request, config));
    },
  };
}

function createAuthConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function parseBody<Body>(schema: ZodType<Body>, { data, status, config }: AxiosResponse): Body {
  const body = schema.safeParse(data);
  if (body.success) return body.data;
  const message = `The response body of ${config.url} does not match the contract`;
  throw new ApiError({ code: 'invalidResponse', message, status });
}
