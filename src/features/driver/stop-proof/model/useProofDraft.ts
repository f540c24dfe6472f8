import {useStore} from 'zustand';
import type {DriverParams} from '@/shared/navigation/driverParams';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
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
    if (draft && stopIds.every(id => draft.stopIds.includes(id))) {
      return draft;
    }
    return {
      stopIds,
      kind,
      receiverName: '',
      reason: null,
      note: '',
      collectedBoxes: [],
      photo: null,
      photoTakenAt: null,
      signature: null,
    };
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
