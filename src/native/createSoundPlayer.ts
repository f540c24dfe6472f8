import {Platform, Vibration} from 'react-native';
import Sound from 'react-native-sound';
import type {SoundName, SoundPlayer} from '@/shared/device/system';

/** In milliseconds. Android alternates pauses and pulses; iOS lists the delay before each 400 ms pulse. */
const VIBRATION_PATTERNS: Record<
  SoundName,
  {android: number[]; ios: number[]}
> = {
  accepted: {android: [0, 40], ios: [0]},
  repeated: {android: [0, 60, 80, 60], ios: [0, 550]},
  rejected: {android: [0, 250, 100, 250, 100, 250], ios: [0, 550, 550]},
};

export function createSoundPlayer(): SoundPlayer {
  const mixWithOthers = true;
  // This category also plays when an iPhone's silent switch is on.
  Sound.setCategory('Playback', mixWithOthers);
  const sounds: Record<SoundName, Sound> = {
    accepted: new Sound('scan_accepted.wav', Sound.MAIN_BUNDLE),
    repeated: new Sound('scan_repeated.wav', Sound.MAIN_BUNDLE),
    rejected: new Sound('scan_rejected.wav', Sound.MAIN_BUNDLE),
  };

  return {
    playSound(name) {
      // Android ignores play() while the same sound is playing.
      sounds[name].stop(() => sounds[name].play());
    },
    playVibration(name) {
      // iOS ignores vibrate() while another pattern is running.
      Vibration.cancel();
      Vibration.vibrate(Platform.select(VIBRATION_PATTERNS[name]));
    },
  };
}
