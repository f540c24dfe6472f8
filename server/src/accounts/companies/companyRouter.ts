import {
  companyEndpoints,
  publicPageEndpoints,
  summarizeSetup,
} from '@tramo/domain';
import {handleEndpoint} from '../../platform/http/endpointHandler.ts';
import {getPortalUrl} from '../sessions/assertSignInTarget.ts';
import {getSetupFacts} from './companyQueries.ts';
import {getRegionalOptions} from './getRegionalOptions.ts';

export const companyRouter = [
  handleEndpoint(companyEndpoints.get, ({company}) => Promise.resolve(company)),

  handleEndpoint(companyEndpoints.getSetup, async context =>
    summarizeSetup(await getSetupFacts(context)),
  ),

  handleEndpoint(publicPageEndpoints.getAddresses, ({dependencies}) =>
    Promise.resolve({portalUrl: getPortalUrl(dependencies)}),
  ),

  handleEndpoint(companyEndpoints.getRegionalOptions, ({company}, {query}) =>
    Promise.resolve(getRegionalOptions(query.locale ?? company.locale)),
  ),
];
