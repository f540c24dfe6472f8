import {
  getReversalType,
  negateAmount,
  type CashEntry,
  type NewDeposit,
  type NewShipmentEvent,
  type Payment,
  type Refunder,
  type Shipment,
} from '@tramo/domain';
import {assertRegionalCodes} from '../../accounts/companies/regionalCodes.ts';
import type {CommandContext} from '../../platform/context.ts';
import {updateCollectedAmount} from '../../shipments/collectedAmountQueries.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getParty} from '../rates/partyQueries.ts';
import {
  getCashEntry,
  getEntryReferences,
  insertCashEntry,
  type NewCashEntry,
} from './cashQueries.ts';

/** Where a payment was taken: on a route, or at the counter. */
type CollectionSource = Pick<
  NewCashEntry,
  'date' | 'proofId' | 'routeId' | 'driverId' | 'handoverItemId'
> &
  Pick<NewShipmentEvent, 'occurredAt'>;

/** Writes the entry with the totals that follow from it, and returns its id. */
export async function appendCashEntry(
  context: CommandContext,
  entry: NewCashEntry,
): Promise<string> {
  const {shipmentId, driverId = null, amount} = entry;
  if (shipmentId) {
    await updateCollectedAmount(context, shipmentId, amount);
  }
  context.publishChange({type: 'cash_changed', driverId});
  if (!context.company.usesCash) {
    context.publishChange({type: 'settings_changed'});
  }
  return insertCashEntry(context, entry);
}

export async function recordCollection(
  context: CommandContext,
  shipment: Shipment,
  {method, amount, reason}: Payment & {reason?: string},
  {occurredAt, ...source}: CollectionSource,
): Promise<void> {
  const currency = shipment.collectCurrency ?? context.company.currency;
  await appendCashEntry(context, {
    ...source,
    type: 'collection',
    method,
    amount,
    currency,
    shipmentId: shipment.id,
    clientId: shipment.clientId,
  });
  await appendShipmentEvents(context, [shipment.id], {
    type: 'payment_collected',
    occurredAt,
    details: {method, amount, currency, reason},
  });
}

/** A deposit may exceed the balance, because the driver's phone can still hold paid proofs. */
export async function recordDeposit(
  context: CommandContext,
  {driverId, amount, currency = context.company.currency}: NewDeposit,
): Promise<CashEntry> {
  await getParty(context, {partyType: 'driver', partyId: driverId});
  assertRegionalCodes({currency});
  const entryId = await appendCashEntry(context, {
    type: 'deposit',
    driverId,
    amount: negateAmount(amount),
    currency,
    date: context.company.today,
  });
  return getCashEntry(context, entryId);
}

/** Appends the opposite of a deposit or a collection, under the same date, and returns it. */
export async function reverseCashEntry(
  context: CommandContext,
  entryId: string,
  {reason, refundedBy}: {reason?: string; refundedBy?: Refunder} = {},
): Promise<CashEntry> {
  const entry = await getCashEntry(context, entryId);
  const {shipmentId, method, amount, currency} = entry;
  const reversalId = await appendCashEntry(context, {
    ...entry,
    ...(await getEntryReferences(context, entryId)),
    type: getReversalType(entry),
    driverId: refundedBy === 'office' ? null : entry.driverId,
    amount: negateAmount(amount),
    reversedEntryId: entryId,
  });
  if (shipmentId && method) {
    await appendShipmentEvents(context, [shipmentId], {
      type: 'payment_reversed',
      details: {method, amount, currency, reason},
    });
  }
  return getCashEntry(context, reversalId);
}
