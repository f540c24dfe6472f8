import {randomUUID} from 'node:crypto';
import {
  assertRateIsValid,
  getSupersededRateEnd,
  type NewRate,
  type Rate,
  type RateChanges,
  type RateVersion,
} from '@tramo/domain';
import {assertRegionalCodes} from '../../accounts/companies/regionalCodes.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getParty} from './partyQueries.ts';
import {
  deleteRate,
  getRate,
  insertRate,
  listPartyRates,
} from './rateQueries.ts';

async function storeRate(
  context: CommandContext,
  fields: NewRate,
  id: string = randomUUID(),
): Promise<Rate> {
  const party = await getParty(context, fields);
  const rate = {
    ...fields,
    id,
    currency: fields.currency ?? party.currency ?? context.company.currency,
  };
  assertRateIsValid(
    rate,
    await listPartyRates(context, [party]),
    party.currency,
  );
  context.publishChange({type: 'settlements_changed'});
  return insertRate(context, rate);
}

export async function createRate(
  context: CommandContext,
  fields: NewRate,
): Promise<Rate> {
  assertRegionalCodes({currency: fields.currency});
  return storeRate(context, fields);
}

/** Replaces the row, so that the rate is validated against the party's other rates only. */
export async function editRate(
  context: CommandContext,
  rateId: string,
  changes: RateChanges,
): Promise<Rate> {
  const rate = await deleteRate(context, rateId);
  if (changes.currency !== rate.currency) {
    assertRegionalCodes({currency: changes.currency});
  }
  return storeRate(context, {...rate, ...changes}, rateId);
}

export async function addRateVersion(
  context: CommandContext,
  rateId: string,
  version: RateVersion,
): Promise<Rate> {
  const rate = await getRate(context, rateId);
  await editRate(context, rateId, {
    effectiveTo: getSupersededRateEnd(rate, version),
  });
  return storeRate(context, {...rate, ...version});
}
