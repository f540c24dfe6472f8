export const WAREHOUSE_ERRORS = {
  unknown_code: 404,
  ambiguous_code: 409,
  receipt_not_reversible: 409,
  box_on_other_route: 409,
  box_not_on_route: 409,
  box_not_unloadable: 409,
  write_off_not_allowed: 409,
  weak_link_match: 409,
  stop_fully_loaded: 409,
  box_barcode_required: 422,
} as const;
