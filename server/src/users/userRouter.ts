import {assertCanResetPassword, userEndpoints} from '@tramo/domain';
import {hashPassword} from '../auth/passwords.ts';
import {replacePassword} from '../auth/replacePassword.ts';
import {runCommand} from '../db/runCommand.ts';
import {handleCommand, handleEndpoint} from '../http/endpointHandler.ts';
import {deleteUser, saveUser} from './userCommands.ts';
import {getUser, getWorkload, insertUser, listUsers} from './userQueries.ts';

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

  handleEndpoint(userEndpoints.create, async (requestContext, {body}) => {
    const passwordHash = await hashPassword(body.password);
    return runCommand(requestContext, context => {
      context.publishChange({type: 'settings_changed'});
      return insertUser(context, body, passwordHash);
    });
  }),

  handleEndpoint(
    userEndpoints.update,
    async (requestContext, {params, body}) => {
      const {password, ...changes} = body;
      const passwordHash = password && (await hashPassword(password));
      return runCommand(requestContext, async context => {
        const user = {...(await getUser(context, params.id)), ...changes};
        if (passwordHash) {
          await replacePassword(context.db, user, passwordHash);
        }
        return saveUser(context, user);
      });
    },
  ),

  handleEndpoint(
    userEndpoints.resetPassword,
    async (requestContext, {params, body}) => {
      const passwordHash = await hashPassword(body.password);
      return runCommand(requestContext, async context => {
        const user = await getUser(context, params.id);
        assertCanResetPassword(context.user, user);
        await replacePassword(context.db, user, passwordHash);
        return user;
      });
    },
  ),

  handleCommand(userEndpoints.delete, (context, {params}) =>
    deleteUser(context, params.id),
  ),
];
