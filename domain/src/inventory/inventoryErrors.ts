export const INVENTORY_ERRORS = {
  box_not_in_warehouse: 409,
  handover_incomplete: 409,
  handover_requires_client: 409,
  handover_mixed_clients: 409,
  handover_already_voided: 409,
  shipment_handed_over: 409,
} as const;
