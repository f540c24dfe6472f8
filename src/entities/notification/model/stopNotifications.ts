import type {DriverNotification, Stop} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useNotifications} from './useNotifications';

type NotificationType = DriverNotification['type'];

const MARKS: Partial<
  Record<NotificationType, 'added' | 'changed' | 'rejected'>
> = {
  stops_added: 'added',
  stops_transferred_in: 'added',
  stop_changed: 'changed',
  // A failed stop stays on the route after these two.
  stop_canceled: 'changed',
  stop_rescheduled: 'changed',
  proof_rejected: 'rejected',
};

/** These leave the visit of a stop as it is. */
const INFORMATIONAL_TYPES: NotificationType[] = [
  'stops_added',
  'stops_transferred_in',
  'stops_reordered',
];

function selectNotificationsOfStops(
  notifications: DriverNotification[],
  stops: Stop[],
): DriverNotification[] {
  return notifications.filter(notification =>
    notification.stops.some(({id}) => stops.some(stop => stop.id === id)),
  );
}

/** Returns the label of the latest change of `stops`, also once it is acknowledged. */
export function useStopMark(stops: Stop[]): string | undefined {
  const {t} = useTranslation();
  const {acknowledged, unacknowledged} = useNotifications();
  const mark = selectNotificationsOfStops(
    [...acknowledged, ...unacknowledged],
    stops,
  )
    .flatMap(({type}) => MARKS[type] ?? [])
    .at(-1);
  return mark && t(`notification.mark.${mark}`);
}

/** Returns the latest change that the driver should read before saving a proof of `stops`. */
export function useStopWarning(stops: Stop[]): DriverNotification | undefined {
  return selectNotificationsOfStops(useNotifications().unacknowledged, stops)
    .filter(({type}) => !INFORMATIONAL_TYPES.includes(type))
    .at(-1);
}
