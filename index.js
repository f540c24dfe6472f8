import {registerRootComponent} from 'expo';
import {createApp} from '@/app/createApp';
import {createNativeDevice} from '@/native/createNativeDevice';

registerRootComponent(
  createApp({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    device: createNativeDevice({
      hasGoogleMapsKey: Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY),
    }),
  }),
);
