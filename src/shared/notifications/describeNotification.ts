import {getElement, sumBy, type DriverNotification} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {formatNumberRanges} from '../lib/formatNumberRanges';
import {joinDetails} from '../lib/joinDetails';

function describeNewStops(
  t: TFunction,
  {stops, otherDriverName: name}: DriverNotification,
): string {
  const takenCount = name ? sumBy(stops, stop => stop.carriedBoxCount) : 0;
  const loadCount = sumBy(stops, stop => stop.depotBoxCount);
  const instructions = [
    takenCount > 0 && t('notification.take', {count: takenCount, name}),
    loadCount > 0 && t('notification.load', {count: loadCount}),
  ];
  return (
    instructions.filter(Boolean).join(' ') ||
    t('notification.visit', {count: stops.length})
  );
}

function describeRemovedStops(
  t: TFunction,
  {stops, otherDriverName: name}: DriverNotification,
): string {
  const count = sumBy(stops, stop => stop.carriedBoxCount);
  if (count === 0) {
    return t('notification.skip', {count: stops.length});
  }
  if (name) {
    return t('notification.hand', {count, name});
  }
  return t(
    stops.length > 1 ? 'notification.bringAllBack' : 'notification.bringBack',
    {count},
  );
}

/** Returns what the driver has to do. */
function describeInstruction(
  t: TFunction,
  notification: DriverNotification,
): string {
  switch (notification.type) {
    case 'stops_added':
    case 'stops_transferred_in':
      return describeNewStops(t, notification);
    case 'stops_transferred_out':
    case 'stop_canceled':
    case 'stop_rescheduled':
    case 'stop_completed':
    case 'proof_voided':
    case 'route_closed':
      return describeRemovedStops(t, notification);
    case 'stop_returned':
      return t('notification.skip', {count: 1});
    case 'stops_reordered':
      return t('notification.continueWith', {
        seq: getElement(notification.stops, 0).seq,
      });
    case 'stop_changed':
      return t('notification.check', {
        changes: notification.changes
          .map(change => t(`notification.change.${change}`))
          .join(', '),
      });
    case 'proof_held':
      return t('notification.awaitDecision');
    case 'proof_accepted':
      return t('notification.nothingToDo');
    case 'undo_granted':
      return t('notification.visitAgain');
    case 'proof_rejected':
    case 'undo_declined':
      return t('notification.callOffice');
  }
}

/** A driver knows a new stop by its address, and any other by the code on its boxes. */
function describeStops(
  t: TFunction,
  {type, stops}: DriverNotification,
): string {
  if (stops.length > 1) {
    return t('notification.stopNumbers', {
      numbers: formatNumberRanges(stops.map(stop => stop.seq)),
    });
  }
  const {addressText, trackingCode} = getElement(stops, 0);
  return type === 'stops_added' || type === 'stops_reordered'
    ? addressText
    : trackingCode;
}

export function describeNotification(
  t: TFunction,
  notification: DriverNotification,
): {title: string; body: string} {
  const {type, stops, routeNumber} = notification;
  return {
    title: t(`notification.title.${type}`, {
      count: stops.length,
      seq: getElement(stops, 0).seq,
      routeNumber,
    }),
    body: joinDetails(
      describeStops(t, notification),
      describeInstruction(t, notification),
    ),
  };
}
