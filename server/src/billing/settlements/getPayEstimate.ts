import {
  getDefaultPeriod,
  getElement,
  getPartyProgress,
  type PayEstimate,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listUnsettledWork} from '../pricing/listUnsettledWork.ts';
import {getParty} from '../rates/partyQueries.ts';
import {computeDrafts} from './computeDrafts.ts';

/** Prices a driver's work since their last close. A draft's adjustments stay with the office until it closes. */
export async function getPayEstimate(
  context: RequestContext,
  driverId: string,
): Promise<PayEstimate> {
  const party = await getParty(context, {
    partyType: 'driver',
    partyId: driverId,
  });
  const work = await listUnsettledWork(context, [party]);
  const period = getDefaultPeriod(
    getPartyProgress(party, work, false),
    context.company.today,
  );
  const previews = await computeDrafts(
    context,
    [{...party, ...period, adjustments: []}],
    work,
  );
  const {currency, lines, total, unratedStopCount} = getElement(previews, 0);
  return {...period, currency, lines, total, unratedStopCount};
}
