// What can go wrong with signing in and with an account.

export const ACCOUNT_ERRORS = {
  wrong_code: 401,
  wrong_passkey: 401,
  account_suspended: 403,
  invitation_needed: 403,
  passkey_not_added: 422,
  too_many_passkeys: 409,
  too_many_sensors: 409,
  receipt_refused: 422,
  purchase_taken: 409,
  store_unavailable: 503,
  mail_unavailable: 503,
} as const;
