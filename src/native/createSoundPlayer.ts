import {Vibration} from 'react-native';
import Sound from 'react-native-sound';
import type {SoundName, SoundPlayer} from '@/shared/device/system';

/** Alternating pauses and pulses, in milliseconds. */
const VIBRATION_PATTERNS: Record<SoundName, number[]> = {
  accepted: [0, 40],
  repeated: [0, 60, 80, 60],
  rejected: [0, 250, 100, 250, 100, 250],
};

export function createSoundPlayer(): SoundPlayer {
  // This category also plays when an iPhone's silent switch is on.
  Sound.setCategory('Playback');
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
    playVibration: name => Vibration.vibrate(VIBRATION_PATTERNS[name]),
  };
}
