import {ACCOUNT_ERRORS} from '../accounts/accountErrors.ts';
import {CASH_ERRORS} from '../billing/cash/cashErrors.ts';
import {SETTLEMENT_ERRORS} from '../billing/settlementErrors.ts';
import {WEBHOOK_ERRORS} from '../clients/webhookErrors.ts';
import {IMPORT_ERRORS} from '../imports/importErrors.ts';
import {INVENTORY_ERRORS} from '../inventory/inventoryErrors.ts';
import {PROOF_ERRORS} from '../proofs/proofErrors.ts';
import {RETENTION_ERRORS} from '../retention/retentionErrors.ts';
import {ROUTE_ERRORS} from '../routes/routeErrors.ts';
import {SHIPMENT_ERRORS} from '../shipments/shipmentErrors.ts';
import {USAGE_ERRORS} from '../system/usageErrors.ts';
import {WAREHOUSE_ERRORS} from '../warehouse/warehouseErrors.ts';

/** Every error code of the API with its HTTP status. The app's catalogs must translate each code. */
export const ERROR_CATALOG = {
  invalid_request: 400,
  invalid_token: 401,
  forbidden: 403,
  not_found: 404,
  idempotency_conflict: 409,
  request_too_large: 413,
  file_too_large: 413,
  internal_error: 500,
  service_unavailable: 503,
  ...ACCOUNT_ERRORS,
  ...CASH_ERRORS,
  ...IMPORT_ERRORS,
  ...INVENTORY_ERRORS,
  ...PROOF_ERRORS,
  ...RETENTION_ERRORS,
  ...ROUTE_ERRORS,
  ...SETTLEMENT_ERRORS,
  ...SHIPMENT_ERRORS,
  ...USAGE_ERRORS,
  ...WAREHOUSE_ERRORS,
  ...WEBHOOK_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOG;
