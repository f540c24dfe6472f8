import {
  hasOnlyPaymentFlags,
  isSamePayment,
  normalizePayment,
  type Payment,
  type PaymentCorrection,
  type Proof,
  type RouteSummary,
  type Shipment,
} from '@tramo/domain';
import {
  recordCollection,
  reverseCashEntry,
} from '../../billing/cash/cashCommands.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {getProof, updateFlagReview} from './proofQueries.ts';

interface PaidProof {
  id: string;
  /** `reason` explains a correction. */
  payment: (Payment & {reason?: string}) | null;
  occurredAt?: string;
}

/** The route's driver has the money whatever becomes of the proof, so call it on arrival. */
export async function recordProofPayment(
  context: CommandContext,
  {id, payment, occurredAt}: PaidProof,
  shipment: Shipment,
  route: RouteSummary,
): Promise<void> {
  if (payment) {
    await recordCollection(context, shipment, payment, {
      proofId: id,
      routeId: route.id,
      driverId: route.driverId,
      date: route.date,
      occurredAt,
    });
  }
}

/** Reverses the proof's collection and records `payment` in its place, which resolves a payment flag. A repeated call changes nothing. */
export async function correctProofPayment(
  context: CommandContext,
  proofId: string,
  {reason, ...correction}: PaymentCorrection,
): Promise<Proof> {
  const proof = await getProof(context, proofId);
  const {collection} = proof;
  const payment = normalizePayment(correction.payment);
  if (isSamePayment(payment, collection)) {
    return proof;
  }

  if (collection) {
    await reverseCashEntry(context, collection.id, {reason});
  }
  await recordProofPayment(
    context,
    {id: proofId, payment: payment && {...payment, reason}},
    await getShipment(context, proof.shipmentId),
    await getRouteSummary(context, proof.routeId),
  );
  if (hasOnlyPaymentFlags(proof)) {
    await updateFlagReview(context, proofId, false);
  }
  return getProof(context, proofId);
}
