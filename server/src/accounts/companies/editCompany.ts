import {
  assertShiftIsOrdered,
  type Company,
  type CompanySettings,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {trackChanges} from '../activity/trackChanges.ts';
import {
  getCompany,
  updateCompany,
  updateDepotConfirmation,
  updateRegionConfirmation,
} from './companyQueries.ts';

export async function editCompany(
  context: CommandContext,
  changes: Partial<CompanySettings>,
): Promise<Company> {
  // `context.company` was read before the lock, so it can lack a concurrent change.
  const company = await getCompany(context, context.now);
  const settings = {...company, ...changes};
  assertShiftIsOrdered(settings);
  await trackChanges(context, 'company', [company.id], () =>
    updateCompany(context, settings),
  );
  if (changes.unitSystem && changes.currency) {
    await updateRegionConfirmation(context);
  }
  if (changes.homeDepot) {
    await updateDepotConfirmation(context);
  }
  context.publishChange({type: 'settings_changed'});
  return getCompany(context, context.now);
}
