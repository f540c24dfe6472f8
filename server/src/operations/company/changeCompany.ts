import {
  getLocalDate,
  type Company,
  type CompanySettings,
  type SettingEffect,
} from '@tramo/domain';
import {getCompany} from '../../accounts/companies/companyQueries.ts';
import {editCompany} from '../../accounts/companies/editCompany.ts';
import {assertRegionalCodes} from '../../accounts/companies/regionalCodes.ts';
import type {CommandContext, RequestContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {
  listIdsBetweenAttemptLimits,
  listIdsDueBetweenDates,
} from '../../shipments/settingEffectQueries.ts';

interface CompanyEffect {
  /** Also the type of the shipments' event. */
  type: Exclude<SettingEffect['type'], 'zone_changed' | 'zone_removed'>;
  shipmentIds: string[];
}

async function planCompanyChange(
  context: RequestContext,
  changes: Partial<CompanySettings>,
): Promise<{today: string; effects: CompanyEffect[]}> {
  assertRegionalCodes(changes);
  const company = await getCompany(context, context.now);
  const {maxAttempts, timeZone} = {...company, ...changes};
  const today = getLocalDate(context.now, timeZone);

  const effects: CompanyEffect[] = [];
  if (today !== company.today) {
    effects.push({
      type: today > company.today ? 'today_moved_forward' : 'today_moved_back',
      shipmentIds: await listIdsDueBetweenDates(context, [
        company.today,
        today,
      ]),
    });
  }
  const shipmentIds = await listIdsBetweenAttemptLimits(context, [
    company.maxAttempts,
    maxAttempts,
  ]);
  if (shipmentIds.length > 0) {
    effects.push({
      type:
        maxAttempts > company.maxAttempts
          ? 'attempt_limit_raised'
          : 'attempt_limit_lowered',
      shipmentIds,
    });
  }
  return {today, effects};
}

export async function previewCompanyChange(
  context: RequestContext,
  changes: Partial<CompanySettings>,
): Promise<SettingEffect[]> {
  const {today, effects} = await planCompanyChange(context, changes);
  return effects.map(({type, shipmentIds}) => ({
    type,
    shipmentCount: shipmentIds.length,
    today,
  }));
}

/** Edits the company, and records the change in the history of the shipments that it affects. */
export async function changeCompany(
  context: CommandContext,
  changes: Partial<CompanySettings>,
): Promise<Company> {
  const {effects} = await planCompanyChange(context, changes);
  for (const {type, shipmentIds} of effects) {
    await appendShipmentEvents(context, shipmentIds, {type});
  }
  return editCompany(context, changes);
}
