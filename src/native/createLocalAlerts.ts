import notifee, {
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import type {LocalAlerts} from '@/shared/device/push';
import {createEmitter} from '@/shared/lib/createEmitter';

export function createLocalAlerts(): LocalAlerts {
  const presses = createEmitter();

  function handleEvent({type}: Event): void {
    if (type === EventType.PRESS) {
      presses.emitEvent();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));

  return {
    onPress: presses.addListener,
    async requestPermission() {
      await notifee.requestPermission();
    },
    async showAlert({title, body, channelName}) {
      const channelId = await notifee.createChannel({
        id: 'routes',
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      await notifee.displayNotification({
        title,
        body,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      });
    },
  };
}
