import {NO_BILLING_DETAILS, type BillingDetails} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

const OWNER_ROWS = {
  company: {table: 'companies', condition: 'id = $1 AND id = $2'},
  client: {table: 'clients', condition: 'company_id = $1 AND id = $2'},
};
export type OwnerType = keyof typeof OWNER_ROWS;

export async function getBillingDetails(
  scope: CompanyScope,
  ownerType: OwnerType,
  ownerId: string,
): Promise<BillingDetails> {
  const {table, condition} = OWNER_ROWS[ownerType];
  const {billingDetails} = await queryRecord<{
    billingDetails: BillingDetails | null;
  }>(
    scope,
    ownerType,
    ownerId,
    `SELECT billing_details FROM ${table} WHERE ${condition}`,
  );
  return billingDetails ?? NO_BILLING_DETAILS;
}

export function updateClientBillingDetails(
  {db, companyId}: CompanyScope,
  clientId: string,
  details: BillingDetails | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE clients SET billing_details = $3 WHERE company_id = $1 AND id = $2',
    [companyId, clientId, details],
  );
}
