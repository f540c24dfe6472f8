import {
  assertBelowLimit,
  DomainError,
  getEntryPartyType,
  isAwaitingVisit,
  isCompletedOutcome,
  requireRecord,
  type NewShipmentCharge,
  type PartyType,
  type Shipment,
  type ShipmentCharge,
  type WorkEntry,
} from '@tramo/domain';
import type {CommandContext, CompanyScope} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {recordCharge, reverseCharge} from '../work/workCommands.ts';
import {listRecordedWork} from '../work/workQueries.ts';
import {
  insertCharge,
  listShipmentCharges,
  updateChargeAsRemoved,
} from './chargeQueries.ts';

async function getCharge(
  scope: CompanyScope,
  shipment: Shipment,
  chargeId: string,
): Promise<ShipmentCharge> {
  const charges = await listShipmentCharges(scope, shipment);
  return requireRecord(
    charges.find(({id}) => id === chargeId),
    'charge',
    chargeId,
  );
}

/** Returns the work that a charge on a finished shipment goes with: its completion, or else its last visit or its return. */
async function getFinalWork(
  scope: CompanyScope,
  {id, state}: Shipment,
  partyType: PartyType,
): Promise<WorkEntry> {
  const partyWork = (await listRecordedWork(scope, [id])).filter(
    work => !work.chargeId && getEntryPartyType(work) === partyType,
  );
  const finalWork =
    partyWork.find(work => isCompletedOutcome(work.outcome)) ??
    partyWork.at(-1);
  if (!finalWork) {
    throw new DomainError(
      'charge_without_work',
      `Shipment ${id} ended with state=${state} and no work for partyType=${partyType}`,
    );
  }
  return finalWork;
}

/** A charge on a shipment that awaits its visit stays pending, until `recordWork` finds it. */
export async function addCharge(
  context: CommandContext,
  shipmentId: string,
  newCharge: NewShipmentCharge,
): Promise<ShipmentCharge> {
  const shipment = await getShipment(context, shipmentId);
  const charges = await listShipmentCharges(context, shipment);
  assertBelowLimit('chargesPerShipment', charges.length);

  const charge = await insertCharge(context, shipmentId, newCharge);
  if (!isAwaitingVisit(shipment)) {
    const work = await getFinalWork(context, shipment, charge.partyType);
    await recordCharge(context, charge, work);
  }
  await appendShipmentEvents(context, [shipmentId], {
    type: 'charge_added',
    details: {label: charge.label},
  });
  context.publishChange({type: 'settlements_changed'});
  return getCharge(context, shipment, charge.id);
}

export async function removeCharge(
  context: CommandContext,
  shipmentId: string,
  chargeId: string,
): Promise<ShipmentCharge> {
  const shipment = await getShipment(context, shipmentId);
  const charge = await getCharge(context, shipment, chargeId);

  await updateChargeAsRemoved(context, chargeId);
  await reverseCharge(context, charge);
  await appendShipmentEvents(context, [shipmentId], {
    type: 'charge_removed',
    details: {label: charge.label},
  });
  context.publishChange({type: 'settlements_changed'});
  return charge;
}
