export const ACCOUNT_ERRORS = {
  invalid_credentials: 401,
  account_disabled: 403,
  email_in_use: 409,
} as const;
