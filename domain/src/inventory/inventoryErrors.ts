export const INVENTORY_ERRORS = {
  box_not_in_warehouse: 409,
} as const;
