export const ACCOUNT_ERRORS = {
  invalid_credentials: 401,
  account_disabled: 403,
  email_in_use: 409,
  name_in_use: 409,
  code_prefix_in_use: 409,
  client_inactive: 409,
  last_admin: 409,
  last_failure_reason: 409,
  incorrect_password: 422,
  invalid_postal_code: 422,
  invalid_zone_code: 422,
  too_many_attempts: 429,
} as const;
