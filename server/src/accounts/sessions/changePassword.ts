import {DomainError, type PasswordChange, type User} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {runCommand} from '../../platform/db/runCommand.ts';
import {getUser} from '../users/userQueries.ts';
import {lockCredentials} from './accountQueries.ts';
import {hashPassword} from './passwords.ts';
import {replacePassword} from './replacePassword.ts';
import {verifyCredentials} from './verifyCredentials.ts';

export async function changePassword(
  context: RequestContext,
  {currentPassword, newPassword, refreshToken}: PasswordChange,
  clientAddress: string,
): Promise<User> {
  const user = await getUser(context, context.actor.id);
  const match = await verifyCredentials(
    context.dependencies,
    {email: user.email, password: currentPassword},
    clientAddress,
  );
  const passwordHash = await hashPassword(newPassword);

  // The refusal is inside the command, so that the retry of a committed change gets its stored result.
  return runCommand(context, async commandContext => {
    if (!match || !(await lockCredentials(commandContext.db, match))) {
      throw new DomainError(
        'incorrect_password',
        `currentPassword is incorrect for user ${user.id}`,
        {fields: ['currentPassword']},
      );
    }
    await replacePassword(commandContext, user, passwordHash, refreshToken);
    return user;
  });
}
