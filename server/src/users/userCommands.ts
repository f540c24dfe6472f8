import {DomainError, type DeletionResult, type User} from '@tramo/domain';
import type {CommandContext} from '../context.ts';
import {deleteRecord} from '../settings/deleteRecord.ts';
import {clearDefaultDriver} from '../zones/zoneQueries.ts';
import {getUser, hasActiveAdmin, updateUser} from './userQueries.ts';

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

export async function saveUser(
  context: CommandContext,
  user: User,
): Promise<User> {
  const savedUser = await updateUser(context, user);
  await assertActiveAdminRemains(context);
  if (user.role !== 'driver' || !user.active) {
    await clearDefaultDriver(context, user.id);
  }
  context.publishChange({type: 'settings_changed'});
  return savedUser;
}

export async function deleteUser(
  context: CommandContext,
  userId: string,
): Promise<DeletionResult<User>> {
  const user = await getUser(context, userId);
  // The command's idempotency key refers to the caller, whose row must therefore stay.
  if (user.id === context.user.id) {
    const inactiveUser = await saveUser(context, {...user, active: false});
    return {...inactiveUser, deleted: false};
  }
  const result = await deleteRecord(context, 'users', user, saveUser);
  await assertActiveAdminRemains(context);
  return result;
}
