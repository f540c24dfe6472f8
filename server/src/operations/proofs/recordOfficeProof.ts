import {randomUUID} from 'node:crypto';
import {
  canRecordOfficeProof,
  createStopSnapshot,
  DomainError,
  findPaymentFlag,
  getProofPayment,
  getSuccessKind,
  NO_DELIVERY_DETAILS,
  type OfficeProof,
  type Proof,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {notifyDriverOfStop} from '../notifications/notifyDriver.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {getLatestDispatchedStop} from '../routes/stops/stopQueries.ts';
import {getShipmentDetail} from '../shipments/getShipmentDetail.ts';
import {applyProof} from './applyProof.ts';
import {recordProofPayment} from './proofPayments.ts';
import {getProof, insertProof} from './proofQueries.ts';

export async function recordOfficeProof(
  context: CommandContext,
  shipmentId: string,
  officeProof: OfficeProof,
): Promise<Proof> {
  const shipment = await getShipmentDetail(context, shipmentId);
  if (!canRecordOfficeProof(shipment)) {
    throw new DomainError(
      'office_proof_not_allowed',
      `Shipment ${shipmentId} is undispatched, completed or canceled: state=${shipment.state}`,
    );
  }

  const stop = await getLatestDispatchedStop(context, shipmentId);
  const route = await getRouteSummary(context, stop.routeId);
  const kind = getSuccessKind(shipment.type);
  const proofPayment = getProofPayment(
    {...officeProof, kind},
    shipment,
    context.company.currency,
  );
  const paymentFlag = findPaymentFlag(
    proofPayment.payment,
    proofPayment.amountDue,
  );
  const proof = {
    ...officeProof,
    ...NO_DELIVERY_DETAILS,
    ...proofPayment,
    id: randomUUID(),
    stopId: stop.id,
    shipmentId,
    kind,
    status: 'applied' as const,
    isOfficeProof: true,
    overridden: false,
    pickedBoxes: null,
    flags: paymentFlag ? [paymentFlag] : [],
    snapshot: createStopSnapshot(stop),
    at: context.now.toISOString(),
    occurredAt: context.now.toISOString(),
  };
  await insertProof(context, proof, null);
  await recordProofPayment(context, proof, shipment, route);
  await appendShipmentEvents(context, [shipmentId], {
    type: 'office_proof',
    route,
    details: {reason: officeProof.reason},
  });
  await applyProof(context, proof, stop, route);
  if (route.state === 'dispatched') {
    await notifyDriverOfStop(context, stop.id, {type: 'stop_completed'});
  }
  return getProof(context, proof.id);
}
