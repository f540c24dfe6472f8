import {DomainError, type Stop} from '@tramo/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '@/shared/i18n/translateError';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useExitAfterRender} from '@/shared/navigation/useExitAfterRender';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';
import {useToast} from '@/shared/services/storeHooks';
import {isLocationProblem, type PositionWatch} from './createPositionWatch';
import {
  buildCapture,
  getSaveMode,
  measureDistance,
  type Distance,
  type SaveMode,
} from './draftRules';

/** A save that waits for the driver's confirmation. */
export interface PositionWarning {
  saveMode: Exclude<SaveMode, 'normal'>;
  distance: Distance;
}

export interface ProofSave {
  status: 'editing' | 'saving' | 'saved';
  warning: PositionWarning | null;
  isWarningOpen: boolean;
  closeWarning: () => void;
  /** Waits for the GPS, then queues the proofs and leaves the screen, or opens the warning. */
  saveProof: (confirmedMode?: SaveMode) => void;
}

/** `validateDraft` returns the current draft, or reports what it lacks and returns null. */
export function useProofSave(
  stops: Stop[],
  watch: PositionWatch,
  validateDraft: () => ProofDraft | null,
): ProofSave {
  const {t} = useTranslation();
  const {proofQueue} = useServices().offline;
  const {user} = useSession();
  const showToast = useToast();
  const warningSheet = useDisclosure();
  const [warning, setWarning] = useState<PositionWarning | null>(null);
  const [status, setStatus] = useState<ProofSave['status']>('editing');
  // A second tap can arrive before the render that disables the button.
  const isSaveStarted = useRef(false);

  useExitAfterRender(status === 'saved');

  async function queueDraft(confirmedMode: SaveMode): Promise<boolean> {
    const {status: positionStatus, fix} = await watch.waitForPosition();
    if (positionStatus === 'stopped') {
      return false;
    }
    if (isLocationProblem(positionStatus)) {
      warningSheet.close();
      showToast(t(`gps.${positionStatus}.message`), 'danger');
      return false;
    }
    // The form stays editable during the wait.
    const draft = validateDraft();
    if (!draft) {
      return false;
    }
    const saveMode = getSaveMode(draft, stops, fix);
    if (saveMode !== 'normal' && saveMode !== confirmedMode) {
      setWarning({saveMode, distance: measureDistance(fix, stops)});
      warningSheet.open();
      return false;
    }

    await proofQueue.addCapture({
      ...buildCapture(draft, stops, fix),
      authorId: user.id,
    });
    warningSheet.close();
    showToast(
      t(saveMode === 'review' ? 'stopProof.savedForReview' : 'common.saved'),
    );
    return true;
  }

  function reportSaveError(error: unknown): false {
    showToast(
      error instanceof DomainError
        ? translateError(t, error)
        : t('stopProof.storageFailed'),
      'danger',
    );
    return false;
  }

  async function saveProof(confirmedMode: SaveMode = 'normal'): Promise<void> {
    if (isSaveStarted.current || !validateDraft()) {
      return;
    }
    isSaveStarted.current = true;
    setStatus('saving');
    const isQueued = await queueDraft(confirmedMode).catch(reportSaveError);
    isSaveStarted.current = isQueued;
    setStatus(isQueued ? 'saved' : 'editing');
  }

  return {
    status,
    warning,
    isWarningOpen: warningSheet.isOpen,
    closeWarning: warningSheet.close,
    saveProof: confirmedMode => void saveProof(confirmedMode),
  };
}
