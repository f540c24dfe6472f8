export const IMPORT_ERRORS = {
  import_not_in_review: 409,
  too_many_rows: 413,
  file_empty: 422,
  file_unclosed_quote: 422,
  import_has_errors: 422,
} as const;
