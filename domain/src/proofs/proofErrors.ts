export const PROOF_ERRORS = {
  stop_not_open: 409,
  invalid_proof_status: 409,
  office_proof_not_allowed: 409,
  review_item_resolved: 409,
  delivery_not_allowed: 409,
  pickup_has_delivery: 409,
  distance_exceeded: 422,
  proof_incomplete: 422,
  proof_kind_mismatch: 422,
  box_count_below_received: 422,
  unsupported_media_type: 422,
} as const;
