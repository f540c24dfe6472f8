export const CASH_ERRORS = {
  cash_entry_not_reversible: 409,
  cash_deduction_too_large: 409,
  settlement_collections_changed: 409,
  payment_not_in_handover: 422,
} as const;
