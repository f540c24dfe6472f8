import {useStore} from 'zustand';
import type {DriverParams} from '@/shared/navigation/driverParams';
import {
  EMPTY_DRAFT,
  type ProofDraft,
} from '@/shared/offline/createDraftStorage';
import {useServices} from '@/shared/services/AppServices';

export interface DraftEditor {
  draft: ProofDraft;
  /** Includes the changes since the last render, for a handler that runs after an `await` or in a burst. */
  getDraft: () => ProofDraft;
  updateDraft: (changes: Partial<ProofDraft>) => void;
}

export function useProofDraft({
  stopIds,
  kind,
}: DriverParams['StopProof']): DraftEditor {
  const {store, saveDraft} = useServices().offline.draftStorage;

  function selectDraft({draft}: {draft: ProofDraft | null}): ProofDraft {
    const draftStopIds = draft ? [...draft.stopIds, ...draft.addedStopIds] : [];
    return draft && stopIds.every(id => draftStopIds.includes(id))
      ? draft
      : {...EMPTY_DRAFT, stopIds, kind};
  }

  function getDraft(): ProofDraft {
    return selectDraft(store.getState());
  }

  return {
    draft: selectDraft(useStore(store)),
    getDraft,
    updateDraft: changes => void saveDraft({...getDraft(), ...changes}),
  };
}
