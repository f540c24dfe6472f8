import {
  createStopSnapshot,
  getElement,
  getProofRules,
  getScopedDriverId,
  requireRecord,
  type Instruction,
  type Page,
  type PendingStop,
  type ShipmentDetail,
  type Stop,
  type StopQuery,
} from '@tramo/domain';
import {computeSha256} from '../../../platform/computeSha256.ts';
import type {CompanyScope, RequestContext} from '../../../platform/context.ts';
import {
  createPage,
  executeStatement,
  extractColumns,
  queryOptionalRow,
  queryRows,
  queryFilteredRows,
} from '../../../platform/db/query.ts';
import {getShipments} from '../../../shipments/shipmentQueries.ts';
import {STOP_EARLIER_VISIT, STOP_FAILURE_CAUSE} from './stopOutcomeQueries.ts';
import {insertStopVersions} from './stopVersionQueries.ts';
import {STOP_VISITED_AT, VISIT_ORDER} from './visitOrderQueries.ts';

const VERSION_LENGTH = 16;

/** A stop's proof rules come from the company's settings. */
type StopScope = CompanyScope & Pick<RequestContext, 'company'>;

type StopRow = Omit<Stop, 'proofRules' | 'shipment' | 'version'> &
  Pick<Instruction, 'requirePhoto' | 'requireSignature' | 'requireScan'>;

/** The shipment's instruction applies, or else its client's default. */
const SELECT_STOPS = `
  SELECT stops.id, route_id, shipment_id, seq, former_seq, stops.state, dispatched_proof_rules,
         EXISTS (
           SELECT FROM proofs WHERE proofs.company_id = $1 AND stop_id = stops.id AND status = 'pending_review'
         ) AS has_proof_in_review,
         ${STOP_FAILURE_CAUSE} AS failure_cause, ${STOP_EARLIER_VISIT} AS earlier_visit,
         ${VISIT_ORDER} AS visit_order,
         ${STOP_VISITED_AT} AS visited_at,
         dispatched_at, instructions.id AS instruction_id, instructions.label AS instruction_label,
         require_photo IS TRUE AS require_photo, require_signature IS TRUE AS require_signature,
         require_scan IS TRUE AS require_scan
  FROM stops
  JOIN shipments ON shipments.company_id = $1 AND shipments.id = shipment_id
  JOIN clients ON clients.company_id = $1 AND clients.id = client_id
  LEFT JOIN instructions
    ON instructions.company_id = $1 AND instructions.id = coalesce(instruction_id, default_instruction_id)
  WHERE stops.company_id = $1`;

async function attachShipments(
  context: StopScope,
  rows: StopRow[],
): Promise<Stop[]> {
  const shipments = await getShipments(
    context,
    rows.map(row => row.shipmentId),
  );
  return rows.map(
    ({requirePhoto, requireSignature, requireScan, ...stop}, index) => {
      const shipment = getElement(shipments, index);
      const proofRules = getProofRules(
        shipment,
        {requirePhoto, requireSignature, requireScan},
        context.company,
      );
      const snapshot = createStopSnapshot({...stop, shipment});
      const hash = computeSha256(JSON.stringify([snapshot, proofRules]));
      return {
        ...stop,
        shipment,
        proofRules,
        version: hash.slice(0, VERSION_LENGTH),
      };
    },
  );
}

export async function listStopsOfRoutes(
  context: RequestContext,
  routeIds: string[],
): Promise<Stop[]> {
  const rows = await queryRows<StopRow>(
    context.db,
    `${SELECT_STOPS} AND route_id = ANY($2) ORDER BY visit_order, seq`,
    [context.companyId, routeIds],
  );
  return attachShipments(context, rows);
}

/** A driver gets only the stops of their own routes. */
export async function listStops(
  context: RequestContext,
  {routeId, shipmentId, cursor, limit}: StopQuery,
): Promise<Page<Stop>> {
  const {db, companyId, accessScope} = context;
  const driverId = getScopedDriverId(accessScope);
  const rows = await queryFilteredRows<StopRow>(
    db,
    `${SELECT_STOPS}
       AND ($2::uuid IS NULL OR route_id = $2)
       AND ($3::uuid IS NULL OR shipment_id = $3)
       AND ($4::uuid IS NULL OR route_id = ANY(ARRAY(SELECT id FROM routes WHERE company_id = $1 AND driver_id = $4)))
       AND ($5::uuid IS NULL OR (route_id, seq) > (SELECT route_id, seq FROM stops WHERE company_id = $1 AND id = $5))
     ORDER BY route_id, seq
     LIMIT $6 + 1`,
    [companyId, routeId, shipmentId, driverId, cursor, limit],
  );
  return createPage(await attachShipments(context, rows), limit);
}

/** Returns the ids of the route's stops whose shipment has a later stop. */
export async function listSupersededStopIds(
  {db, companyId}: CompanyScope,
  routeId: string,
): Promise<string[]> {
  const rows = await queryRows<{id: string}>(
    db,
    `SELECT id
     FROM stops
     WHERE company_id = $1 AND route_id = $2 AND EXISTS (
       SELECT FROM stops later
       WHERE later.company_id = $1 AND later.shipment_id = stops.shipment_id
         AND later.creation_order > stops.creation_order)`,
    [companyId, routeId],
  );
  return rows.map(row => row.id);
}

