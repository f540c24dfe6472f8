import {isDeepStrictEqual} from 'node:util';

/** Scans, proofs, transfers and explicit decisions: the only commands by which a box's holder may change. */
const CUSTODY_COMMANDS = new Set([
  '/receiving/scans',
  '/routes/:id/load-scans',
  '/routes/:id/unload-scans',
  '/routes/:id/put-back',
  '/routes/:id/leave-behind',
  '/routes/:id/transfer',
  '/boxes/:id/undo-receipt',
  '/boxes/:id/report-missing',
  '/boxes/:id/write-off',
  '/handovers',
  '/handovers/:id/void',
  '/proofs/:id/accept',
  '/proofs/:id/void',
  '/shipments/:id/office-proof',
  '/shipments/:id/correct-pickup',
  '/shipments/:id/delivery',
]);

function canMoveBox({path}, body, {state}) {
  switch (path) {
    case '/shipments/:id/cancel':
      return body.reason !== 'withdrawn' || state === 'missing';
    case '/shipments/:id/restore':
      return state === 'written_off' || state === 'handed_over';
    case '/shipments/:id':
      return body.boxCount !== undefined;
    case '/routes/:id':
      return body?.driverId !== undefined;
    default:
      return false;
  }
}

/** Watches the office's commands, and returns a function that lists the boxes that one moved as a side effect. */
export function createCustodyMonitor(company) {
  const {pool} = company.admin.server.dependencies;
  const violations = [];

  async function listEnteredBoxes() {
    const {rows} = await pool.query(
      "SELECT id, state, holder_driver_id FROM boxes WHERE company_id = $1 AND state <> 'expected'",
      [company.id],
    );
    return rows;
  }

  function watchRequests(sendRequest) {
    return async (endpoint, input) => {
      if (endpoint.method === 'get' || CUSTODY_COMMANDS.has(endpoint.path)) {
        return sendRequest(endpoint, input);
      }
      const formerBoxes = await listEnteredBoxes();
      const response = await sendRequest(endpoint, input);
      const boxes = await listEnteredBoxes();
      for (const formerBox of formerBoxes) {
        const isUnmoved = boxes.some(box => isDeepStrictEqual(box, formerBox));
        if (!isUnmoved && !canMoveBox(endpoint, input.body, formerBox)) {
          violations.push({path: endpoint.path, formerBox});
        }
      }
      return response;
    };
  }

  for (const actor of [company.admin, company.dispatcher]) {
    actor.send = watchRequests(actor.send);
    actor.request = watchRequests(actor.request);
  }
  return () => violations;
}
