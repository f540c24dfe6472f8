import type {RetentionPolicy} from '@tramo/domain';
import {trackChanges} from '../accounts/activity/trackChanges.ts';
import {
  getRetentionPolicy,
  updateRetentionPolicy,
} from '../accounts/companies/retentionPolicyQueries.ts';
import type {CommandContext} from '../platform/context.ts';
import {enqueueJobs} from '../platform/jobs/jobQueries.ts';
import {applyRetentionJob} from './applyRetention.ts';

export async function editRetentionPolicy(
  context: CommandContext,
  changes: Partial<RetentionPolicy>,
): Promise<RetentionPolicy> {
  const {db, companyId} = context;
  const policy = {...(await getRetentionPolicy(context)), ...changes};
  await trackChanges(context, 'company', [companyId], () =>
    updateRetentionPolicy(context, policy),
  );
  await enqueueJobs(db, applyRetentionJob, [{companyId}]);
  context.publishChange({type: 'settings_changed'});
  return policy;
}
