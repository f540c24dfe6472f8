import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getRate} from './rateQueries.ts';

/** Records in Activity what `write` does to the rate and to the other rates of its party. */
export async function trackRateChanges<Result>(
  context: CommandContext,
  rateId: string,
  write: () => Promise<Result>,
): Promise<Result> {
  const {partyId} = await getRate(context, rateId);
  return trackChanges(context, 'rate', [partyId], write);
}
