import {getStoredBillingDetails, type BillingDetails} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import {updateCompanyBillingDetails} from '../../accounts/companies/companyQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {
  getBillingDetails,
  updateClientBillingDetails,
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
  const storedDetails = getStoredBillingDetails(details);
  await trackChanges(context, ownerType, [ownerId], () =>
    ownerType === 'company'
      ? updateCompanyBillingDetails(context, storedDetails)
      : updateClientBillingDetails(context, ownerId, storedDetails),
  );
  context.publishChange({type: 'settings_changed'});
  return details;
}
