import {
  getElement,
  getProofRules,
  requireRecord,
  type Instruction,
  type PendingStop,
  type Stop,
} from '@tramo/domain';
import type {CompanyScope, RequestContext} from '../context.ts';
import {
  executeStatement,
  extractColumns,
  queryOptionalRow,
  queryRows,
} from '../db/query.ts';
import {getShipments} from '../shipments/shipmentQueries.ts';

type StopRow = Omit<Stop, 'proofRules' | 'shipment'> &
  Pick<Instruction, 'requirePhoto' | 'requireSignature'>;

/** The shipment's instruction applies, or else its client's default. */
const SELECT_STOPS = `
  SELECT stops.id, route_id, shipment_id, seq, former_seq, stops.state, dispatched_proof_rules,
         instructions.label AS instruction_label,
         require_photo IS TRUE AS require_photo, require_signature IS TRUE AS require_signature
  FROM stops
  JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
  JOIN clients ON clients.company_id = $1 AND clients.id = client_id
  LEFT JOIN instructions
    ON instructions.company_id = $1 AND instructions.id = coalesce(instruction_id, default_instruction_id)
  WHERE stops.company_id = $1`;

async function attachShipments(
  context: RequestContext,
  rows: StopRow[],
): Promise<Stop[]> {
  const shipments = await getShipments(
    context,
    rows.map(row => row.shipmentId),
  );
  return rows.map(({requirePhoto, requireSignature, ...stop}, index) => {
    const shipment = getElement(shipments, index);
    return {
      ...stop,
      shipment,
      proofRules: getProofRules(
        shipment,
        {requirePhoto, requireSignature},
        context.company,
      ),
    };
  });
}

export async function listStopsOfRoutes(
  context: RequestContext,
  routeIds: string[],
): Promise<Stop[]> {
  const rows = await queryRows<StopRow>(
    context.db,
    `${SELECT_STOPS} AND route_id = ANY($2) ORDER BY seq`,
    [context.companyId, routeIds],
  );
  return attachShipments(context, rows);
}

export async function getStop(
  context: RequestContext,
  stopId: string,
): Promise<Stop> {
  const rows = await queryRows<StopRow>(
    context.db,
    `${SELECT_STOPS} AND stops.id = $2`,
    [context.companyId, stopId],
  );
  const [stop] = await attachShipments(context, rows);
  return requireRecord(stop, 'stop', stopId);
}

export function findPendingStop(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<PendingStop | undefined> {
  return queryOptionalRow(
    db,
    `SELECT stops.id, seq, route_id, routes.number AS route_number, driver_id, users.name AS driver_name
     FROM stops
     JOIN routes ON routes.company_id = $1 AND routes.id = route_id
     JOIN users ON users.id = driver_id
     WHERE stops.company_id = $1 AND shipment_id = $2 AND stops.state = 'pending'`,
    [companyId, shipmentId],
  );
}

/** Appends one pending stop per shipment, after the route's highest stop number. */
export function appendStops(
  {db, companyId}: CompanyScope,
  routeId: string,
  shipmentIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO stops (company_id, route_id, shipment_id, seq)
     SELECT $1, $2, shipment_id,
            index + (SELECT coalesce(max(seq), 0) FROM stops WHERE company_id = $1 AND route_id = $2)
     FROM unnest($3::uuid[]) WITH ORDINALITY AS input (shipment_id, index)`,
    [companyId, routeId, shipmentIds],
  );
}

/** Numbers the stops from 1 in the order of `stopIds`. */
export function renumberStops(
  {db, companyId}: CompanyScope,
  stopIds: string[],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE stops SET seq = array_position($2::uuid[], id) WHERE company_id = $1 AND id = ANY($2)',
    [companyId, stopIds],
  );
}

export function updateStopStates(
  {db, companyId}: CompanyScope,
  stopIds: string[],
  state: Stop['state'],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE stops SET state = $3 WHERE company_id = $1 AND id = ANY($2)',
    [companyId, stopIds, state],
  );
}

/** Copies each stop's current proof rules, which stay valid for a phone that goes offline. */
export function markStopsDispatched(
  {db, companyId, now}: RequestContext,
  stops: Stop[],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE stops
     SET dispatched_at = $2, dispatched_proof_rules = input.proof_rules
     FROM unnest($3::uuid[], $4::jsonb[]) AS input (id, proof_rules)
     WHERE stops.company_id = $1 AND stops.id = input.id`,
    [companyId, now, ...extractColumns(stops, ['id', 'proofRules'])],
  );
}
