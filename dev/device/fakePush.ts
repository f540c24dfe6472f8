import type {LocalAlerts, PushGateway, PushMessage} from '@/shared/device/push';
import {createEmitter} from '@/shared/lib/createEmitter';
import {recordOutput, type FakePhone} from './fakePhone';

export interface FakePushGateway extends PushGateway {
  /** Delivers `message` if a token is registered, as the server would. */
  emitMessage: (message: PushMessage) => void;
}

export function createFakePushGateway(): FakePushGateway {
  const {emitEvent, addListener} = createEmitter<PushMessage>();
  const tokens = new Set<string>();
  return {
    register(token) {
      tokens.add(token);
      return () => tokens.delete(token);
    },
    onMessage: addListener,
    emitMessage: message => tokens.forEach(() => emitEvent(message)),
  };
}

export interface FakeLocalAlerts extends LocalAlerts {
  pressAlert: () => void;
}

export function createFakeLocalAlerts(phone: FakePhone): FakeLocalAlerts {
  const {emitEvent, addListener} = createEmitter();
  return {
    requestPermission: () => Promise.resolve(),
    showAlert: alert =>
      Promise.resolve(recordOutput(phone, 'shownAlerts', alert)),
    onPress: addListener,
    pressAlert: emitEvent,
  };
}
