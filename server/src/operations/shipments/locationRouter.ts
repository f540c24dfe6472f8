import {locationEndpoints, pinEndpoints} from '@tramo/domain';
import {findNearbyLocalities} from '../../geocoding/localityQueries.ts';
import {
  handleCommand,
  handleEndpoint,
  handleSnapshotRead,
} from '../../platform/http/endpointHandler.ts';
import {getShipment} from '../../shipments/shipmentQueries.ts';
import {listDoubtfulPins} from '../pins/listDoubtfulPins.ts';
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

  handleSnapshotRead(pinEndpoints.listDoubtful, (context, {query}) =>
    listDoubtfulPins(context, query),
  ),

  handleEndpoint(
    pinEndpoints.getCoverage,
    async ({db, company: {country, homeDepot}}) => {
      const localities = await findNearbyLocalities({db, country}, [homeDepot]);
      return {hasAddressPoints: localities.flat().length > 0};
    },
  ),
];
