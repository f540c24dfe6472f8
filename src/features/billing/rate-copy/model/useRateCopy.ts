import {rateEndpoints, type Party} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiMutation} from '@/shared/api/mutationHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {toggleItem} from '@/shared/lib/toggleItem';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {useCompany} from '@/shared/services/SessionContext';
import type {QueryState} from '@/shared/ui/QueryView';

interface RateCopyForm {
  query: QueryState<unknown>;
  candidates: Party[];
  targetIds: string[];
  areAllSelected: boolean;
  toggleTarget: (partyId: string) => void;
  toggleAllTargets: () => void;
  effectiveFrom: string | null;
  setEffectiveFrom: (date: string | null) => void;
  copyRates: () => void;
  isCopying: boolean;
}

export function useRateCopy({partyType, partyId}: Party): RateCopyForm {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const {today} = useCompany();
  const query = useApiQuery(rateEndpoints.listParties, {});
  const [targetIds, setTargetIds] = useState<string[]>([]);
  const [chosenDate, setChosenDate] = useState<string | null>();
  const copying = useApiMutation(rateEndpoints.copy, {
    onSuccess: () => exitScreen(t('rateCopy.done')),
  });

  const candidates = (query.data?.items ?? []).filter(
    party =>
      party.active &&
      party.partyType === partyType &&
      party.partyId !== partyId,
  );
  const areAllSelected = targetIds.length === candidates.length;
  // A party with a currency has rates or settlements, and its past work should not be repriced unasked.
  const hasPricedTarget = candidates.some(
    party => party.currency && targetIds.includes(party.partyId),
  );
  const defaultDate = hasPricedTarget ? today : null;
  const effectiveFrom = chosenDate === undefined ? defaultDate : chosenDate;

  return {
    query,
    candidates,
    targetIds,
    areAllSelected,
    toggleTarget: targetId => setTargetIds(ids => toggleItem(ids, targetId)),
    toggleAllTargets: () =>
      setTargetIds(
        areAllSelected ? [] : candidates.map(party => party.partyId),
      ),
    effectiveFrom,
    setEffectiveFrom: setChosenDate,
    copyRates: () =>
      copying.mutate({
        body: {partyType, partyId, targetPartyIds: targetIds, effectiveFrom},
      }),
    isCopying: copying.isPending,
  };
}
