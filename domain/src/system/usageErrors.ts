export const USAGE_ERRORS = {
  too_many_zones: 413,
  too_many_requests: 429,
  too_many_open_imports: 429,
  too_many_uncited_media: 429,
} as const;
