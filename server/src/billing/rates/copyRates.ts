import {
  assertPartyCurrency,
  requireRecord,
  type Rate,
  type RateCopy,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {executeStatement, queryRows} from '../../platform/db/query.ts';
import {getParty, listParties} from './partyQueries.ts';
import {RATE_COLUMNS} from './rateQueries.ts';

/** Removes the part of the targets' rates that applies from `effectiveFrom`; without that date, all of it. */
async function clearTargetRates(
  {db, companyId}: CompanyScope,
  {targetPartyIds, effectiveFrom}: RateCopy,
): Promise<void> {
  const values = [companyId, targetPartyIds, effectiveFrom];
  await executeStatement(
    db,
    'DELETE FROM rates WHERE company_id = $1 AND party_id = ANY($2) AND ($3::date IS NULL OR effective_from >= $3)',
    values,
  );
  await executeStatement(
    db,
    'UPDATE rates SET effective_to = least(effective_to, $3::date - 1) WHERE company_id = $1 AND party_id = ANY($2)',
    values,
  );
}

function insertRateCopies(
  {db, companyId}: CompanyScope,
  {partyId, targetPartyIds, effectiveFrom}: RateCopy,
): Promise<Rate[]> {
  return queryRows(
    db,
    `INSERT INTO rates (company_id, party_type, party_id, unit, amount, currency, effective_from, effective_to)
     SELECT DISTINCT company_id, party_type, target_id, unit, amount, currency,
            greatest(effective_from, $4::date), effective_to
     FROM rates, unnest($3::uuid[]) AS target_id
     WHERE company_id = $1 AND party_id = $2 AND (effective_to < $4) IS NOT TRUE
     RETURNING ${RATE_COLUMNS}`,
    [companyId, partyId, targetPartyIds, effectiveFrom],
  );
}

export async function copyRates(
  context: CommandContext,
  copy: RateCopy,
): Promise<Rate[]> {
  const {partyType, currency} = await getParty(context, copy);
  await clearTargetRates(context, copy);

  const parties = await listParties(context);
  for (const targetId of copy.targetPartyIds) {
    const target = parties.find(
      party => party.partyType === partyType && party.partyId === targetId,
    );
    assertPartyCurrency(
      currency,
      requireRecord(target, partyType, targetId).currency,
    );
  }
  context.publishChange({type: 'settlements_changed'});
  return insertRateCopies(context, copy);
}
