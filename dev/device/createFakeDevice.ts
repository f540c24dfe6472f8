import axios, {AxiosError} from 'axios';
import type {DeviceServices} from '@/shared/device/DeviceServices';
import type {LocalFile} from '@/shared/device/files';
import {createDataUri} from '@/shared/lib/createDataUri';
import {createFakeFileSystem} from './createFakeFileSystem';
import {createFakeLocation} from './createFakeLocation';
import {createFakeStorage, createFakeTokenStorage} from './fakeStorage';
import {
  createFakePhone,
  recordOutput,
  type FakeFile,
  type FakePhone,
} from './fakePhone';
import {
  createFakeLocalAlerts,
  createFakePushGateway,
  type FakeLocalAlerts,
  type FakePushGateway,
} from './fakePush';
import {createFakeTcpClient} from './fakeThermalPrinter';
import {
  createFakeBarcodeCamera,
  createFakeSignaturePad,
  FakePdfViewer,
} from './fakeViews';
import {fakeMap} from './map/fakeMap';

export interface FakeDevice extends DeviceServices {
  phone: FakePhone;
  push: FakePushGateway;
  alerts: FakeLocalAlerts;
}

interface FakeDeviceOptions {
  /** Holds the keychain, the key-value storage and the files. Reusing it simulates a restart. */
  disk: Map<string, string>;
  photoJpeg: Uint8Array;
  signaturePng: Uint8Array;
}

export function createFakeDevice({
  disk,
  photoJpeg,
  signaturePng,
}: FakeDeviceOptions): FakeDevice {
  const phone = createFakePhone();
  const files = createFakeFileSystem(disk);

  async function readFakeFile({
    uri,
    name,
    mediaType,
  }: LocalFile): Promise<FakeFile> {
    return {name, mediaType, bytes: await files.readFile(uri)};
  }

  function openUrl(url: string): Promise<void> {
    return Promise.resolve(recordOutput(phone, 'openedUrls', url));
  }

  return {
    phone,
    files,
    tokenStorage: createFakeTokenStorage(disk),
    storage: createFakeStorage(disk),
    location: createFakeLocation(phone),
    connectivity: {
      subscribe(listener) {
        listener(phone.getState().isOnline);
        return phone.subscribe(
          ({isOnline}, previous) =>
            isOnline !== previous.isOnline && listener(isOnline),
        );
      },
    },
    httpAdapter: config =>
      phone.getState().isOnline
        ? axios.getAdapter(axios.defaults.adapter)(config)
        : Promise.reject(
            new AxiosError('The fake phone is offline', AxiosError.ERR_NETWORK),
          ),
    permissions: {
      requestCamera: () => Promise.resolve(phone.getState().cameraPermission),
      requestLocation: () =>
        Promise.resolve(phone.getState().locationPermission),
      openSettings: () => openUrl('app-settings:'),
    },
    photoCapture: {
      takePhoto: () => Promise.resolve(createDataUri('image/jpeg', photoJpeg)),
    },
    documentPicker: {
      pickDocument() {
        const file = phone.getState().pickedFile;
        return Promise.resolve(
          file && {
            name: file.name,
            mediaType: file.mediaType,
            uri: createDataUri(file.mediaType, file.bytes),
          },
        );
      },
    },
    printer: {
      async printPdf(file) {
        recordOutput(phone, 'printedFiles', await readFakeFile(file));
        return phone.getState().printOutcome;
      },
    },
    tcpClient: createFakeTcpClient(phone),
    sharing: {
      shareFile: async file =>
        recordOutput(phone, 'sharedFiles', await readFakeFile(file)),
      shareText: text =>
        Promise.resolve(recordOutput(phone, 'sharedTexts', text)),
    },
    sound: {
      playSound: name => recordOutput(phone, 'playedSounds', name),
      playVibration: name => recordOutput(phone, 'vibrations', name),
    },
    links: {openUrl},
    keepAwake: {
      acquireLock(tag) {
        recordOutput(phone, 'keepAwakeTags', tag);
        return () =>
          phone.setState(state => ({
            keepAwakeTags: state.keepAwakeTags.filter(other => other !== tag),
          }));
      },
    },
    push: createFakePushGateway(),
    alerts: createFakeLocalAlerts(phone),
    backgroundTask: {
      setIsScheduled: isBackgroundTaskScheduled =>
        Promise.resolve(phone.setState({isBackgroundTaskScheduled})),
    },
    crashReporter: {
      reportError: error => recordOutput(phone, 'reportedErrors', error),
    },
    generateId: () => crypto.randomUUID(),
    getLanguageCodes: () => phone.getState().languageCodes,
    BarcodeCamera: createFakeBarcodeCamera(phone),
    SignaturePad: createFakeSignaturePad(signaturePng),
    PdfViewer: FakePdfViewer,
    map: fakeMap,
  };
}
