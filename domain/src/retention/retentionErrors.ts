export const RETENTION_ERRORS = {
  shipment_not_finished: 409,
  recipient_in_open_import: 409,
  recipient_erased: 409,
} as const;
