import type {ImportSummary} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {executeStatement, queryOptionalRow} from '../platform/db/query.ts';

/** The result of validating a batch's current rows and options. */
export interface Review {
  summary: ImportSummary;
  codes: string[];
  /** Identifies the records outside the batch on which `summary` depends. */
  referencesHash: string;
}

export async function findLastReview(
  {db, companyId}: CompanyScope,
  batchId: string,
): Promise<Review | null> {
  const row = await queryOptionalRow<{lastReview: Review | null}>(
    db,
    'SELECT last_review FROM import_batches WHERE company_id = $1 AND id = $2',
    [companyId, batchId],
  );
  return row?.lastReview ?? null;
}

export function saveLastReview(
  {db, companyId}: CompanyScope,
  batchId: string,
  review: Review,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE import_batches SET last_review = $3 WHERE company_id = $1 AND id = $2',
    [companyId, batchId, review],
  );
}
