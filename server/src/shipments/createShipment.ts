import {
  assertCodesAreAvailable,
  getElement,
  getReservedCodes,
} from '@tramo/domain';
import type {CommandContext} from '../platform/context.ts';
import {getClient} from '../settings/clients/clientQueries.ts';
import {getInstruction} from '../settings/instructions/instructionQueries.ts';
import {getZone} from '../settings/zones/zoneQueries.ts';
import {insertShipments, type LocatedShipment} from './insertShipments.ts';
import {findUsedCodes} from './shipmentQueries.ts';

/** Checks the references and codes of one shipment, creates it and returns its id. */
export async function createShipment(
  context: CommandContext,
  shipment: LocatedShipment,
): Promise<string> {
  await getClient(context, shipment.clientId);
  if (shipment.instructionId) {
    await getInstruction(context, shipment.instructionId);
  }
  if (shipment.zoneId) {
    await getZone(context, shipment.zoneId);
  }
  assertCodesAreAvailable(
    shipment,
    await findUsedCodes(context, getReservedCodes(shipment)),
  );

  return getElement(await insertShipments(context, [shipment]), 0);
}