export async function getStop(
  context: StopScope,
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
    `SELECT stops.id, seq, route_id, routes.number AS route_number, driver_id, users.name AS driver_name,
            dispatched_at IS NOT NULL AS is_dispatched
     FROM stops
     JOIN routes ON routes.company_id = $1 AND routes.id = route_id
     JOIN users ON users.id = driver_id
     WHERE stops.company_id = $1 AND shipment_id = $2 AND stops.state = 'pending'`,
    [companyId, shipmentId],
  );
}

export function findCurrentRoute(
  {db, companyId}: CompanyScope,
  shipmentId: string,
): Promise<NonNullable<ShipmentDetail['route']> | undefined> {
  return queryOptionalRow(
    db,
    `SELECT routes.id, number, date, users.name AS driver_name, seq
     FROM stops
     JOIN routes ON routes.company_id = $1 AND routes.id = route_id
     JOIN users ON users.id = driver_id
     WHERE stops.company_id = $1 AND shipment_id = $2 AND stops.state IN ('pending', 'done', 'failed')
     ORDER BY stops.state = 'pending' DESC, stops.state = 'done' DESC, number DESC
     LIMIT 1`,
    [companyId, shipmentId],
  );
}

/** Returns the shipment's pending stop if it is dispatched, or else the stop that was dispatched last. */
export async function getLatestDispatchedStop(
  context: StopScope,
  shipmentId: string,
): Promise<Stop> {
  const rows = await queryRows<StopRow>(
    context.db,
    `${SELECT_STOPS} AND shipment_id = $2 AND dispatched_at IS NOT NULL
     ORDER BY stops.state = 'pending' DESC, stops.creation_order DESC
     LIMIT 1`,
    [context.companyId, shipmentId],
  );
  return getElement(await attachShipments(context, rows), 0);
}

/** Appends pending stops after the highest stop number that the route has used. */
export function insertStops(
  {db, companyId}: CompanyScope,
  routeId: string,
  stops: Pick<Stop, 'shipmentId' | 'formerSeq'>[],
): Promise<void> {
  return executeStatement(
    db,
    `INSERT INTO stops (company_id, route_id, shipment_id, former_seq, seq)
     SELECT $1, $2, shipment_id, former_seq,
            index + greatest(
              0,
              (SELECT max(seq) FROM stops WHERE company_id = $1 AND route_id = $2),
              (SELECT max(seq) FROM removed_stops WHERE company_id = $1 AND route_id = $2))
     FROM unnest($3::uuid[], $4::int[]) WITH ORDINALITY AS input (shipment_id, former_seq, index)`,
    [companyId, routeId, ...extractColumns(stops, ['shipmentId', 'formerSeq'])],
  );
}

/** Numbers the route's stops from 1: `firstStopIds` in that order, then the other pending stops, then the rest. */
export function updateStopNumbers(
  {db, companyId}: CompanyScope,
  routeId: string,
  firstStopIds: string[] = [],
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE stops
     SET seq = numbered.seq, visit_order = NULL
     FROM (
       SELECT id, row_number() OVER (ORDER BY array_position($3::uuid[], id), state <> 'pending', ${VISIT_ORDER}) AS seq
       FROM stops
       WHERE company_id = $1 AND route_id = $2
     ) numbered
     WHERE stops.company_id = $1 AND stops.id = numbered.id`,
    [companyId, routeId, firstStopIds],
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

/** Keeps each stop as it is now, which stays valid for a phone that goes offline. */
export async function updateStopDispatch(
  context: RequestContext,
  stops: Stop[],
): Promise<void> {
  const {db, companyId, now} = context;
  await insertStopVersions(context, stops);
  await executeStatement(
    db,
    `UPDATE stops
     SET dispatched_at = $2, dispatched_proof_rules = input.proof_rules
     FROM unnest($3::uuid[], $4::jsonb[]) AS input (id, proof_rules)
     WHERE stops.company_id = $1 AND stops.id = input.id`,
    [companyId, now, ...extractColumns(stops, ['id', 'proofRules'])],
  );
}

export function deleteStops(
  {db, companyId}: CompanyScope,
  stops: Stop[],
): Promise<void> {
  return executeStatement(
    db,
    'DELETE FROM stops WHERE company_id = $1 AND id = ANY($2)',
    [companyId, stops.map(stop => stop.id)],
  );
}

export async function isStopOfDriver(
  {db, companyId}: CompanyScope,
  stopId: string,
  driverId: string,
): Promise<boolean> {
  const route = await queryOptionalRow<{driverId: string}>(
    db,
    `SELECT driver_id FROM routes
     WHERE company_id = $1 AND id = (SELECT route_id FROM stops WHERE company_id = $1 AND id = $2)`,
    [companyId, stopId],
  );
  return route?.driverId === driverId;
}
