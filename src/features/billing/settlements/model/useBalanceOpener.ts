import type {PartyBalance} from '@tramo/domain';
import {useAppNavigation} from '@/shared/navigation/screens';

interface BalanceOpener {
  /** The settlement that already closed the period, when the party has nothing left to settle. */
  closedSettlement: PartyBalance['overlappedSettlement'];
  /** The dates of older work, when it is all that the party has left to settle. */
  remainingPeriod: PartyBalance['earlierWorkPeriod'];
  openBalance: () => void;
}

export function useBalanceOpener(balance: PartyBalance): BalanceOpener {
  const navigation = useAppNavigation();
  const {partyType, partyId, overlappedSettlement, earlierWorkPeriod} = balance;
  const isPeriodSettled =
    overlappedSettlement !== null &&
    balance.unratedStopCount === 0 &&
    balance.lines.length === 0;
  const remainingPeriod = isPeriodSettled ? earlierWorkPeriod : null;
  const closedSettlement =
    isPeriodSettled && !earlierWorkPeriod ? overlappedSettlement : null;

  function openBalance(): void {
    const {periodFrom, periodTo} = remainingPeriod ?? balance;
    navigation.navigate(
      'SettlementDetail',
      closedSettlement
        ? {settlementId: closedSettlement.id}
        : {partyType, partyId, periodFrom, periodTo},
    );
  }

  return {closedSettlement, remainingPeriod, openBalance};
}
