export const WEBHOOK_ERRORS = {
  webhook_url_not_allowed: 400,
  too_many_webhooks: 413,
} as const;
