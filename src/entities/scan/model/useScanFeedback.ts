import type {SoundName} from '@/shared/device/system';
import {useServices} from '@/shared/services/AppServices';

/** Returns a function that plays a scan's vibration and, unless the phone is muted in the app, its sound. */
export function useScanFeedback(): (soundName: SoundName) => void {
  const {device, preferenceStore} = useServices();
  return soundName => {
    device.sound.playVibration(soundName);
    if (preferenceStore.getState().preferences.isSoundOn) {
      device.sound.playSound(soundName);
    }
  };
}
