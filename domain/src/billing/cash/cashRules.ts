import Big from 'big.js';
import {isSameAmount, sumAmounts} from '../money.ts';
import {groupBy} from '../../common/collections.ts';
import {DomainError} from '../../errors/DomainError.ts';
import type {CashEntry, CollectionTotal, CurrencyAmount} from './cashLedger.ts';

function subtractAmounts(minuend: string, subtrahend: string): string {
  return new Big(minuend).minus(subtrahend).toFixed(2);
}

export function negateAmount(amount: string): string {
  return subtractAmounts('0', amount);
}

export function sumByCurrency(amounts: CurrencyAmount[]): CurrencyAmount[] {
  return [...groupBy(amounts, ({currency}) => currency)].map(
    ([currency, group]) => ({currency, amount: sumAmounts(group)}),
  );
}

/** Throws for an entry that cannot be reversed. */
export function getReversalType({
  id,
  type,
  isReversed,
}: Pick<CashEntry, 'id' | 'type' | 'isReversed'>): CashEntry['type'] {
  if (isReversed || (type !== 'collection' && type !== 'deposit')) {
    throw new DomainError(
      'cash_entry_not_reversible',
      `Cannot reverse cash entry ${id}: type=${type}, isReversed=${isReversed}`,
    );
  }
  return type === 'collection' ? 'refund' : 'deposit_reversal';
}

export function assertDeductionIsCovered(
  deduction: string,
  shortage: string,
): void {
  if (new Big(deduction).gt(shortage)) {
    throw new DomainError(
      'cash_deduction_too_large',
      `deduction=${deduction} exceeds the driver's shortage=${shortage}`,
    );
  }
}

/** Fees offset only the collections in their own currency. */
export function addNetDue(
  total: Omit<CollectionTotal, 'netDue'>,
  fees: CurrencyAmount,
): CollectionTotal {
  const feeAmount = total.currency === fees.currency ? fees.amount : '0';
  return {...total, netDue: subtractAmounts(feeAmount, total.amount)};
}

/** Returns who is paid the net, and its amount without a sign. */
export function getNetPayment({netDue}: CollectionTotal): {
  payee: 'client' | 'company';
  amount: string;
} {
  return new Big(netDue).lt(0)
    ? {payee: 'client', amount: negateAmount(netDue)}
    : {payee: 'company', amount: netDue};
}

export function assertCollectedAmount(
  totals: CollectionTotal[],
  expectedAmount: string,
): void {
  const amount = sumAmounts(totals);
  if (!isSameAmount(amount, expectedAmount)) {
    throw new DomainError(
      'settlement_collections_changed',
      `collectedAmount=${amount}, expectedCollectedAmount=${expectedAmount}`,
    );
  }
}
