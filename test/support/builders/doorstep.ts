import {instructionEndpoints, proofEndpoints} from '@tramo/domain';
import {recordProof} from './proofs.ts';
import {createDispatchedStop} from './routes.ts';
import {getShipment} from './shipments.ts';

export function createInstruction(company, fields) {
  return company.admin.request(instructionEndpoints.create, {
    body: {label: 'Handle with care', ...fields},
  });
}

/** Returns the proof fields that leave the stop's box at `index` undelivered. */
export function buildRefusal(stop, index = 0, reason = 'Damaged package') {
  return {undeliveredBoxes: [{boxId: stop.shipment.boxes[index].id, reason}]};
}

export async function getRemainder(company, shipment) {
  const {remainders} = await getShipment(company, shipment);
  return getShipment(company, remainders[0]);
}

/** Delivers shipment A1, of three boxes, without its box A1-2. */
export async function deliverTwoOfThree(company, fields = {}, reason) {
  const stop = await createDispatchedStop(company, {
    trackingCode: 'A1',
    boxCount: 3,
    ...fields,
  });
  const proof = await recordProof(
    company.driver,
    stop,
    buildRefusal(stop, 1, reason),
  );
  return {stop, proof, remainder: await getRemainder(company, stop.shipment)};
}

export function sendUndo(driver, {id}) {
  return driver.send(proofEndpoints.undo, {params: {id}});
}
