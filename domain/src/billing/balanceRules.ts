import {DomainError} from '../errors/DomainError.ts';
import type {SettlementPreview, SettlementWarning} from './settlement.ts';
import {findCloseBlocker} from './settlementRules.ts';

/** Leaves out `period_not_ended`, which is about the dates that the user chose for every party. */
export function listPartyWarnings({
  warnings,
}: SettlementPreview): SettlementWarning[] {
  return warnings.filter(({code}) => code !== 'period_not_ended');
}

/** Close all closes a `ready` balance, reports a `flagged` one, and ignores an `empty` one. */
export function getBalanceStatus(
  balance: SettlementPreview,
): 'ready' | 'flagged' | 'empty' {
  if (balance.unratedStopCount > 0 || listPartyWarnings(balance).length > 0) {
    return 'flagged';
  }
  if (balance.lines.length === 0 && balance.collectionTotals.length === 0) {
    return 'empty';
  }
  return findCloseBlocker(balance) ? 'flagged' : 'ready';
}

export function assertNoPartyWarnings(balance: SettlementPreview): void {
  const codes = listPartyWarnings(balance).map(({code}) => code);
  if (codes.length > 0) {
    throw new DomainError(
      'settlement_has_warnings',
      `The balance of partyId=${balance.partyId} has warnings=${codes.join()}`,
      {codes},
    );
  }
}
