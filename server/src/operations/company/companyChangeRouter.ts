import {companyEndpoints, settingPreviewEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {changeCompany, previewCompanyChange} from './changeCompany.ts';

export const companyChangeRouter = [
  handleEndpoint(
    settingPreviewEndpoints.previewCompany,
    async (context, {body}) => ({
      effects: await previewCompanyChange(context, body),
    }),
  ),

  handleCommand(companyEndpoints.update, (context, {body}) =>
    changeCompany(context, body),
  ),
];
