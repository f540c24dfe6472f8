import {registerRootComponent} from 'expo';
import {createApp} from '@/app/createApp';
import {createNativeDevice} from '@/native/createNativeDevice';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const {App} = createApp({
  apiUrl,
  device: createNativeDevice({
    apiUrl,
    hasGoogleMapsKey: Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
  }),
});

registerRootComponent(App);
