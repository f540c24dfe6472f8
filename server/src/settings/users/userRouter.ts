import {userEndpoints} from '@tramo/domain';
import {
  getUser,
  getWorkload,
  listUsers,
} from '../../accounts/users/userQueries.ts';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {
  createUser,
  removeUser,
  editUser,
  resetUserPassword,
} from './userCommands.ts';

export const userRouter = [
  handleEndpoint(userEndpoints.list, (context, {query}) =>
    listUsers(context, query),
  ),

  handleEndpoint(userEndpoints.get, (context, {params}) =>
    getUser(context, params.id),
  ),

  handleEndpoint(userEndpoints.getWorkload, (context, {params}) =>
    getWorkload(context, params.id),
  ),

  handleEndpoint(userEndpoints.create, (context, {body}) =>
    createUser(context, body),
  ),
  handleEndpoint(userEndpoints.update, (context, {params, body}) =>
    editUser(context, params.id, body),
  ),
  handleEndpoint(userEndpoints.resetPassword, (context, {params, body}) =>
    resetUserPassword(context, params.id, body.password),
  ),
  handleCommand(userEndpoints.delete, (context, {params}) =>
    removeUser(context, params.id),
  ),
];
