import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import type {KeepAwake} from '@/shared/device/system';

// Android rejects both calls while the app has no activity, and then there is no screen to keep on.
export const keepAwake: KeepAwake = {
  acquireLock(tag) {
    activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => {
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  },
};
