import {systemEndpoints} from '@tramo/domain';
import {handlePublicEndpoint} from '../http/endpointHandler.ts';

export const systemRouter = [
  handlePublicEndpoint(systemEndpoints.getHealth, async ({pool}) => {
    await pool.query('SELECT 1');
    return {status: 'ok' as const};
  }),
];
