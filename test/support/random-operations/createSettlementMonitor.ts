import {
  isSameAmount,
  isWorkLine,
  REPORT_GROUPINGS,
  settlementEndpoints,
  sumDecimals,
} from '@tramo/domain';
import {listItems} from '../builders.ts';
import {listReportViolations} from './listReportViolations.ts';

/** Once an address is erased, only its random key in the ledger tells which stops shared it. */
function selectErasedKey(condition) {
  return `(SELECT min(address_key) FROM work_entries WHERE company_id = $1 AND ${condition} AND address_key ~ '^[0-9a-f-]{36}$')`;
}

/** Prices the completed stops from proofs, handovers, shipments and rates. It reads no quantity or amount of the ledger. */
const SELECT_EXPECTED_TOTALS = `
  WITH completed_stop AS (
    SELECT unnest(ARRAY[client_id, driver_id]) AS party_id, routes.date, routes.id AS route_id,
           coalesce(${selectErasedKey('proof_id = proofs.id')},
                    get_address_key(snapshot ->> 'addressText', snapshot ->> 'postalCode')) AS address_key,
           CASE WHEN needs_box_review THEN jsonb_array_length(picked_boxes) ELSE box_count END AS box_count,
           weight_lb, volume_ft3, remainder_of_id
    FROM proofs
    JOIN shipments ON shipments.company_id = $1 AND shipments.id = proofs.shipment_id
    JOIN stops ON stops.company_id = $1 AND stops.id = proofs.stop_id
    JOIN routes ON routes.company_id = $1 AND routes.id = stops.route_id
    WHERE proofs.company_id = $1 AND status = 'applied' AND kind <> 'failed'
    UNION ALL
    SELECT client_id, (handovers.at AT TIME ZONE time_zone)::date, NULL,
           coalesce(${selectErasedKey('handover_item_id = items.id')}, get_address_key(address_text, postal_code)),
           box_count, weight_lb, volume_ft3, remainder_of_id
    FROM handovers
    JOIN companies ON companies.id = $1
    JOIN handover_items items ON items.company_id = $1 AND handover_id = handovers.id
    JOIN shipments ON shipments.company_id = $1 AND shipments.id = items.shipment_id
    WHERE handovers.company_id = $1 AND recipient_type = 'customer' AND NOT is_voided
  )
  SELECT party_id, sum(amount * (
    SELECT CASE unit
             WHEN 'package' THEN count(*) FILTER (WHERE remainder_of_id IS NULL)
             WHEN 'box' THEN sum(box_count)
             WHEN 'lb' THEN sum(weight_lb)
             WHEN 'ft3' THEN sum(volume_ft3)
             WHEN 'kg' THEN sum(round(weight_lb * 0.45359237, 3))
             WHEN 'm3' THEN sum(round(volume_ft3 * 0.028316846592, 4))
             WHEN 'day' THEN count(DISTINCT date)
             WHEN 'route' THEN count(DISTINCT route_id)
             WHEN 'address' THEN count(DISTINCT (date, route_id, address_key))
             ELSE count(*)
           END
    FROM completed_stop
    WHERE party_id = rates.party_id AND daterange(effective_from, effective_to, '[]') @> date
  ))::text AS total
  FROM rates
  WHERE company_id = $1 AND 'delivered' = ANY(outcomes)
  GROUP BY party_id`;

/** Settled failures, returns and charges stay with a shipment's former client, which only the ledger names. `checkInvariants` checks those entries. */
const SELECT_OTHER_TOTALS = `
  SELECT party_id, sum(charge_amount + stop_count * coalesce((
    SELECT amount FROM rates
    WHERE party_id = work_entries.party_id AND outcome IN ('failed', 'returned') AND outcome = ANY(outcomes)
      AND daterange(effective_from, effective_to, '[]') @> date
  ), 0))::text
  FROM work_entries
  WHERE company_id = $1
  GROUP BY party_id`;

const ALL_DATES = {periodFrom: '2000-01-01', periodTo: '2099-12-31'};

/** A payment or an erasure changes these. */
const MUTABLE_FIELDS = [
  'paidOn',
  'recipientName',
  'addressText',
  'label',
  'desc',
];

/** Lists the parties whose closed settlements and draft do not add up to the price of their work. `randomPrices.test.ts` checks the lines of their terms. */
async function listWrongTotals({id, admin}, closedSettlements, drafts) {
  const {rows} = await admin.server.dependencies.pool.query(
    `${SELECT_EXPECTED_TOTALS} UNION ALL ${SELECT_OTHER_TOTALS}`,
    [id],
  );
  return drafts
    .map(({partyId, partyName}) => ({
      partyName,
      total: sumDecimals(
        [...closedSettlements, ...drafts]
          .filter(settlement => settlement.partyId === partyId)
          .flatMap(({lines}) => lines)
          .filter(line => isWorkLine(line) || line.kind === 'charge')
          .map(({amount}) => amount),
      ),
      expectedTotal: sumDecimals(
        rows.filter(row => row.party_id === partyId).map(row => row.total),
      ),
    }))
    .filter(({total, expectedTotal}) => !isSameAmount(total, expectedTotal));
}

/** Returns a function that lists each wrong total or report, and each closed settlement that differs from when it first read it. */
export function createSettlementMonitor(company) {
  const originalsById = new Map();
  let checkCount = 0;

  async function hasChanged(settlement) {
    const stops = await company.admin.request(settlementEndpoints.listStops, {
      params: settlement,
    });
    const content = JSON.stringify({settlement, stops}, (key, value) =>
      MUTABLE_FIELDS.includes(key) ? undefined : value,
    );
    if (!originalsById.has(settlement.id)) {
      originalsById.set(settlement.id, content);
    }
    return content !== originalsById.get(settlement.id);
  }

  return async function listSettlementViolations() {
    const settlements = await listItems(company, settlementEndpoints.list, {
      state: 'closed',
    });
    const {items: drafts} = await company.admin.request(
      settlementEndpoints.listBalances,
      {query: ALL_DATES},
    );
    // The groupings take turns, because each report prices all the open work.
    const groupBy = REPORT_GROUPINGS[checkCount++ % REPORT_GROUPINGS.length];
    const changes = await Promise.all(settlements.map(hasChanged));
    return [
      ...settlements.filter((_, index) => changes[index]),
      ...(await listWrongTotals(company, settlements, drafts)),
      ...(await listReportViolations(
        company,
        [...settlements, ...drafts],
        groupBy,
      )),
    ];
  };
}
