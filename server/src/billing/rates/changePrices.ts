import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {enqueueJobs} from '../../platform/jobs/jobQueries.ts';
import {storePricesJob} from '../pricing/storeDayPrices.ts';
import {updatePartyDaysAsUnpriced} from '../pricing/workDayQueries.ts';
import {getRate} from './rateQueries.ts';

/** Open screens refresh right after the change, and the job would slow down their reads. */
const PRICING_DELAY_SECONDS = 3;

/** Wraps every write to the parties' rates or terms: it records the change in Activity, and has their open work priced again. */
export async function changePrices<Result>(
  context: CommandContext,
  recordType: 'rate' | 'terms',
  partyIds: string[],
  write: () => Promise<Result>,
): Promise<Result> {
  await updatePartyDaysAsUnpriced(context, partyIds);
  await enqueueJobs(
    context.db,
    storePricesJob,
    [{companyId: context.companyId}],
    PRICING_DELAY_SECONDS,
  );
  context.publishChange({type: 'settlements_changed'});
  return trackChanges(context, recordType, partyIds, write);
}

/** Calls `changePrices` for the party of a rate. */
export async function changeRate<Result>(
  context: CommandContext,
  rateId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const {partyId} = await getRate(context, rateId);
  return changePrices(context, 'rate', [partyId], write);
}
