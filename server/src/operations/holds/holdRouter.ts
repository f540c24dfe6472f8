import {assertShipmentHasHold, holdEndpoints} from '@tramo/domain';
import {handleCommand} from '../../platform/http/endpointHandler.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {holdForClient, releaseHold} from './holdCommands.ts';

export const holdRouter = [
  handleCommand(holdEndpoints.release, async (context, {params}) => {
    const shipment = await getShipment(context, params.id);
    assertShipmentHasHold(shipment);
    await releaseHold(context, shipment);
    return getShipment(context, params.id);
  }),

  handleCommand(holdEndpoints.holdForClient, async (context, {params}) => {
    await holdForClient(context, await getShipment(context, params.id));
    return getShipment(context, params.id);
  }),
];
