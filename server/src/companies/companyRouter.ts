import {companyEndpoints, summarizeSetup} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {
  confirmDepot,
  getCompany,
  getSetupFacts,
  updateCompany,
} from './companyQueries.ts';
import {getRegionalOptions} from './getRegionalOptions.ts';

export const companyRouter = [
  handleEndpoint(companyEndpoints.get, ({company}) => Promise.resolve(company)),

  handleCommand(companyEndpoints.update, async (context, {body}) => {
    await updateCompany(context, {
      ...(await getCompany(context, context.now)),
      ...body,
    });
    if (body.homeDepot) {
      await confirmDepot(context);
    }
    context.publishChange({type: 'settings_changed'});
    return getCompany(context, context.now);
  }),

  handleEndpoint(companyEndpoints.getSetup, async context =>
    summarizeSetup(await getSetupFacts(context)),
  ),

  handleEndpoint(companyEndpoints.getRegionalOptions, ({company}, {query}) =>
    Promise.resolve(getRegionalOptions(query.locale ?? company.locale)),
  ),
];
