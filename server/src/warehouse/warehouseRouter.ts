import {getElement, warehouseEndpoints} from '@tramo/domain';
import {getBoxes, updateBoxes} from '../boxes/boxQueries.ts';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {renderLabels} from '../labels/renderLabels.ts';
import {getShipments} from '../shipments/shipmentQueries.ts';
import {findScanMatch} from './findScanMatch.ts';
import {getReceivingProgress} from './getReceivingProgress.ts';
import {loadBox} from './loadBox.ts';
import {receiveBox} from './receiveBox.ts';

export const warehouseRouter = [
  handleCommand(warehouseEndpoints.receiveBox, async (context, {body}) =>
    receiveBox(
      context,
      await findScanMatch(context, body.code),
      body.confirmed,
    ),
  ),

  handleEndpoint(warehouseEndpoints.getProgress, getReceivingProgress),

  handleEndpoint(warehouseEndpoints.renderLabels, async (context, {body}) => {
    const boxes = await getBoxes(context, body.boxIds);
    const shipments = await getShipments(
      context,
      boxes.map(box => box.shipmentId),
    );
    return renderLabels(
      context.company,
      boxes.map((box, index) => ({
        box,
        shipment: getElement(shipments, index),
      })),
    );
  }),

  handleCommand(
    warehouseEndpoints.updateBox,
    async (context, {params, body}) => {
      const box = {
        ...getElement(await getBoxes(context, [params.id]), 0),
        ...body,
      };
      await updateBoxes(context, [box]);
      return box;
    },
  ),

  handleCommand(warehouseEndpoints.loadBox, (context, {params, body}) =>
    loadBox(context, params.id, body.code),
  ),
];
