import {randomUUID} from 'node:crypto';
import {
  assertBelowLimit,
  assertRateIsValid,
  DEFAULT_CONDITIONS,
  getSupersededRateEnd,
  type NewRate,
  type Rate,
  type RateChanges,
  type RateConditions,
  type RateVersion,
} from '@tramo/domain';
import {assertRegionalCodes} from '../../accounts/companies/regionalCodes.ts';
import type {CommandContext} from '../../platform/context.ts';
import {getClient} from '../../settings/clients/clientQueries.ts';
import {getZone} from '../../settings/zones/zoneQueries.ts';
import {getParty} from './partyQueries.ts';
import {
  deleteRate,
  getRate,
  insertRate,
  listPartyRates,
} from './rateQueries.ts';

async function assertReferencesExist(
  context: CommandContext,
  {clientId, zoneIds}: RateConditions,
): Promise<void> {
  if (clientId) {
    await getClient(context, clientId);
  }
  for (const zoneId of zoneIds ?? []) {
    await getZone(context, zoneId);
  }
}

async function storeRate(
  context: CommandContext,
  fields: NewRate,
  id: string = randomUUID(),
): Promise<Rate> {
  const party = await getParty(context, fields);
  const rate = {
    ...DEFAULT_CONDITIONS,
    ...fields,
    id,
    zoneIds: fields.zoneIds?.length ? fields.zoneIds : null,
    includedQuantity: fields.includedQuantity || null,
    currency: fields.currency ?? party.currency ?? context.company.currency,
  };
  const otherRates = await listPartyRates(context, [party.partyId]);
  assertBelowLimit('ratesPerParty', otherRates.length);
  assertRateIsValid(rate, otherRates, party.currency);
  await assertReferencesExist(context, rate);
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
