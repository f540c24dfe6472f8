import {
  getElement,
  groupBy,
  MAX_LISTED_BOX_COUNT,
  missingBoxSchema,
  type MissingBox,
  type ReceivingProgress,
  type ReceivingSummary,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {queryFilteredRows, queryRows} from '../../platform/db/query.ts';
import {MISSING_BOX_COLUMNS} from '../../shipments/boxes/boxQueries.ts';
import {buildTodayCondition} from '../../shipments/shipmentConditions.ts';

type ClientSummary = ReceivingSummary['clients'][number];

interface MissingBoxRow extends MissingBox {
  party: {id: string; name: string};
}

/** Returns the FROM and WHERE clauses for the boxes of today's deliveries. Each argument is an SQL expression. */
function buildInboundBoxes(today: string, timeZone: string): string {
  return `FROM shipments
    JOIN boxes ON boxes.company_id = $1 AND shipment_id = shipments.id
    JOIN clients ON clients.company_id = $1 AND clients.id = client_id
    WHERE shipments.company_id = $1 AND ${buildTodayCondition(today, timeZone)}
      AND shipments.type = 'delivery' AND shipments.state <> 'canceled'`;
}

export async function getReceivingProgress({
  db,
  company,
}: RequestContext): Promise<ReceivingProgress> {
  const rows = await queryFilteredRows<ReceivingProgress>(
    db,
    `SELECT count(received_at) AS received_box_count, count(*) AS total_box_count ${buildInboundBoxes('$2', '$3')}`,
    [company.id, company.today, company.timeZone],
  );
  return getElement(rows, 0);
}

/** Parsing drops `party`. */
function listFirstBoxes(rows: MissingBoxRow[] = []): MissingBox[] {
  return rows
    .slice(0, MAX_LISTED_BOX_COUNT)
    .map(row => missingBoxSchema.parse(row));
}

async function summarizeClients({
  db,
  company,
}: RequestContext): Promise<ClientSummary[]> {
  const clients = await queryFilteredRows<Omit<ClientSummary, 'missingBoxes'>>(
    db,
    `SELECT clients.id, name, count(*) AS expected_box_count, count(received_at) AS received_box_count,
            count(*) - count(received_at) AS missing_box_count
     ${buildInboundBoxes('$2', '$3')}
     GROUP BY clients.id, name
     ORDER BY name`,
    [company.id, company.today, company.timeZone],
  );
  const rows = await queryFilteredRows<MissingBoxRow>(
    db,
    `SELECT * FROM (
       SELECT ${MISSING_BOX_COLUMNS}, json_build_object('id', client_id, 'name', name) AS party,
              row_number() OVER (PARTITION BY client_id ORDER BY tracking_code, boxes.number) AS position
       ${buildInboundBoxes('$2', '$3')} AND received_at IS NULL
     ) missing_boxes
     WHERE position <= $4
     ORDER BY position`,
    [company.id, company.today, company.timeZone, MAX_LISTED_BOX_COUNT],
  );
  const rowsByClientId = groupBy(rows, row => row.party.id);
  return clients.map(client => ({
    ...client,
    missingBoxes: listFirstBoxes(rowsByClientId.get(client.id)),
  }));
}

/** A box is with the driver of the last stop that its shipment finished. */
async function summarizeDrivers({
  db,
  companyId,
}: RequestContext): Promise<ReceivingSummary['drivers']> {
  const rows = await queryRows<MissingBoxRow>(
    db,
    `SELECT ${MISSING_BOX_COLUMNS}, to_json(driver) AS party
     FROM shipments
     JOIN boxes ON boxes.company_id = $1 AND boxes.shipment_id = shipments.id
     CROSS JOIN LATERAL (
       SELECT users.id, users.name
       FROM stops
       JOIN routes ON routes.company_id = $1 AND routes.id = route_id
       JOIN users ON users.id = driver_id
       WHERE stops.company_id = $1 AND stops.shipment_id = shipments.id AND stops.state IN ('done', 'failed')
       ORDER BY stops.dispatched_at DESC NULLS LAST, routes.number DESC
       LIMIT 1
     ) driver
     WHERE shipments.company_id = $1 AND shipments.state IN ('failed', 'returned', 'picked')
       AND boxes.state = 'on_vehicle'
     ORDER BY driver.name, tracking_code, boxes.number`,
    [companyId],
  );
  return [...groupBy(rows, row => row.party.id).values()].map(boxes => ({
    ...getElement(boxes, 0).party,
    returnBoxCount: boxes.filter(box => box.type === 'delivery').length,
    pickupBoxCount: boxes.filter(box => box.type === 'pickup').length,
    missingBoxCount: boxes.length,
    missingBoxes: listFirstBoxes(boxes),
  }));
}

export async function getReceivingSummary(
  context: RequestContext,
): Promise<ReceivingSummary> {
  const [clients, drivers] = await Promise.all([
    summarizeClients(context),
    summarizeDrivers(context),
  ]);
  return {clients, drivers};
}
