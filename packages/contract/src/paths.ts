export const API_PATHS = {
  health: '/health',
  signUp: '/auth/signup',
  verifyEmail: '/auth/verify',
  resendCode: '/auth/resend',
  signIn: '/auth/signin',
  signOut: '/auth/signout',
  requestReset: '/auth/reset',
  confirmReset: '/auth/reset/confirm',
  account: '/account',
  accountSummary: '/account/summary',
  sync: '/sync',
  feedback: '/feedback',
} as const;
