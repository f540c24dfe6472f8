import {toByteArray} from 'base64-js';
import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type {SignaturePadProps} from '@/shared/device/capture';

const WEB_STYLE = `
  html, body, .m-signature-pad { width: 100%; height: 100%; margin: 0; }
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({
  ref,
  accessibilityLabel,
  inkColor,
  paperColor,
  onDrawingChange,
  onChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({
    clearSignature: () => canvasRef.current?.clearSignature(),
  }));

  function finishStroke(): void {
    onDrawingChange(false);
    canvasRef.current?.readSignature();
  }

  return (
    <View style={StyleSheet.absoluteFill} aria-label={accessibilityLabel}>
      <SignatureCanvas
        ref={canvasRef}
        webStyle={WEB_STYLE}
        // Keeps Android's ScrollView from taking a stroke before onBegin reaches JavaScript.
        nestedScrollEnabled
        penColor={inkColor}
        backgroundColor={paperColor}
        onBegin={() => onDrawingChange(true)}
        onEnd={finishStroke}
        onOK={dataUrl =>
          onChange(toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1)))
        }
      />
    </View>
  );
}
