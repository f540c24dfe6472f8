import {
  getElement,
  MAX_LABEL_COUNT,
  warehouseEndpoints,
  type Box,
} from '@tramo/domain';
import pLimit from 'p-limit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {downloadFile} from '@/shared/api/downloadFile';
import {useAction} from '@/shared/api/mutationHooks';
import {translateError} from '@/shared/i18n/translateError';
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';

export type LabeledBox = Pick<Box, 'id' | 'barcode'>;

interface LabelPrinterOptions {
  onPrinted?: (boxIds: string[]) => void;
  /** Runs in addition to the toast that reports `error`. */
  onFailed?: (unprintedBoxes: LabeledBox[], error: unknown) => void;
}

export interface LabelPrinter {
  isPrinting: boolean;
  isDialogOpen: boolean;
  printLabels: (boxes: LabeledBox[]) => void;
}

/** Prints labels through the system dialog, one dialog at a time. */
export function useLabelPrinter({
  onPrinted,
  onFailed,
}: LabelPrinterOptions = {}): LabelPrinter {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [enqueueJob] = useState(() => pLimit(1));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function printDocument(
    boxes: LabeledBox[],
  ): Promise<'printed' | 'canceled'> {
    const body = {boxIds: boxes.map(box => box.id)};
    const fileName =
      boxes.length === 1 ? `${getElement(boxes, 0).barcode}.pdf` : 'labels.pdf';
    const file = await downloadFile(
      services,
      warehouseEndpoints.renderLabels,
      {body},
      fileName,
    );
    setIsDialogOpen(true);
    const outcome = await services.device.printer
      .printPdf(file)
      .finally(() => setIsDialogOpen(false));
    if (outcome === 'printed') {
      await services.api.request(warehouseEndpoints.markLabelsPrinted, {body});
      onPrinted?.(body.boxIds);
    }
    return outcome;
  }

  async function runJob(boxes: LabeledBox[]): Promise<void> {
    for (let offset = 0; offset < boxes.length; offset += MAX_LABEL_COUNT) {
      try {
        if (
          (await printDocument(
            boxes.slice(offset, offset + MAX_LABEL_COUNT),
          )) === 'canceled'
        ) {
          return;
        }
      } catch (error) {
        onFailed?.(boxes.slice(offset), error);
        throw error;
      }
    }
  }

  const {mutate, isPending} = useAction(
    (boxes: LabeledBox[]) => enqueueJob(() => runJob(boxes)),
    {
      onError: error =>
        showToast(
          t('labels.printFailed', {reason: translateError(t, error)}),
          'danger',
        ),
    },
  );

  return {isPrinting: isPending, isDialogOpen, printLabels: mutate};
}
