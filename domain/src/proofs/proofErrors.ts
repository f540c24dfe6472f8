export const PROOF_ERRORS = {
  stop_not_open: 409,
  distance_exceeded: 422,
  proof_incomplete: 422,
  unsupported_media_type: 422,
} as const;
