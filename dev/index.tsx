import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {registerRootComponent} from 'expo';
import {loadAsync} from 'expo-font';
import {createApp} from '@/app/createApp';
import {createSocketPushGateway} from '@/shared/live/createSocketPushGateway';
import robotoBold from '../assets/fonts/Roboto-Bold.ttf';
import robotoMedium from '../assets/fonts/Roboto-Medium.ttf';
import robotoRegular from '../assets/fonts/Roboto-Regular.ttf';
import {createPreviewDevice} from './preview/createPreviewDevice';
import {emulateNativeInputs} from './preview/emulateNativeInputs';
import {PreviewPage} from './preview/PreviewPage';

async function main(): Promise<void> {
  await loadAsync({
    MaterialDesignIcons: iconFont,
    'Roboto-Regular': robotoRegular,
    'Roboto-Medium': robotoMedium,
    'Roboto-Bold': robotoBold,
  });

  emulateNativeInputs();

  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const device = await createPreviewDevice();
  // A browser has WebSocket too, so the preview gets the real live updates.
  const {App} = createApp({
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
