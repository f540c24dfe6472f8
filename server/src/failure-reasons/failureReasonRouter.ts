import {failureReasonEndpoints} from '@tramo/domain';
import {handleEndpoint} from '../http/endpointHandler.ts';
import {listFailureReasons} from './failureReasonQueries.ts';

export const failureReasonRouter = [
  handleEndpoint(failureReasonEndpoints.list, (context, {query}) =>
    listFailureReasons(context, query),
  ),
];
