import type {LatLng} from '@tramo/domain';
import {createStore, type StoreApi} from 'zustand';
import type {LocationPermission} from '@/shared/device/location';
import type {LocalAlert} from '@/shared/device/push';
import type {SoundName} from '@/shared/device/system';
import {SAMPLE_DEPOT} from '../sample/streetGrid';

export interface FakeFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

export const PRINTER_CONDITIONS = [
  'ready',
  'paper_out',
  'head_open',
  'paused',
  'stalled',
  'silent',
  'refusing',
] as const;
export type PrinterCondition = (typeof PRINTER_CONDITIONS)[number];

/** What the fakes read from the outside world. */
interface PhoneInputs {
  isOnline: boolean;
  /** Null gives no GPS fix. */
  position: LatLng | null;
  isLocationServiceOn: boolean;
  locationPermission: LocationPermission;
  cameraPermission: 'granted' | 'denied';
  /** The label in front of the barcode camera. */
  visibleCode: string | null;
  /** What the document picker returns; null cancels it. */
  pickedFile: FakeFile | null;
  printOutcome: 'printed' | 'canceled';
  printerCondition: PrinterCondition;
  isBackgroundTaskScheduled: boolean;
  languageCodes: string[];
}

/** What the app has sent to the outside world. */
interface PhoneOutputs {
  printedFiles: FakeFile[];
  sharedFiles: FakeFile[];
  sharedTexts: string[];
  playedSounds: SoundName[];
  vibrations: SoundName[];
  openedUrls: string[];
  keepAwakeTags: string[];
  shownAlerts: LocalAlert[];
  reportedErrors: unknown[];
}

/** The state behind the fake device. Tests and the preview's panel set its inputs and read its outputs. */
export type FakePhone = StoreApi<PhoneInputs & PhoneOutputs>;

export function createFakePhone(): FakePhone {
  return createStore<PhoneInputs & PhoneOutputs>(() => ({
    isOnline: true,
    position: SAMPLE_DEPOT,
    isLocationServiceOn: true,
    locationPermission: 'granted',
    cameraPermission: 'granted',
    visibleCode: null,
    pickedFile: null,
    printOutcome: 'printed',
    printerCondition: 'ready',
    isBackgroundTaskScheduled: false,
    languageCodes: ['en'],
    printedFiles: [],
    sharedFiles: [],
    sharedTexts: [],
    playedSounds: [],
    vibrations: [],
    openedUrls: [],
    keepAwakeTags: [],
    shownAlerts: [],
    reportedErrors: [],
  }));
}

export function recordOutput<Key extends keyof PhoneOutputs>(
  phone: FakePhone,
  key: Key,
  value: PhoneOutputs[Key][number],
): void {
  phone.setState(state => ({[key]: [...state[key], value]}));
}
