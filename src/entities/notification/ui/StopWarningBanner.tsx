import type {Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useStopWarning} from '../model/stopNotifications';
import {NotificationBanner} from './NotificationBanner';

export function StopWarningBanner({
  stops,
}: {
  stops: Stop[];
}): ReactElement | null {
  const notification = useStopWarning(stops);
  return notification ? (
    <NotificationBanner flush notification={notification} />
  ) : null;
}
