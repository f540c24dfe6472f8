import type {BillingDetails} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement} from '../../platform/db/query.ts';

export function updateCompanyBillingDetails(
  {db, companyId}: CompanyScope,
  details: BillingDetails | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE companies SET billing_details = $2 WHERE id = $1',
    [companyId, details],
  );
}
