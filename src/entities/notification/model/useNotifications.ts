import type {DriverNotification} from '@tramo/domain';
import {useStore} from 'zustand';
import {useServices} from '@/shared/services/AppServices';
import {useSession} from '@/shared/services/SessionContext';

interface Notifications {
  /** Oldest first. */
  unacknowledged: DriverNotification[];
  acknowledged: DriverNotification[];
  acknowledgeNotifications: (notifications: DriverNotification[]) => void;
}

/** Returns the signed-in driver's notifications, from the phone's copy. */
export function useNotifications(): Notifications {
  const {routeCache, acknowledgmentLog} = useServices().offline;
  const {user} = useSession();
  const snapshot = useStore(routeCache.store, state => state.snapshot);
  const {acknowledged} = useStore(acknowledgmentLog.store);
  const fetched = snapshot?.userId === user.id ? snapshot.notifications : [];

  return {
    unacknowledged: fetched.filter(
      ({id}) => !acknowledged.some(notification => notification.id === id),
    ),
    acknowledged,
    acknowledgeNotifications: notifications =>
      void acknowledgmentLog.addAcknowledgments(notifications),
  };
}
