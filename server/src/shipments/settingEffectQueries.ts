import type {CompanyScope} from '../platform/context.ts';
import {queryRows} from '../platform/db/query.ts';
import {
  buildNoAttemptLeftCondition,
  WAITING_CONDITION,
} from './shipmentConditions.ts';

/** Returns the waiting shipments for which a condition on a setting differs between two of its `values`. */
async function listAffectedIds(
  {db, companyId}: CompanyScope,
  buildCondition: (parameter: string) => string,
  values: [unknown, unknown],
): Promise<string[]> {
  const rows = await queryRows<{id: string}>(
    db,
    `SELECT id FROM shipments
     WHERE company_id = $1 AND ${WAITING_CONDITION} AND ${buildCondition('$2')} <> ${buildCondition('$3')}`,
    [companyId, ...values],
  );
  return rows.map(row => row.id);
}

/** Returns the shipments that have an attempt left under only one of the limits. */
export function listIdsBetweenAttemptLimits(
  scope: CompanyScope,
  limits: [number, number],
): Promise<string[]> {
  return listAffectedIds(scope, buildNoAttemptLeftCondition, limits);
}

/** Returns the shipments that are due on only one of the dates. */
export function listIdsDueBetweenDates(
  scope: CompanyScope,
  dates: [string, string],
): Promise<string[]> {
  return listAffectedIds(scope, date => `(service_date <= ${date})`, dates);
}
