import {getLocales} from 'expo-localization';
import {uuid} from 'expo-modules-core';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import {createSocketPushGateway} from '@/shared/live/createSocketPushGateway';
import {backgroundTask} from './backgroundTask';
import {BarcodeCamera} from './BarcodeCamera';
import {createConnectivity} from './createConnectivity';
import {createCrashReporter} from './createCrashReporter';
import {createLocalAlerts} from './createLocalAlerts';
import {createMapComponents} from './createMapComponents';
import {createSoundPlayer} from './createSoundPlayer';
import {documentPicker} from './documentPicker';
import {files} from './files';
import {keepAwake} from './keepAwake';
import {links} from './links';
import {location} from './location';
import {PdfViewer} from './PdfViewer';
import {permissions} from './permissions';
import {photoCapture} from './photoCapture';
import {printer} from './printer';
import {sharing} from './sharing';
import {SignaturePad} from './SignaturePad';
import {storage} from './storage';
import {tcpClient} from './tcpClient';
import {tokenStorage} from './tokenStorage';

export function createNativeDevice({
  apiUrl,
  hasGoogleMapsKey,
}: {
  apiUrl: string;
  hasGoogleMapsKey: boolean;
}): DeviceServices {
  return {
    crashReporter: createCrashReporter(),
    tokenStorage,
    storage,
    files,
    connectivity: createConnectivity(),
    // Expo's fetch cannot upload a file by its URI.
    httpAdapter: 'xhr',
    permissions,
    location,
    photoCapture,
    documentPicker,
    printer,
    tcpClient,
    sharing,
    sound: createSoundPlayer(),
    links,
    keepAwake,
    push: createSocketPushGateway(apiUrl),
    alerts: createLocalAlerts(),
    backgroundTask,
    generateId: () => uuid.v4(),
    getLanguageCodes: () =>
      getLocales().flatMap(locale => locale.languageCode ?? []),
    BarcodeCamera,
    SignaturePad,
    PdfViewer,
    map: createMapComponents(hasGoogleMapsKey),
  };
}
