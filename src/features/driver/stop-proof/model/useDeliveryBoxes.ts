import type {Box, Proof, Stop} from '@tramo/domain';
import {useState} from 'react';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {ProofDraft} from '@/shared/offline/createDraftStorage';
import {getBoxStatus, type BoxStatus} from './draftFields';
import type {DraftEditor} from './useProofDraft';

export interface DeliveryBoxes {
  /** The box that the sheet asks about. */
  question: {box: Box; status: BoxStatus} | null;
  isAsking: boolean;
  /** Checks an undelivered box again, and asks about any other. */
  toggleBox: (stop: Stop, box: Box) => void;
  markScanned: (box: Box) => void;
  markUnreadable: () => void;
  markUndelivered: (reason: string) => void;
  cancelQuestion: () => void;
}

export function useDeliveryBoxes({
  getDraft,
  updateDraft,
}: DraftEditor): DeliveryBoxes {
  const sheet = useDisclosure();
  const [question, setQuestion] = useState<DeliveryBoxes['question']>(null);

  function listOtherUndeliveredBoxes(box: Box): Proof['undeliveredBoxes'] {
    return getDraft().undeliveredBoxes.filter(({boxId}) => boxId !== box.id);
  }

  function answerQuestion(getChanges: (box: Box) => Partial<ProofDraft>): void {
    if (question) {
      updateDraft(getChanges(question.box));
      sheet.close();
    }
  }

  return {
    question,
    isAsking: sheet.isOpen,
    toggleBox(stop, box) {
      const status = getBoxStatus(getDraft(), stop, box);
      if (status === 'undelivered') {
        updateDraft({undeliveredBoxes: listOtherUndeliveredBoxes(box)});
      } else {
        setQuestion({box, status});
        sheet.open();
      }
    },
    markScanned: box =>
      updateDraft({
        scannedBoxIds: [...getDraft().scannedBoxIds, box.id],
        undeliveredBoxes: listOtherUndeliveredBoxes(box),
      }),
    markUnreadable: () =>
      answerQuestion(box => ({
        unreadableBoxIds: [...getDraft().unreadableBoxIds, box.id],
      })),
    markUndelivered: reason =>
      answerQuestion(box => ({
        undeliveredBoxes: [
          ...listOtherUndeliveredBoxes(box),
          {boxId: box.id, reason},
        ],
      })),
    cancelQuestion: sheet.close,
  };
}
