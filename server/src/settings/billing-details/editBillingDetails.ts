import type {BillingDetails} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {
  getBillingDetails,
  updateBillingDetails,
  type OwnerType,
} from './billingDetailsQueries.ts';

export async function editBillingDetails(
  context: CommandContext,
  ownerType: OwnerType,
  ownerId: string,
  changes: Partial<BillingDetails>,
): Promise<BillingDetails> {
  const details = {
    ...(await getBillingDetails(context, ownerType, ownerId)),
    ...changes,
  };
  await trackChanges(context, ownerType, [ownerId], () =>
    updateBillingDetails(context, ownerType, ownerId, details),
  );
  context.publishChange({type: 'settings_changed'});
  return details;
}
