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
import {useServices} from '@/shared/services/AppServices';
import {useToast} from '@/shared/services/storeHooks';
import type {NetworkPrinter} from '@/shared/store/preferenceStore';
import {connectToPrinter} from './connectToPrinter';
import {translatePrintError} from './PrinterError';

export type LabeledBox = Pick<Box, 'id' | 'barcode'>;

interface PrintJob {
  unprintedBoxes: LabeledBox[];
  isCanceled: boolean;
}

interface LabelPrinterOptions {
  onPrinted?: (boxIds: string[]) => void;
  /** Replaces the toast that reports `error`. */
  onFailed?: (unprintedBoxes: LabeledBox[], error: unknown) => void;
}

export interface LabelPrinter {
  isPrinting: boolean;
  isDialogOpen: boolean;
  printLabels: (boxes: LabeledBox[]) => void;
}

/** Prints labels one job at a time: on the network printer in that label mode, and otherwise through the system dialog. */
export function useLabelPrinter({
  onPrinted,
  onFailed,
}: LabelPrinterOptions = {}): LabelPrinter {
  const {t} = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [enqueueJob] = useState(() => pLimit(1));
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function recordPrintedLabels(
    job: PrintJob,
    boxIds: string[],
  ): Promise<void> {
    await services.api.request(warehouseEndpoints.markLabelsPrinted, {
      body: {boxIds},
    });
    job.unprintedBoxes = job.unprintedBoxes.filter(
      box => !boxIds.includes(box.id),
    );
    onPrinted?.(boxIds);
  }

  async function printThroughDialog(job: PrintJob): Promise<void> {
    const boxes = job.unprintedBoxes.slice(0, MAX_LABEL_COUNT);
    const boxIds = boxes.map(box => box.id);
    const fileName =
      boxes.length === 1 ? `${getElement(boxes, 0).barcode}.pdf` : 'labels.pdf';
    const file = await downloadFile(
      services,
      warehouseEndpoints.renderLabels,
      {body: {boxIds}},
      fileName,
    );
    setIsDialogOpen(true);
    const outcome = await services.device.printer
      .printPdf(file)
      .finally(() => setIsDialogOpen(false));
    if (outcome === 'printed') {
      await recordPrintedLabels(job, boxIds);
    } else {
      job.isCanceled = true;
    }
  }

  async function printThroughNetwork(
    job: PrintJob,
    printer: NetworkPrinter,
  ): Promise<void> {
    const boxIds = job.unprintedBoxes
      .slice(0, MAX_LABEL_COUNT)
      .map(box => box.id);
    const {items} = await services.api.request(
      warehouseEndpoints.renderZplLabels,
      {body: {boxIds, dpi: printer.dpi}},
    );
    const connection = await connectToPrinter(
      services.device.tcpClient,
      printer,
    );
    try {
      for (const {boxId, zpl} of items) {
        await connection.printLabel(zpl);
        await recordPrintedLabels(job, [boxId]);
      }
    } finally {
      connection.close();
    }
  }

  async function runJob(boxes: LabeledBox[]): Promise<void> {
    const {labelMode, networkPrinter} =
      services.preferenceStore.getState().preferences;
    const job: PrintJob = {unprintedBoxes: boxes, isCanceled: false};
    try {
      while (job.unprintedBoxes.length > 0 && !job.isCanceled) {
        await (labelMode === 'network' && networkPrinter
          ? printThroughNetwork(job, networkPrinter)
          : printThroughDialog(job));
      }
    } catch (error) {
      onFailed?.(job.unprintedBoxes, error);
      throw error;
    }
  }

  const {mutate, isPending} = useAction(
    (boxes: LabeledBox[]) => enqueueJob(() => runJob(boxes)),
    {
      onError(error) {
        if (!onFailed) {
          showToast(
            t('labels.printFailed', {reason: translatePrintError(t, error)}),
            'danger',
          );
        }
      },
    },
  );

  return {isPrinting: isPending, isDialogOpen, printLabels: mutate};
}
