import {companyEndpoints} from '@tramo/domain';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {getCompany, updateCompany} from './companyQueries.ts';

export const companyRouter = [
  handleEndpoint(companyEndpoints.get, ({company}) => Promise.resolve(company)),

  handleCommand(companyEndpoints.update, async (context, {body}) => {
    await updateCompany(context, {
      ...(await getCompany(context, context.now)),
      ...body,
    });
    return getCompany(context, context.now);
  }),
];
