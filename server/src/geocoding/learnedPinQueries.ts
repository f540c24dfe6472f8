import {listPinTerms, type LearnedPin} from '@tramo/domain';
import type {CompanyScope} from '../platform/context.ts';
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  serializeRows,
} from '../platform/db/query.ts';

const COLUMNS = 'proof_id, route_id, pin_key, lat, lng';

/** Returns the pins that have one of `terms`, oldest first. */
export function listLearnedPins(
  {db, companyId}: CompanyScope,
  terms: string[],
): Promise<LearnedPin[]> {
  return queryRows(
    db,
    `SELECT ${COLUMNS} FROM learned_pins WHERE company_id = $1 AND terms && $2 ORDER BY creation_order`,
    [companyId, terms],
  );
}

export function insertLearnedPins(
  {db, companyId}: CompanyScope,
  pins: LearnedPin[],
): Promise<void> {
  const rows = pins.map(pin => ({...pin, terms: listPinTerms(pin.pinKey)}));
  return executeStatement(
    db,
    `INSERT INTO learned_pins (company_id, terms, ${COLUMNS})
     SELECT $1, terms, ${COLUMNS} FROM json_populate_recordset(NULL::learned_pins, $2)`,
    [companyId, serializeRows(rows)],
  );
}

/** Returns the deleted pin, if one was learned from the proof. */
export function deleteLearnedPin(
  {db, companyId}: CompanyScope,
  proofId: string,
): Promise<LearnedPin | undefined> {
  return queryOptionalRow(
    db,
    `DELETE FROM learned_pins WHERE company_id = $1 AND proof_id = $2 RETURNING ${COLUMNS}`,
    [companyId, proofId],
  );
}

export function deleteLearnedPinsOfShipments(
  {db, companyId}: CompanyScope,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `DELETE FROM learned_pins
     WHERE company_id = $1 AND proof_id = ANY(ARRAY(SELECT id FROM proofs WHERE company_id = $1 AND shipment_id = ANY($2)))`,
    [companyId, shipmentIds],
  );
}
