import {
  assertCanResetPassword,
  assertClientMatchesRole,
  assertShiftIsOrdered,
  DomainError,
  type DeletionResult,
  type NewUser,
  type User,
  type UserChanges,
} from '@tramo/domain';
import {
  recordActivity,
  trackChanges,
} from '../../accounts/activity/trackChanges.ts';
import {hashPassword} from '../../accounts/sessions/passwords.ts';
import {deleteUserRefreshTokens} from '../../accounts/sessions/refreshTokenQueries.ts';
import {replacePassword} from '../../accounts/sessions/replacePassword.ts';
import {
  deleteUser,
  getUser,
  hasActiveAdmin,
  insertUser,
  updateUser,
} from '../../accounts/users/userQueries.ts';
import type {CommandContext, RequestContext} from '../../platform/context.ts';
import {runCommand} from '../../platform/db/runCommand.ts';
import {getClient} from '../clients/clientQueries.ts';
import {removeRecord} from '../removeRecord.ts';
import {
  deleteDefaultDriver,
  listZoneIdsOfDriver,
} from '../zones/zoneQueries.ts';

/** The error rolls the command's write back. */
async function assertActiveAdminRemains(
  context: CommandContext,
): Promise<void> {
  if (!(await hasActiveAdmin(context))) {
    throw new DomainError(
      'last_admin',
      `Company ${context.companyId} must keep one active admin`,
    );
  }
}

async function assertClientIsValid(
  context: CommandContext,
  user: Pick<NewUser, 'role' | 'clientId'>,
): Promise<void> {
  assertClientMatchesRole(user);
  if (user.clientId) {
    await getClient(context, user.clientId);
  }
}

async function saveUser(context: CommandContext, user: User): Promise<User> {
  assertShiftIsOrdered(user);
  await assertClientIsValid(context, user);
  const savedUser = await trackChanges(context, 'user', [user.id], () =>
    updateUser(context, user),
  );
  await assertActiveAdminRemains(context);
  if (user.role !== 'driver' || !user.active) {
    const zoneIds = await listZoneIdsOfDriver(context, user.id);
    await trackChanges(context, 'zone', zoneIds, () =>
      deleteDefaultDriver(context, user.id),
    );
  }
  context.publishChange({type: 'settings_changed'});
  return savedUser;
}

export async function createUser(
  context: RequestContext,
  {password, ...fields}: NewUser,
): Promise<User> {
  assertShiftIsOrdered(fields);
  const passwordHash = await hashPassword(password);
  return runCommand(context, async commandContext => {
    await assertClientIsValid(commandContext, fields);
    const user = await insertUser(commandContext, fields, passwordHash);
    await recordActivity(commandContext, 'user', [user.id]);
    commandContext.publishChange({type: 'settings_changed'});
    return user;
  });
}

export async function editUser(
  context: RequestContext,
  userId: string,
  {password, ...changes}: UserChanges,
): Promise<User> {
  const passwordHash = password && (await hashPassword(password));
  return runCommand(context, async commandContext => {
    const oldUser = await getUser(commandContext, userId);
    const keepsClient = (changes.role ?? oldUser.role) === 'client';
    const user = {
      ...oldUser,
      clientId: keepsClient ? oldUser.clientId : null,
      ...changes,
    };
    // The tokens stay while the user is inactive, so that their phones can say why they were signed out.
    const isReactivated = user.active && !oldUser.active;
    if (isReactivated || user.clientId !== oldUser.clientId) {
      await deleteUserRefreshTokens(commandContext.db, userId);
    }
    if (passwordHash) {
      await replacePassword(commandContext, user, passwordHash);
    }
    return saveUser(commandContext, user);
  });
}

export async function resetUserPassword(
  context: RequestContext,
  userId: string,
  password: string,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return runCommand(context, async commandContext => {
    const user = await getUser(commandContext, userId);
    assertCanResetPassword(context.actor, user);
    await replacePassword(commandContext, user, passwordHash);
    return user;
  });
}

export async function removeUser(
  context: CommandContext,
  userId: string,
): Promise<DeletionResult<User>> {
  const user = await getUser(context, userId);
  // The command's idempotency key refers to the caller, whose row must therefore stay.
  if (user.id === context.actor.id) {
    const inactiveUser = await saveUser(context, {...user, active: false});
    return {...inactiveUser, deleted: false};
  }
  const result = await removeRecord(
    context,
    'user',
    deleteUser,
    user,
    saveUser,
  );
  await assertActiveAdminRemains(context);
  return result;
}
