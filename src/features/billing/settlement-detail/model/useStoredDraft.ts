import {settlementEndpoints, type SettlementView} from '@tramo/domain';
import {useApiMutation} from '@/shared/api/mutationHooks';

interface StoredDraft {
  draftId: string | undefined;
  /** Creates the party's draft if it has none. */
  storeDraft: (onStored: (draftId: string) => void) => void;
  isStoring: boolean;
}

/** A draft is stored only for an adjustment or a close. */
export function useStoredDraft({
  id,
  partyType,
  partyId,
  periodFrom,
  periodTo,
}: SettlementView): StoredDraft {
  const {mutate, data, isPending} = useApiMutation(settlementEndpoints.create);
  const draftId = id ?? data?.id;

  function storeDraft(onStored: (draftId: string) => void): void {
    if (id) {
      onStored(id);
    } else {
      mutate(
        {body: {partyType, partyId, periodFrom, periodTo}},
        {onSuccess: draft => onStored(draft.id)},
      );
    }
  }

  return {draftId, storeDraft, isStoring: isPending};
}
