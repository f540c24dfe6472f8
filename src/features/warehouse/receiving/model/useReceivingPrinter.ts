import type {Box} from '@tramo/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {translatePrintError} from '@/entities/label/model/PrinterError';
import {
  useLabelPrinter,
  type LabeledBox,
  type LabelPrinter,
} from '@/entities/label/model/useLabelPrinter';
import {hasErrorCode} from '@/shared/api/ApiError';
import {useServices} from '@/shared/services/AppServices';
import {useLabelBatch, type LabelBatch} from './useLabelBatch';

export interface ReceivingPrinter extends LabelPrinter {
  batch: LabelBatch;
  /** Kept for a reprint after a paper jam. */
  lastBatchBoxes: LabeledBox[];
  isLabelPrinted: (box: Box) => boolean;
  /** Prints, collects or skips the label of a received box, as the label mode says. */
  applyLabelMode: (box: Box) => void;
  printBatch: () => void;
  /** Drops the label of a box whose receipt was undone. */
  discardLabel: (box: Box) => void;
}

/** A label that fails to print joins the batch, so that it is not lost. */
export function useReceivingPrinter(): ReceivingPrinter {
  const {t} = useTranslation();
  const {preferenceStore} = useServices();
  const batch = useLabelBatch();
  const [printedBoxIds, setPrintedBoxIds] = useState<string[]>([]);
  const [lastBatchBoxes, setLastBatchBoxes] = useState<LabeledBox[]>([]);
  const printer = useLabelPrinter({
    onPrinted(boxIds) {
      batch.removeBoxes(boxIds);
      setPrintedBoxIds(ids => [...ids, ...boxIds]);
    },
    onFailed(unprintedBoxes, error) {
      const failureReason = translatePrintError(t, error);
      batch.addBoxes(unprintedBoxes.map(box => ({...box, failureReason})));
      if (hasErrorCode(error, 'not_found')) {
        // A box that was deleted since its scan would otherwise block the batch.
        batch.removeBoxes([String(error.details.id)]);
      }
    },
  });

  function applyLabelMode(box: Box): void {
    const {labelMode} = preferenceStore.getState().preferences;
    if (box.labelPrinted || labelMode === 'none') {
      return;
    }
    if (labelMode === 'batch') {
      batch.addBoxes([box]);
    } else {
      printer.printLabels([box]);
    }
  }

  return {
    ...printer,
    batch,
    lastBatchBoxes,
    isLabelPrinted: box => box.labelPrinted || printedBoxIds.includes(box.id),
    applyLabelMode,
    printBatch() {
      setLastBatchBoxes(batch.boxes);
      printer.printLabels(batch.boxes);
    },
    discardLabel(box) {
      batch.removeBoxes([box.id]);
      setPrintedBoxIds(ids => ids.filter(id => id !== box.id));
    },
  };
}
