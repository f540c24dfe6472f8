import type {FailureReason, Page, PageQuery} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {createPage, executeStatement, queryRows} from '../db/query.ts';

export async function listFailureReasons(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<FailureReason>> {
  const rows = await queryRows<FailureReason>(
    db,
    `SELECT id, label, active
     FROM failure_reasons
     WHERE company_id = $1
       AND ($2::uuid IS NULL
            OR creation_order > (SELECT creation_order FROM failure_reasons WHERE company_id = $1 AND id = $2))
     ORDER BY creation_order
     LIMIT $3 + 1`,
    [companyId, cursor, limit],
  );
  return createPage(rows, limit);
}

export function insertFailureReasons(
  {db, companyId}: CompanyScope,
  labels: string[],
): Promise<void> {
  return executeStatement(
    db,
    'INSERT INTO failure_reasons (company_id, label) SELECT $1, unnest($2::text[])',
    [companyId, labels],
  );
}
