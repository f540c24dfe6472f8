import {getElement, PDF_MEDIA_TYPE} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import type {FileResult} from '../../platform/http/sendResult.ts';
import {getBoxes} from '../../shipments/boxes/boxQueries.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import renderLabelsTask from './renderLabels.ts';

/** Returns a PDF with one page per box, in the order of `boxIds`. */
export async function createLabelFile(
  context: RequestContext,
  boxIds: string[],
): Promise<FileResult> {
  const boxes = await getBoxes(context, boxIds);
  const shipments = await getShipments(
    context,
    boxes.map(box => box.shipmentId),
  );
  const bytes = await context.dependencies.workerPool.runTask(
    context,
    renderLabelsTask,
    {
      ...context.company,
      labels: boxes.map((box, index) => ({
        box,
        shipment: getElement(shipments, index),
      })),
    },
  );
  return {name: 'labels.pdf', mediaType: PDF_MEDIA_TYPE, bytes};
}
