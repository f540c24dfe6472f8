import {
  useEffect,
  useImperativeHandle,
  type ComponentType,
  type ReactElement,
} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {
  BarcodeCameraProps,
  SignaturePadProps,
} from '@/shared/device/capture';
import type {PdfViewerProps} from '@/shared/device/files';
import type {FakePhone} from './fakePhone';

const FRAME_INTERVAL_MS = 50;

/** Reports the phone's `visibleCode` on every frame, as the real camera does. */
export function createFakeBarcodeCamera(
  phone: FakePhone,
): ComponentType<BarcodeCameraProps> {
  return function FakeBarcodeCamera({onCode}) {
    const visibleCode = useStore(phone, state => state.visibleCode);
    useEffect(() => {
      if (!visibleCode) {
        return;
      }
      const timer = setInterval(() => onCode(visibleCode), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [visibleCode, onCode]);
    return <View style={StyleSheet.absoluteFill} />;
  };
}

/** A press stands for a whole signature. */
export function createFakeSignaturePad(
  signaturePng: Uint8Array,
): ComponentType<SignaturePadProps> {
  return function FakeSignaturePad({ref, accessibilityLabel, onChange}) {
    useImperativeHandle(ref, () => ({clearSignature: () => undefined}));
    return (
      <Pressable
        aria-label={accessibilityLabel}
        style={StyleSheet.absoluteFill}
        onPress={() => onChange(signaturePng)}
      />
    );
  };
}

export function FakePdfViewer({uri}: PdfViewerProps): ReactElement {
  return (
    <View
      testID="pdf-viewer"
      aria-label={uri}
      style={StyleSheet.absoluteFill}
    />
  );
}
