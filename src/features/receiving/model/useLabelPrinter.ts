import {warehouseEndpoints, type Box} from '@tramo/domain';
import {useState} from 'react';
import {downloadFile} from '@/shared/api/downloadFile';
import {useAction} from '@/shared/api/mutationHooks';
import {createSerialQueue} from '@/shared/lib/createSerialQueue';
import {useServices} from '@/shared/services/AppServices';

/** Returns a function that prints a box's label. Print dialogs open one at a time. */
export function useLabelPrinter(): (box: Box) => void {
  const services = useServices();
  const [enqueueJob] = useState(createSerialQueue);

  async function printLabel(box: Box): Promise<void> {
    const file = await downloadFile(
      services,
      warehouseEndpoints.renderLabels,
      {body: {boxIds: [box.id]}},
      `${box.barcode}.pdf`,
    );
    if ((await services.device.printer.printPdf(file)) === 'printed') {
      await services.api.request(warehouseEndpoints.updateBox, {
        params: {id: box.id},
        body: {labelPrinted: true},
      });
    }
  }

  return useAction((box: Box) => enqueueJob(() => printLabel(box))).mutate;
}
