import {
  assertShipmentCanReschedule,
  getDrivingDate,
  isPostponement,
  type NewShipmentEvent,
} from '@tramo/domain';
import type {CommandContext} from '../../platform/context.ts';
import {appendShipmentEvents} from '../../shipments/eventQueries.ts';
import {getShipment, updateShipment} from '../../shipments/shipmentQueries.ts';
import {releaseHold} from '../holds/holdCommands.ts';
import {notifyDriverOfShipment} from '../notifications/notifyDriver.ts';
import {getRouteSummary} from '../routes/routeQueries.ts';
import {findPendingStop} from '../routes/stops/stopQueries.ts';
import {withdrawShipment} from '../routes/stops/withdrawShipment.ts';
import {getShipmentDetail} from './getShipmentDetail.ts';

/** Sets the service date, ends a hold, and takes the shipment off a route that is driven on another day. It counts no attempt. */
export async function rescheduleShipment(
  context: CommandContext,
  shipmentId: string,
  serviceDate: string,
): Promise<void> {
  const {today} = context.company;
  const shipment = await getShipmentDetail(context, shipmentId);
  assertShipmentCanReschedule(shipment, serviceDate, today);
  await releaseHold(context, shipment);
  const stop = await findPendingStop(context, shipmentId);
  const route = stop && (await getRouteSummary(context, stop.routeId));
  const leavesRoute = route && getDrivingDate(route, today) !== serviceDate;
  if (!leavesRoute && serviceDate === shipment.serviceDate) {
    return;
  }

  await updateShipment(context, {...shipment, serviceDate});
  // The driver of a failed stop could otherwise try it again today.
  if (leavesRoute || (shipment.state === 'failed' && serviceDate > today)) {
    await notifyDriverOfShipment(context, shipment, {type: 'stop_rescheduled'});
  }
  const event: NewShipmentEvent = {
    type: 'rescheduled',
    details: {
      changes: [
        {
          field: 'serviceDate',
          oldValue: shipment.serviceDate,
          newValue: serviceDate,
        },
      ],
    },
  };
  if (leavesRoute) {
    await withdrawShipment(context, shipment, {...event, route});
  } else {
    await appendShipmentEvents(context, [shipmentId], event);
  }
}

export async function rescheduleIfPostponed(
  context: CommandContext,
  shipmentId: string,
  serviceDate: string,
): Promise<void> {
  const shipment = await getShipment(context, shipmentId);
  if (isPostponement(shipment, serviceDate, context.company.today)) {
    await rescheduleShipment(context, shipmentId, serviceDate);
  }
}
