import {requireRecord, type Party, type PartyKey} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {queryOptionalRow, queryRows} from '../../platform/db/query.ts';
import {queryRecord} from '../../platform/db/queryRecord.ts';

/** Takes the company id as `$1`. A user who drove and then changed role must still be paid. */
export const SELECT_PARTIES = `
  SELECT party.*,
         coalesce(
           last_close.currency,
           (SELECT currency FROM rates WHERE company_id = $1 AND party_id = party.party_id LIMIT 1),
           (SELECT adjustments -> 0 ->> 'currency' FROM settlements
            WHERE company_id = $1 AND party_id = party.party_id AND adjustments <> '[]' LIMIT 1)
         ) AS currency,
         last_close.period_to AS settled_through
  FROM (
    SELECT 'client', id, name, active FROM clients WHERE company_id = $1
    UNION ALL
    SELECT 'driver', id, name, active AND role = 'driver' FROM users
    WHERE company_id = $1
      AND (role = 'driver' OR EXISTS (SELECT FROM routes WHERE company_id = $1 AND driver_id = users.id))
  ) AS party (party_type, party_id, party_name, active)
  LEFT JOIN LATERAL (
    SELECT currency, period_to FROM settlements
    WHERE company_id = $1 AND party_id = party.party_id AND state = 'closed'
    ORDER BY period_to DESC
    LIMIT 1
  ) AS last_close ON true`;

export function listParties({db, companyId}: CompanyScope): Promise<Party[]> {
  return queryRows(db, `${SELECT_PARTIES} ORDER BY party_name, party_id`, [
    companyId,
  ]);
}

export async function getParty(
  {db, companyId}: CompanyScope,
  {partyType, partyId}: PartyKey,
): Promise<Party> {
  const party = await queryOptionalRow<Party>(
    db,
    `${SELECT_PARTIES} WHERE party_type = $2 AND party_id = $3`,
    [companyId, partyType, partyId],
  );
  return requireRecord(party, partyType, partyId);
}

export function getPartyById(
  scope: CompanyScope,
  partyId: string,
): Promise<Party> {
  return queryRecord(
    scope,
    'party',
    partyId,
    `${SELECT_PARTIES} WHERE party_id = $2`,
  );
}
