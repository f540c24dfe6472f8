import {
  assertClientCanCancel,
  assertClientCanEdit,
  getNewShipmentClientId,
  publicPageEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {runCommand} from '../../platform/db/runCommand.ts';
import {
  handleCommand,
  handleEndpoint,
  handleSnapshotRead,
} from '../../platform/http/endpointHandler.ts';
import {createShipment} from '../../shipments/createShipments.ts';
import {locateShipment} from '../../shipments/locateShipments.ts';
import {exportShipments} from '../../shipments/search/exportShipments.ts';
import {
  countShipments,
  listShipments,
} from '../../shipments/search/listShipments.ts';
import {replaceTrackingLink} from '../../shipments/tracking/trackingLinks.ts';
import {publishPendingStopChange} from '../routes/stops/publishPendingStopChange.ts';
import {cancelShipment} from './cancelShipment.ts';
import {editShipment} from './editShipment.ts';
import {getClientShipment} from './getClientShipment.ts';
import {getShipmentDetail} from './getShipmentDetail.ts';
import {locateChangedAddress} from './locateChangedAddress.ts';
import {rescheduleShipment} from './rescheduleShipment.ts';
import {restoreShipment} from './restoreShipment.ts';

export const shipmentRouter = [
  handleSnapshotRead(shipmentEndpoints.list, (context, {query}) =>
    listShipments(context, query),
  ),

  handleEndpoint(shipmentEndpoints.count, (context, {query}) =>
    countShipments(context, query),
  ),

  handleEndpoint(shipmentEndpoints.get, (context, {params}) =>
    getShipmentDetail(context, params.id),
  ),

  handleEndpoint(shipmentEndpoints.create, async (context, {body}) => {
    const clientId = getNewShipmentClientId(context.accessScope, body);
    const shipment = await locateShipment(context, {...body, clientId});
    return runCommand(context, async commandContext =>
      getShipmentDetail(
        commandContext,
        await createShipment(commandContext, shipment),
      ),
    );
  }),

  handleEndpoint(shipmentEndpoints.update, async (context, {params, body}) => {
    const {removeReceivedBoxes, ...fields} = body;
    const changes = await locateChangedAddress(context, params.id, fields);
    return runCommand(context, async commandContext => {
      if (context.accessScope.type === 'client') {
        const shipment = await getClientShipment(commandContext, params.id);
        assertClientCanEdit(context.accessScope, shipment, fields);
      }
      await editShipment(
        commandContext,
        params.id,
        changes,
        removeReceivedBoxes,
      );
      return getShipmentDetail(commandContext, params.id);
    });
  }),

  handleCommand(
    shipmentEndpoints.reschedule,
    async (context, {params, body}) => {
      await rescheduleShipment(context, params.id, body.serviceDate);
      return getShipmentDetail(context, params.id);
    },
  ),

  handleCommand(shipmentEndpoints.cancel, async (context, {params, body}) => {
    if (context.accessScope.type === 'client') {
      const shipment = await getClientShipment(context, params.id);
      assertClientCanCancel(context.accessScope, shipment, body);
    }
    await cancelShipment(context, params.id, body);
    return getShipmentDetail(context, params.id);
  }),

  handleCommand(shipmentEndpoints.restore, async (context, {params}) => {
    await restoreShipment(context, params.id);
    return getShipmentDetail(context, params.id);
  }),

  handleCommand(
    publicPageEndpoints.replaceTrackingLink,
    async (context, {params}) => {
      await replaceTrackingLink(context, params.id);
      await publishPendingStopChange(context, params.id);
      return getShipmentDetail(context, params.id);
    },
  ),

  handleEndpoint(shipmentEndpoints.export, (context, {query}) =>
    exportShipments(context, query, query.locale),
  ),
];
