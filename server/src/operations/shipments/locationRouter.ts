import {locationEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {findProofPosition} from '../proofs/proofQueries.ts';
import {correctLocation} from './correctLocation.ts';

export const locationRouter = [
  handleCommand(locationEndpoints.correct, (context, {params, body}) =>
    correctLocation(context, params.id, body),
  ),

  handleEndpoint(
    locationEndpoints.getProofPosition,
    async (context, {params}) => {
      const shipment = await getShipment(context, params.id);
      return {position: (await findProofPosition(context, shipment)) ?? null};
    },
  ),
];
