import {userEndpoints} from '@tramo/domain';
import {hashPassword} from '../auth/passwords.ts';
import {runCommand} from '../db/runCommand.ts';
import {handleEndpoint} from '../http/endpointHandler.ts';
import {insertUser, listUsers} from './userQueries.ts';

export const userRouter = [
  handleEndpoint(userEndpoints.list, (context, {query}) =>
    listUsers(context, query),
  ),

  handleEndpoint(userEndpoints.create, async (context, {body}) => {
    const passwordHash = await hashPassword(body.password);
    return runCommand(context, commandContext =>
      insertUser(commandContext, body, passwordHash),
    );
  }),
];
