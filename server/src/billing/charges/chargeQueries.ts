import type {NewShipmentCharge, ShipmentCharge} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryRow,
  queryRows,
} from '../../platform/db/query.ts';
import {SELECT_PARTIES} from '../rates/partyQueries.ts';

export type StoredCharge = Omit<ShipmentCharge, 'currency' | 'status'>;

const CHARGE_COLUMNS = 'id, shipment_id, party_type, label, amount::text';

/** Returns the charges that have no entry in the ledger, or only reversed ones. */
export function listPendingCharges(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<StoredCharge[]> {
  return queryRows(
    db,
    `SELECT ${CHARGE_COLUMNS}
     FROM shipment_charges
     WHERE company_id = $1 AND shipment_id = ANY($2) AND NOT is_removed
       AND (SELECT coalesce(sum(charge_amount), 0) FROM work_entries WHERE company_id = $1 AND charge_id = id) = 0
     ORDER BY id`,
    [companyId, shipmentIds],
  );
}

/** A bonus has the company's currency until it has a driver. */
export function listShipmentCharges(
  {db, companyId}: CompanyScope,
  {id, clientId}: {id: string; clientId: string},
): Promise<ShipmentCharge[]> {
  return queryRows(
    db,
    `SELECT ${CHARGE_COLUMNS},
            CASE WHEN (charge_amount > 0) IS NOT TRUE THEN 'pending'
                 WHEN settlement_id IS NULL THEN 'unsettled'
                 ELSE 'settled' END AS status,
            coalesce(
              (SELECT currency FROM (${SELECT_PARTIES}) AS party
               WHERE party.party_id = CASE charge.party_type WHEN 'client' THEN $3::uuid ELSE last_entry.party_id END),
              (SELECT currency FROM companies WHERE id = $1)) AS currency
     FROM shipment_charges charge
     LEFT JOIN LATERAL (
       SELECT party_id, charge_amount, settlement_id FROM work_entries
       WHERE company_id = $1 AND charge_id = charge.id
       ORDER BY creation_order DESC
       LIMIT 1
     ) AS last_entry ON true
     WHERE company_id = $1 AND shipment_id = $2 AND NOT is_removed
     ORDER BY id`,
    [companyId, id, clientId],
  );
}

export function insertCharge(
  {db, companyId}: CompanyScope,
  shipmentId: string,
  {partyType, label, amount}: NewShipmentCharge,
): Promise<StoredCharge> {
  return queryRow(
    db,
    `INSERT INTO shipment_charges (company_id, shipment_id, party_type, label, amount) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${CHARGE_COLUMNS}`,
    [companyId, shipmentId, partyType, label, amount],
  );
}

export function updateChargeAsRemoved(
  {db, companyId}: CompanyScope,
  chargeId: string,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE shipment_charges SET is_removed = true WHERE company_id = $1 AND id = $2',
    [companyId, chargeId],
  );
}
