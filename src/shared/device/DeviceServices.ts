import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {
  BarcodeCameraProps,
  PhotoCapture,
  SignaturePadProps,
} from './capture';
import type {
  DocumentPicker,
  FileSystem,
  PdfViewerProps,
  Printer,
  Sharing,
} from './files';
import type {LocationService, Permissions} from './location';
import type {MapComponents} from './map';
import type {LocalAlerts, PushGateway} from './push';
import type {KeyValueStorage, TokenStorage} from './storage';
import type {
  BackgroundTask,
  Connectivity,
  CrashReporter,
  KeepAwake,
  Links,
  SoundPlayer,
} from './system';
import type {TcpClient} from './tcp';

/** Everything the app needs from the phone. An entry point hands one implementation to `createApp`. */
export interface DeviceServices {
  tokenStorage: TokenStorage;
  storage: KeyValueStorage;
  files: FileSystem;
  connectivity: Connectivity;
  httpAdapter: AxiosAdapter | 'xhr';
  permissions: Permissions;
  location: LocationService;
  photoCapture: PhotoCapture;
  documentPicker: DocumentPicker;
  printer: Printer;
  tcpClient: TcpClient;
  sharing: Sharing;
  sound: SoundPlayer;
  links: Links;
  keepAwake: KeepAwake;
  push: PushGateway;
  alerts: LocalAlerts;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  /** Returns a random UUID. */
  generateId: () => string;
  /** Returns the ISO 639-1 codes of the phone's preferred languages, in order. */
  getLanguageCodes: () => string[];
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Null when the build has no map provider. */
  map: MapComponents | null;
}
