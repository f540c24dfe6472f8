import type {LocationService} from '@/shared/device/location';
import type {FakePhone} from './fakePhone';

const FIX_INTERVAL_MS = 5000;
const ACCURACY_M = 8;

export function createFakeLocation(phone: FakePhone): LocationService {
  return {
    checkPermission: () => Promise.resolve(phone.getState().locationPermission),
    watchPosition(onFix, onFailure) {
      function reportPosition(): void {
        const {position, isLocationServiceOn} = phone.getState();
        if (!isLocationServiceOn) {
          onFailure('services_off');
        } else if (position) {
          onFix({...position, accuracyM: ACCURACY_M});
        }
      }

      reportPosition();
      // As on Android, a watch that starts with location off never subscribes.
      if (!phone.getState().isLocationServiceOn) {
        return () => undefined;
      }
      const timer = setInterval(reportPosition, FIX_INTERVAL_MS);
      const unsubscribe = phone.subscribe(reportPosition);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
