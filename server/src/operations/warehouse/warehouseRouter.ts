import {getElement, warehouseEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {listBoxes} from '../../shipments/boxes/boxQueries.ts';
import {setLabelsPrinted} from '../../shipments/boxes/setLabelsPrinted.ts';
import {getScanMatch} from '../../shipments/scans/scanQueries.ts';
import {createLabelFile, createZplLabels} from '../labels/createLabels.ts';
import {leaveStopBehind} from './leaveStopBehind.ts';
import {getLoadAudit} from './loadAuditQueries.ts';
import {loadBox} from './loadBox.ts';
import {putStopBack} from './putStopBack.ts';
import {receiveBox} from './receiveBox.ts';
import {receiveUnmanifestedPackage} from './receiveUnmanifestedPackage.ts';
import {
  getReceivingProgress,
  getReceivingSummary,
} from './summarizeReceiving.ts';
import {undoReceipt} from './undoReceipt.ts';
import {unloadBox} from './unloadBox.ts';
import {writeOffBox} from './writeOffBox.ts';

export const warehouseRouter = [
  handleCommand(warehouseEndpoints.receiveBox, async (context, {body}) =>
    receiveBox(context, await getScanMatch(context, body), body),
  ),

  handleEndpoint(
    warehouseEndpoints.receiveUnmanifestedPackage,
    (context, {body}) => receiveUnmanifestedPackage(context, body),
  ),

  handleEndpoint(warehouseEndpoints.getProgress, getReceivingProgress),

  handleEndpoint(warehouseEndpoints.getSummary, (context, {query}) =>
    getReceivingSummary(context, query.maxListedBoxCount),
  ),

  handleEndpoint(warehouseEndpoints.renderLabels, (context, {body}) =>
    createLabelFile(context, body.boxIds),
  ),

  handleEndpoint(
    warehouseEndpoints.renderZplLabels,
    async (context, {body}) => ({
      items: await createZplLabels(context, body.boxIds, body.dpi),
    }),
  ),

  handleCommand(
    warehouseEndpoints.markLabelsPrinted,
    async (context, {body}) => {
      await setLabelsPrinted(context, body.boxIds, true);
    },
  ),

  handleEndpoint(warehouseEndpoints.listBoxes, (context, {query}) =>
    listBoxes(context, query),
  ),

  handleCommand(warehouseEndpoints.updateBox, async (context, {params, body}) =>
    getElement(
      await setLabelsPrinted(context, [params.id], body.labelPrinted),
      0,
    ),
  ),

  handleCommand(warehouseEndpoints.undoReceipt, (context, {params}) =>
    undoReceipt(context, params.id),
  ),

  handleCommand(warehouseEndpoints.writeOffBox, (context, {params}) =>
    writeOffBox(context, params.id),
  ),

  handleEndpoint(warehouseEndpoints.getLoadAudit, (context, {params}) =>
    getLoadAudit(context, params.id),
  ),

  handleCommand(warehouseEndpoints.loadBox, (context, {params, body}) =>
    loadBox(context, params.id, body),
  ),

  handleCommand(
    warehouseEndpoints.leaveStopBehind,
    async (context, {params, body}) => {
      await leaveStopBehind(context, params.id, body.stopId, body.boxIds);
      return getLoadAudit(context, params.id);
    },
  ),

  handleCommand(warehouseEndpoints.putStopBack, (context, {params, body}) =>
    putStopBack(context, params.id, body),
  ),

  handleCommand(
    warehouseEndpoints.unloadBox,
    async (context, {params, body}) => {
      await unloadBox(context, params.id, body);
      return getLoadAudit(context, params.id);
    },
  ),
];
