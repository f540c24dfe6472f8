import {assertUserCanDrive, zoneEndpoints} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {getUser} from '../users/userQueries.ts';
import {insertZone, listZones} from './zoneQueries.ts';

export const zoneRouter = [
  handleEndpoint(zoneEndpoints.list, (context, {query}) =>
    listZones(context, query),
  ),

  handleCommand(zoneEndpoints.create, async (context, {body}) => {
    if (body.defaultDriverId) {
      assertUserCanDrive(await getUser(context, body.defaultDriverId));
    }
    return insertZone(context, body);
  }),
];
