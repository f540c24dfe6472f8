import {
  settlementEndpoints,
  type PartyBalance,
  type Settlement,
} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {cacheResponse} from '@/shared/api/queryHooks';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useServices} from '@/shared/services/AppServices';

interface BalanceOpener {
  /** The settlement that already closed the period, when it left nothing to settle. */
  closedSettlement: PartyBalance['overlappedSettlement'];
  openBalance: () => void;
  isOpening: boolean;
}

/** Opens a party's draft on the period of `balance`, keeping its adjustments, or creates the draft. */
export function useBalanceOpener(balance: PartyBalance): BalanceOpener {
  const navigation = useAppNavigation();
  const {queryClient} = useServices();
  const {partyType, partyId, periodFrom, periodTo, draftId} = balance;
  const hasWork =
    balance.unratedStopCount > 0 ||
    balance.lines.some(line => line.kind !== 'adjustment');
  const closedSettlement = hasWork ? null : balance.overlappedSettlement;

  function showDraft(draft: Settlement): void {
    cacheResponse(
      queryClient,
      settlementEndpoints.get,
      {params: {id: draft.id}},
      draft,
    );
    navigation.navigate('SettlementDetail', {settlementId: draft.id});
  }

  const creation = useApiMutation(settlementEndpoints.create, {
    onSuccess: showDraft,
  });
  const update = useApiMutation(settlementEndpoints.update, {
    onSuccess: showDraft,
  });

  function openBalance(): void {
    if (closedSettlement) {
      navigation.navigate('SettlementDetail', {
        settlementId: closedSettlement.id,
      });
    } else if (draftId) {
      update.mutate({params: {id: draftId}, body: {periodFrom, periodTo}});
    } else {
      creation.mutate({body: {partyType, partyId, periodFrom, periodTo}});
    }
  }

  return {
    closedSettlement,
    openBalance,
    isOpening: creation.isPending || update.isPending,
  };
}
