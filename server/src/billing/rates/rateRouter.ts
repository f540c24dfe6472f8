import {priceListEndpoints, rateEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
  handleSnapshotRead,
} from '../../platform/http/endpointHandler.ts';
import {quoteShipment} from '../pricing/quoteShipment.ts';
import {changePrices, changeRate} from './changePrices.ts';
import {copyRates} from './copyRates.ts';
import {listRatedParties} from './listRatedParties.ts';
import {getPartyById} from './partyQueries.ts';
import {deleteRate, getRate, listRates} from './rateQueries.ts';
import {savePartyTerms} from './savePartyTerms.ts';
import {addRateVersion, createRate, editRate} from './saveRate.ts';
import {getPartyTerms} from './termsQueries.ts';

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
    changePrices(context, 'rate', [body.partyId], () =>
      createRate(context, body),
    ),
  ),

  handleCommand(rateEndpoints.copy, async (context, {body}) => ({
    items: await changePrices(context, 'rate', body.targetPartyIds, () =>
      copyRates(context, body),
    ),
  })),

  handleCommand(rateEndpoints.update, (context, {params, body}) =>
    changeRate(context, params.id, () => editRate(context, params.id, body)),
  ),

  handleCommand(rateEndpoints.addVersion, (context, {params, body}) =>
    changeRate(context, params.id, () =>
      addRateVersion(context, params.id, body),
    ),
  ),

  handleCommand(rateEndpoints.delete, (context, {params}) =>
    changeRate(context, params.id, () => deleteRate(context, params.id)),
  ),

  handleEndpoint(priceListEndpoints.getTerms, async (context, {params}) =>
    getPartyTerms(context, await getPartyById(context, params.id)),
  ),

  handleCommand(priceListEndpoints.saveTerms, (context, {params, body}) =>
    savePartyTerms(context, params.id, body),
  ),

  handleSnapshotRead(priceListEndpoints.getQuote, (context, {params, query}) =>
    quoteShipment(context, params.id, query),
  ),
];
