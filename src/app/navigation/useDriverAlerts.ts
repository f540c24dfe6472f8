import {useEffect} from 'react';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useDevice} from '@/shared/services/AppServices';
import {usePermission} from '@/shared/services/storeHooks';

/** Asks a driver for permission to show alerts, and opens My Route when one is tapped. */
export function useDriverAlerts(): void {
  const {alerts} = useDevice();
  const navigation = useAppNavigation();
  const isDriver = usePermission('recordProof');

  useEffect(() => {
    if (!isDriver) {
      return;
    }
    // The app works without alerts.
    alerts.requestPermission().catch(() => undefined);
    return alerts.onPress(() => navigation.popTo('Main', {screen: 'MyRoute'}));
  }, [isDriver, alerts, navigation]);
}
