export const SETTLEMENT_ERRORS = {
  rate_overlap: 409,
  rate_currency_mismatch: 422,
  rate_change_out_of_range: 422,
  invalid_date_range: 422,
  settlement_closed: 409,
  settlement_period_overlap: 409,
  settlement_period_not_started: 422,
  settlement_total_changed: 409,
  settlement_has_unrated_work: 422,
  too_many_adjustments: 422,
} as const;
