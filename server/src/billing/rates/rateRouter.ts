import {rateEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {copyRates} from './copyRates.ts';
import {listRatedParties} from './listRatedParties.ts';
import {deleteRate, getRate, listRates} from './rateQueries.ts';
import {addRateVersion, createRate, editRate} from './saveRate.ts';

export const rateRouter = [
  handleEndpoint(rateEndpoints.listParties, async context => ({
    items: await listRatedParties(context),
  })),

  handleEndpoint(rateEndpoints.list, (context, {query}) =>
    listRates(context, query),
  ),

  handleEndpoint(rateEndpoints.get, (context, {params}) =>
    getRate(context, params.id),
  ),

  handleCommand(rateEndpoints.create, (context, {body}) =>
    createRate(context, body),
  ),

  handleCommand(rateEndpoints.copy, async (context, {body}) => ({
    items: await copyRates(context, body),
  })),

  handleCommand(rateEndpoints.update, (context, {params, body}) =>
    editRate(context, params.id, body),
  ),

  handleCommand(rateEndpoints.addVersion, (context, {params, body}) =>
    addRateVersion(context, params.id, body),
  ),

  handleCommand(rateEndpoints.delete, (context, {params}) => {
    context.publishChange({type: 'settlements_changed'});
    return deleteRate(context, params.id);
  }),
];
