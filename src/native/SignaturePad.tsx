import {toByteArray} from 'base64-js';
import {useImperativeHandle, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import SignatureCanvas, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type {SignaturePadProps} from '@/shared/device/capture';
import {isSignature, type Stroke} from '@/shared/lib/isSignature';

const WEB_STYLE = `
  html, body, .m-signature-pad { width: 100%; height: 100%; margin: 0; }
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

/** The library never ends a stroke that the system interrupts, as an incoming call does. */
const END_CANCELED_STROKE_SCRIPT = `
  ['pointercancel', 'touchcancel'].forEach(type =>
    document.addEventListener(type, () => window.ReactNativeWebView.postMessage('END')));
  true;`;

export function SignaturePad({
  ref,
  accessibilityLabel,
  inkColor,
  paperColor,
  onDrawingChange,
  onChange,
}: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);
  const strokesJson = useRef('[]');
  useImperativeHandle(ref, () => ({
    clearSignature() {
      strokesJson.current = '[]';
      canvasRef.current?.clearSignature();
    },
  }));

  function finishStroke(): void {
    onDrawingChange(false);
    canvasRef.current?.getData();
  }

  function saveStrokes(json: string): void {
    // The library echoes restored strokes, possibly before its canvas has a size.
    if (json === strokesJson.current) {
      return;
    }
    strokesJson.current = json;
    if (isSignature(JSON.parse(json) as Stroke[])) {
      canvasRef.current?.readSignature();
    }
  }

  function restoreStrokes(): void {
    onDrawingChange(false);
    canvasRef.current?.fromData(JSON.parse(strokesJson.current) as Stroke[]);
  }

  return (
    <View style={StyleSheet.absoluteFill} aria-label={accessibilityLabel}>
      <SignatureCanvas
        ref={canvasRef}
        webStyle={WEB_STYLE}
        // Keeps Android's ScrollView from taking a stroke before onBegin reaches JavaScript.
        nestedScrollEnabled
        webviewProps={{
          injectedJavaScript: END_CANCELED_STROKE_SCRIPT,
          // Android can kill the WebView behind the camera. The library handles this only on iOS.
          onRenderProcessGone: () => canvasRef.current?.reinitialize(),
        }}
        penColor={inkColor}
        backgroundColor={paperColor}
        onBegin={() => onDrawingChange(true)}
        onEnd={finishStroke}
        onGetData={saveStrokes}
        onLoadEnd={restoreStrokes}
        onOK={dataUrl =>
          onChange(toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1)))
        }
      />
    </View>
  );
}
