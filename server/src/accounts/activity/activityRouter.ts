import {activityEndpoints} from '@tramo/domain';
import {handleEndpoint} from '../../platform/http/endpointHandler.ts';
import {listActivityEntries} from './activityQueries.ts';

export const activityRouter = [
  handleEndpoint(activityEndpoints.list, (context, {query}) =>
    listActivityEntries(context, query),
  ),
];
