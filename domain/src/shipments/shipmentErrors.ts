export const SHIPMENT_ERRORS = {
  code_in_use: 409,
  invalid_shipment_state: 409,
} as const;
