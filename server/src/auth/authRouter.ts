import {authEndpoints} from '@tramo/domain';
import {handlePublicEndpoint} from '../http/endpointHandler.ts';
import {computeSha256} from '../lib/computeSha256.ts';
import {deleteRefreshTokenFamily} from './authQueries.ts';
import {refreshSession} from './refreshSession.ts';
import {signIn} from './signIn.ts';

export const authRouter = [
  handlePublicEndpoint(authEndpoints.login, (dependencies, {body}) =>
    signIn(dependencies, body),
  ),

  handlePublicEndpoint(authEndpoints.refresh, (dependencies, {body}) =>
    refreshSession(dependencies, body.refreshToken),
  ),

  handlePublicEndpoint(authEndpoints.logout, ({pool}, {body}) =>
    deleteRefreshTokenFamily(pool, computeSha256(body.refreshToken)),
  ),
];
