import Sound from 'react-native-sound';
import {createSoundPlayer} from './createSoundPlayer';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), {setCategory: jest.fn()}),
);

test("a beep mixes with other apps' audio", () => {
  createSoundPlayer();

  const [, mixWithOthers] = Sound.setCategory.mock.lastCall;
  expect(mixWithOthers).toBe(true);
});
