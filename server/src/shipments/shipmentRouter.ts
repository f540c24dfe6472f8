import {getElement, shipmentEndpoints} from '@tramo/domain';
import {runCommand} from '../db/runCommand.ts';
import {handleEndpoint} from '../http/endpointHandler.ts';
import {createShipment} from './createShipment.ts';
import {getShipmentDetail} from './getShipmentDetail.ts';
import {listShipments} from './listShipments.ts';
import {locateShipments} from './locateShipments.ts';

export const shipmentRouter = [
  handleEndpoint(shipmentEndpoints.list, (context, {query}) =>
    listShipments(context, query),
  ),

  handleEndpoint(shipmentEndpoints.get, (context, {params}) =>
    getShipmentDetail(context, params.id),
  ),

  handleEndpoint(shipmentEndpoints.create, async (context, {body}) => {
    const shipment = getElement(await locateShipments(context, [body]), 0);
    return runCommand(context, async commandContext =>
      getShipmentDetail(
        commandContext,
        await createShipment(commandContext, shipment),
      ),
    );
  }),
];
