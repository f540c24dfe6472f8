import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import {TextInput} from 'react-native';
import {createApp} from '@/app/createApp';
import {createSocketPushGateway} from '@/shared/live/createSocketPushGateway';
import robotoBold from '../assets/fonts/Roboto-Bold.ttf';
import robotoMedium from '../assets/fonts/Roboto-Medium.ttf';
import robotoRegular from '../assets/fonts/Roboto-Regular.ttf';
import {createPreviewDevice} from './preview/createPreviewDevice';
import {PreviewPage} from './preview/PreviewPage';

async function main(): Promise<void> {
  await loadAsync({
    MaterialDesignIcons: iconFont,
    'Roboto-Regular': robotoRegular,
    'Roboto-Medium': robotoMedium,
    'Roboto-Bold': robotoBold,
  });

  // A sheet's text input calls these functions, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () =>
      document.querySelector('input:focus, textarea:focus'),
  });
  for (const {prototype} of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getNativeScrollRef(this: HTMLElement) {
        return this;
      },
    });
  }

  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const device = await createPreviewDevice();
  // A browser has WebSocket too, so the preview gets the real live updates.
  const App = createApp({
    apiUrl,
    device: {...device, push: createSocketPushGateway(apiUrl)},
  });

  registerRootComponent(() => (
    <PreviewPage apiUrl={apiUrl} device={device}>
      <App />
    </PreviewPage>
  ));
}

void main();
