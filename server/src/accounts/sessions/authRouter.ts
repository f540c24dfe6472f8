import {authEndpoints} from '@tramo/domain';
import {
  handleEndpoint,
  handlePublicEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {getUser} from '../users/userQueries.ts';
import {changePassword} from './changePassword.ts';
import {refreshSession} from './refreshSession.ts';
import {signIn} from './signIn.ts';
import {signOut} from './signOut.ts';

export const authRouter = [
  handlePublicEndpoint(
    authEndpoints.login,
    (dependencies, {body, clientAddress}) =>
      signIn(dependencies, body, clientAddress, 'app'),
  ),

  handlePublicEndpoint(authEndpoints.refresh, (dependencies, {body}) =>
    refreshSession(dependencies, body.refreshToken),
  ),

  handlePublicEndpoint(authEndpoints.logout, (dependencies, {body}) =>
    signOut(dependencies, body.refreshToken),
  ),

  handleEndpoint(authEndpoints.getUser, context =>
    getUser(context, context.actor.id),
  ),

  handleEndpoint(
    authEndpoints.changePassword,
    (context, {body, clientAddress}) =>
      changePassword(context, body, clientAddress),
  ),
];
