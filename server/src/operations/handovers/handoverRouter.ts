import {
  assertBoxIsInWarehouse,
  handoverEndpoints,
  requireScanMatch,
  requireScannedBox,
} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {listCertainCandidates} from '../../shipments/scans/listCertainCandidates.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {createHandover} from './createHandover.ts';
import {listHandoversOfShipment} from './handoverQueries.ts';
import {createReceiptFile} from './receipt/createReceiptFile.ts';
import {voidHandover} from './voidHandover.ts';

export const handoverRouter = [
  handleEndpoint(handoverEndpoints.findBox, async (context, {body}) => {
    const match = requireScanMatch(
      body.code,
      await listCertainCandidates(context, body),
    );
    const box = requireScannedBox(match);
    assertBoxIsInWarehouse(box);
    return {box, shipment: match.shipment};
  }),

  handleCommand(handoverEndpoints.create, (context, {body}) =>
    createHandover(context, body),
  ),

  handleEndpoint(
    handoverEndpoints.listOfShipment,
    async (context, {params}) => {
      const shipment = await getShipment(context, params.id);
      return {items: await listHandoversOfShipment(context, shipment.id)};
    },
  ),

  handleEndpoint(handoverEndpoints.getPdf, (context, {params, query}) =>
    createReceiptFile(context, params.id, query.locale),
  ),

  handleCommand(handoverEndpoints.void, (context, {params, body}) =>
    voidHandover(context, params.id, body),
  ),
];
