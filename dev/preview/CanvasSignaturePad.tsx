import {toByteArray} from 'base64-js';
import {
  useImperativeHandle,
  useRef,
  type PointerEvent,
  type ReactElement,
} from 'react';
import type {SignaturePadProps} from '@/shared/device/capture';
import {isSignature, type Stroke} from '@/shared/lib/isSignature';

export function CanvasSignaturePad({
  ref,
  accessibilityLabel,
  inkColor,
  paperColor,
  onDrawingChange,
  onChange,
}: SignaturePadProps): ReactElement {
  const contextRef = useRef<CanvasRenderingContext2D>(null);
  const strokesRef = useRef<Stroke[]>([]);
  useImperativeHandle(ref, () => ({
    clearSignature() {
      contextRef.current?.reset();
      contextRef.current = null;
      strokesRef.current = [];
    },
  }));

  function prepareCanvas(
    canvas: HTMLCanvasElement,
  ): CanvasRenderingContext2D | null {
    canvas.width = canvas.clientWidth;
    canvas.height = canvas.clientHeight;
    const context = canvas.getContext('2d');
    if (context) {
      Object.assign(context, {
        fillStyle: paperColor,
        strokeStyle: inkColor,
        lineWidth: 2.5,
        lineCap: 'round',
        lineJoin: 'round',
      });
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
    return context;
  }

  function startStroke({
    currentTarget: canvas,
    pointerId,
    nativeEvent: {offsetX: x, offsetY: y},
  }: PointerEvent<HTMLCanvasElement>): void {
    canvas.setPointerCapture(pointerId);
    contextRef.current ??= prepareCanvas(canvas);
    contextRef.current?.beginPath();
    contextRef.current?.moveTo(x, y);
    strokesRef.current.push({points: [{x, y}]});
    onDrawingChange(true);
  }

  function extendStroke({
    currentTarget: canvas,
    pointerId,
    nativeEvent,
  }: PointerEvent<HTMLCanvasElement>): void {
    if (canvas.hasPointerCapture(pointerId)) {
      const {offsetX: x, offsetY: y} = nativeEvent;
      strokesRef.current.at(-1)?.points.push({x, y});
      contextRef.current?.lineTo(x, y);
      contextRef.current?.stroke();
    }
  }

  function finishStroke({
    currentTarget: canvas,
  }: PointerEvent<HTMLCanvasElement>): void {
    onDrawingChange(false);
    if (!isSignature(strokesRef.current)) {
      return;
    }
    // toBlob waits for idle time, so a quick Save would miss the stroke.
    const dataUrl = canvas.toDataURL();
    onChange(toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1)));
  }

  return (
    <canvas
      aria-label={accessibilityLabel}
      style={{
        width: '100%',
        height: '100%',
        background: paperColor,
        touchAction: 'none',
      }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={finishStroke}
    />
  );
}
