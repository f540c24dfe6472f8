import type {RetentionPolicy} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
} from '../../platform/db/query.ts';

export function getRetentionPolicy({
  db,
  companyId,
}: CompanyScope): Promise<RetentionPolicy> {
  return queryRow(
    db,
    'SELECT media_retention_months, recipient_retention_months FROM companies WHERE id = $1',
    [companyId],
  );
}

export function updateRetentionPolicy(
  {db, companyId}: CompanyScope,
  {mediaRetentionMonths, recipientRetentionMonths}: RetentionPolicy,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE companies SET media_retention_months = $2, recipient_retention_months = $3 WHERE id = $1',
    [companyId, mediaRetentionMonths, recipientRetentionMonths],
  );
}

export function listCompaniesWithRetention(
  db: Database,
): Promise<{companyId: string}[]> {
  return queryRows(
    db,
    `SELECT id AS company_id FROM companies
     WHERE media_retention_months IS NOT NULL OR recipient_retention_months IS NOT NULL`,
    [],
  );
}
