import {
  getElement,
  PDF_MEDIA_TYPE,
  type PrinterDpi,
  type ZplLabel,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {getBoxes} from '../../shipments/boxes/boxQueries.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import type {Label} from './describeLabel.ts';
import renderLabelsTask from './renderLabelsTask.ts';
import renderZplLabelsTask from './renderZplLabelsTask.ts';

async function getLabels(
  context: RequestContext,
  boxIds: string[],
): Promise<Label[]> {
  const boxes = await getBoxes(context, boxIds);
  const shipments = await getShipments(
    context,
    boxes.map(box => box.shipmentId),
  );
  return boxes.map((box, index) => ({
    box,
    shipment: getElement(shipments, index),
  }));
}

/** Returns a PDF with one page per box, in the order of `boxIds`. */
export async function createLabelFile(
  context: RequestContext,
  boxIds: string[],
): Promise<FileResult> {
  const labels = await getLabels(context, boxIds);
  const bytes = await context.dependencies.workerPool.runTask(
    context,
    renderLabelsTask,
    {...context.company, labels},
  );
  return {name: 'labels.pdf', mediaType: PDF_MEDIA_TYPE, bytes};
}

/** Returns one ZPL format per box, in the order of `boxIds`. */
export async function createZplLabels(
  context: RequestContext,
  boxIds: string[],
  dpi: PrinterDpi,
): Promise<ZplLabel[]> {
  const labels = await getLabels(context, boxIds);
  return context.dependencies.workerPool.runTask(context, renderZplLabelsTask, {
    ...context.company,
    labels,
    dpi,
  });
}
