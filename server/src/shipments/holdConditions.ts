// The two halves of `isShipmentOnHold`, as conditions on `shipments` for company $1 with maxAttempts $2.

export const HAS_NO_ATTEMPT_LEFT = '(attempts >= $2 + extra_attempts)';

export const HAS_MISSING_BOX = `(
  shipments.id = ANY(ARRAY(SELECT shipment_id FROM boxes WHERE company_id = $1 AND state = 'missing')))`;
