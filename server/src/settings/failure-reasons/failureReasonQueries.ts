import type {FailureReason, Page, PageQuery} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  createPage,
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  queryValue,
} from '../../platform/db/query.ts';
import {
  deleteIfUnreferenced,
  queryRecord,
} from '../../platform/db/queryRecord.ts';

const REASON_COLUMNS = 'id, label, active, next_step';

export function getFailureReason(
  scope: CompanyScope,
  reasonId: string,
): Promise<FailureReason> {
  return queryRecord(
    scope,
    'failure reason',
    reasonId,
    `SELECT ${REASON_COLUMNS} FROM failure_reasons WHERE company_id = $1 AND id = $2`,
  );
}

export async function listFailureReasons(
  {db, companyId}: CompanyScope,
  {cursor, limit}: PageQuery,
): Promise<Page<FailureReason>> {
  const rows = await queryRows<FailureReason>(
    db,
    `SELECT ${REASON_COLUMNS}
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

/** A proof names its reason by `label`. An inactive or renamed reason counts, since an offline phone still offers it. */
export async function findNextStep(
  {db, companyId}: CompanyScope,
  label: string,
): Promise<FailureReason['nextStep'] | undefined> {
  const reason = await queryOptionalRow<FailureReason>(
    db,
    `SELECT ${REASON_COLUMNS} FROM failure_reasons
     WHERE company_id = $1 AND (lower(label) = lower($2) OR $2 = ANY(former_labels))
     ORDER BY lower(label) = lower($2) DESC
     LIMIT 1`,
    [companyId, label],
  );
  return reason?.nextStep;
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

export function upsertFailureReason(
  {db, companyId}: CompanyScope,
  {id, label, active, nextStep}: FailureReason,
): Promise<FailureReason> {
  return queryRow(
    db,
    `INSERT INTO failure_reasons (company_id, id, label, active, next_step)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (company_id, id) DO UPDATE
     SET label = $3, active = $4, next_step = $5,
         former_labels = array_remove(failure_reasons.former_labels || failure_reasons.label, $3)
     RETURNING ${REASON_COLUMNS}`,
    [companyId, id, label, active, nextStep],
  );
}

export function hasActiveFailureReason({
  db,
  companyId,
}: CompanyScope): Promise<boolean> {
  return queryValue(
    db,
    'SELECT EXISTS (SELECT FROM failure_reasons WHERE company_id = $1 AND active)',
    [companyId],
  );
}

export function deleteFailureReason(
  scope: CompanyScope,
  id: string,
): Promise<boolean> {
  return deleteIfUnreferenced(scope, 'failure_reasons', id);
}
