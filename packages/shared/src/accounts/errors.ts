// What can go wrong with signing in and with an account.

export const ACCOUNT_ERRORS = {
  wrong_code: 401,
  mail_unavailable: 503,
} as const;
