import {shipmentChargeEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {addCharge, removeCharge} from './chargeCommands.ts';
import {listShipmentCharges} from './chargeQueries.ts';

export const chargeRouter = [
  handleEndpoint(shipmentChargeEndpoints.list, async (context, {params}) => ({
    items: await listShipmentCharges(
      context,
      await getShipment(context, params.id),
    ),
  })),

  handleCommand(shipmentChargeEndpoints.create, (context, {params, body}) =>
    addCharge(context, params.id, body),
  ),

  handleCommand(shipmentChargeEndpoints.delete, (context, {params}) =>
    removeCharge(context, params.id, params.chargeId),
  ),
];
