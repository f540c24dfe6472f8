export const SHIPMENT_ERRORS = {
  code_in_use: 409,
  invalid_shipment_state: 409,
  shipment_field_locked: 409,
  export_too_large: 413,
} as const;
