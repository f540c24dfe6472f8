import {billingDetailsEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {getBillingDetails} from './billingDetailsQueries.ts';
import {editBillingDetails} from './editBillingDetails.ts';

export const billingDetailsRouter = [
  handleEndpoint(billingDetailsEndpoints.getForCompany, context =>
    getBillingDetails(context, 'company', context.companyId),
  ),

  handleCommand(billingDetailsEndpoints.updateForCompany, (context, {body}) =>
    editBillingDetails(context, 'company', context.companyId, body),
  ),

  handleEndpoint(billingDetailsEndpoints.getForClient, (context, {params}) =>
    getBillingDetails(context, 'client', params.id),
  ),

  handleCommand(
    billingDetailsEndpoints.updateForClient,
    (context, {params, body}) =>
      editBillingDetails(context, 'client', params.id, body),
  ),
];
