import {NO_TERMS, type PartyKey, type PartyTerms} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {executeStatement, queryRows} from '../../platform/db/query.ts';

/** A party that never saved terms is absent. */
export async function getTermsByPartyId(
  {db, companyId}: CompanyScope,
  partyIds: string[],
): Promise<Map<string, PartyTerms>> {
  const rows = await queryRows<PartyTerms & {partyId: string}>(
    db,
    `SELECT party_id, minimum_per_shipment::text, percentage_lines
     FROM party_terms WHERE company_id = $1 AND party_id = ANY($2)`,
    [companyId, partyIds],
  );
  return new Map(rows.map(({partyId, ...terms}) => [partyId, terms]));
}

export async function getPartyTerms(
  scope: CompanyScope,
  party: PartyKey,
): Promise<PartyTerms> {
  const termsByPartyId = await getTermsByPartyId(scope, [party.partyId]);
  return termsByPartyId.get(party.partyId) ?? NO_TERMS;
}

export function upsertPartyTerms(
  {db, companyId}: CompanyScope,
  {partyType, partyId}: PartyKey,
  {minimumPerShipment, percentageLines}: PartyTerms,
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO party_terms (company_id, party_type, party_id, minimum_per_shipment, percentage_lines)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (company_id, party_id) DO UPDATE SET minimum_per_shipment = $4, percentage_lines = $5`,
    [
      companyId,
      partyType,
      partyId,
      minimumPerShipment,
      JSON.stringify(percentageLines),
    ],
  );
}
