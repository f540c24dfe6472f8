import {useEffect, useState} from 'react';
import {LABEL_BATCH_KEY_PREFIX} from '@/entities/label/model/labelBatchKey';
import type {LabeledBox} from '@/entities/label/model/useLabelPrinter';
import {useDevice} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';

interface BatchedBox extends LabeledBox {
  /** Why the label did not print, in the user's words. */
  failureReason?: string;
}

export interface LabelBatch {
  /** In scan order, which is the order of the boxes on the floor. */
  boxes: BatchedBox[];
  addBoxes: (boxes: BatchedBox[]) => void;
  removeBoxes: (boxIds: string[]) => void;
  clearBoxes: () => void;
}

function removeDuplicates(boxes: BatchedBox[]): BatchedBox[] {
  return [
    ...new Map(
      boxes.map(({id, barcode, failureReason}) => [
        id,
        {id, barcode, failureReason},
      ]),
    ).values(),
  ];
}

/** Holds the boxes whose labels wait for one print job. The list persists across a restart of the app. */
export function useLabelBatch(): LabelBatch {
  const {storage} = useDevice();
  const storageKey = LABEL_BATCH_KEY_PREFIX + useSession().user.id;
  const [boxes, setBoxes] = useState<BatchedBox[]>([]);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void storage.getItem(storageKey).then(json => {
      const storedBoxes = JSON.parse(json ?? '[]') as BatchedBox[];
      setBoxes(currentBoxes =>
        removeDuplicates([...storedBoxes, ...currentBoxes]),
      );
      setIsRestored(true);
    });
  }, [storage, storageKey]);

  useEffect(() => {
    if (isRestored) {
      // With full storage the batch still lasts until the app restarts.
      storage.setItem(storageKey, JSON.stringify(boxes)).catch(() => undefined);
    }
  }, [storage, storageKey, boxes, isRestored]);

  return {
    boxes,
    addBoxes: addedBoxes =>
      setBoxes(currentBoxes =>
        removeDuplicates([...currentBoxes, ...addedBoxes]),
      ),
    removeBoxes: boxIds =>
      setBoxes(currentBoxes =>
        currentBoxes.filter(box => !boxIds.includes(box.id)),
      ),
    clearBoxes: () => setBoxes([]),
  };
}
