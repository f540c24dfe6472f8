import {registerRootComponent} from 'expo';
import {createApp} from '@/app/createApp';
import {defineBackgroundTask} from '@/native/backgroundTask';
import {createNativeDevice} from '@/native/createNativeDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const {App, runBackgroundTask} = createApp({
  apiUrl,
  device: createNativeDevice({
    apiUrl,
    hasGoogleMapsKey: Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
  }),
});

defineBackgroundTask(runBackgroundTask);
registerRootComponent(App);
