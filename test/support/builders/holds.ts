import {failureReasonEndpoints} from '@tramo/domain';
import {recordProof} from './proofs.ts';
import {createDispatchedStop} from './routes.ts';
import {getShipment, listItems, receiveBoxes} from './shipments.ts';

export const WRONG_ADDRESS = {kind: 'failed', reason: 'Wrong address'};

/** Sets the `nextStep` of the built-in reason "Wrong address" to `hold`. */
export async function holdWrongAddresses(company) {
  const reasons = await listItems(company, failureReasonEndpoints.list);
  return company.admin.request(failureReasonEndpoints.update, {
    params: reasons.find(({label}) => label === WRONG_ADDRESS.reason),
    body: {nextStep: 'hold'},
  });
}

/** Returns a delivery that is held for the office, with its boxes scanned back. */
export async function createHeldShipment(company, fields = {}) {
  await holdWrongAddresses(company);
  const stop = await createDispatchedStop(company, fields);
  await recordProof(company.driver, stop, WRONG_ADDRESS);
  await receiveBoxes(company, stop.shipment.boxes);
  return getShipment(company, stop.shipment);
}
