import { z } from 'zod';

export const AUTH_LIMITS = {
  emailLength: 254,
  minimumPasswordLength: 8,
  maximumPasswordLength: 128,
  codeLength: 6,
  codeLifetimeMinutes: 10,
} as const;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(AUTH_LIMITS.emailLength)
  .pipe(z.email());
export const passwordSchema = z.string().min(1).max(AUTH_LIMITS.maximumPasswordLength);
export const newPasswordSchema = passwordSchema.min(AUTH_LIMITS.minimumPasswordLength);
export const codeSchema = z.string().length(AUTH_LIMITS.codeLength).regex(/^\d+$/);

/**
 * A challenge is one pending sign-up or password reset. A code is valid only with the id of the
 * challenge that it was mailed for, and only the device that started the challenge knows that id.
 */
export const challengeSchema = z.object({ challengeId: z.uuid() });

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const verifyEmailRequestSchema = challengeSchema.extend({ code: codeSchema });
export const signInRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const confirmResetRequestSchema = verifyEmailRequestSchema.extend({
  password: newPasswordSchema,
});

export const sessionSchema = z.object({
  token: z.string(),
  account: z.object({ id: z.uuid(), email: z.string() }),
});

export type Challenge = z.infer<typeof challengeSchema>;
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type VerifyEmailRequest = z.infer<typeof verifyEmailRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type ResetRequest = z.infer<typeof resetRequestSchema>;
export type ConfirmResetRequest = z.infer<typeof confirmResetRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
