import {
  DomainError,
  type DeletionResult,
  type FailureReason,
} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {assertNameIsUnique} from '../recordNameQueries.ts';
import {removeRecord} from '../removeRecord.ts';
import {
  deleteFailureReason,
  getFailureReason,
  hasActiveFailureReason,
  upsertFailureReason,
} from './failureReasonQueries.ts';

/** A driver cannot fail a stop without a reason to pick. The error rolls the command's write back. */
async function assertActiveReasonRemains(
  context: CommandContext,
): Promise<void> {
  if (!(await hasActiveFailureReason(context))) {
    throw new DomainError(
      'last_failure_reason',
      `Company ${context.companyId} must keep one active failure reason`,
    );
  }
}

export async function saveFailureReason(
  context: CommandContext,
  reason: FailureReason,
): Promise<FailureReason> {
  await assertNameIsUnique(context, 'failure_reasons', reason.id, reason.label);

  const savedReason = await trackChanges(
    context,
    'failureReason',
    [reason.id],
    () => upsertFailureReason(context, reason),
  );
  await assertActiveReasonRemains(context);
  context.publishChange({type: 'settings_changed'});
  return savedReason;
}

export async function removeFailureReason(
  context: CommandContext,
  reasonId: string,
): Promise<DeletionResult<FailureReason>> {
  const result = await removeRecord(
    context,
    'failureReason',
    deleteFailureReason,
    await getFailureReason(context, reasonId),
    saveFailureReason,
  );
  await assertActiveReasonRemains(context);
  return result;
}
