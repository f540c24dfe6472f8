import type {Ref} from 'react';

export interface PhotoCapture {
  /** Resolves with the URI of a temporary, resized JPEG, or with null when the user cancels. Request the permission first. */
  takePhoto(): Promise<string | null>;
}

/** The camera runs while the component is mounted, and fills its parent. */
export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code, so one label is reported many times. */
  onCode: (code: string) => void;
  onError: () => void;
}

export interface SignaturePadHandle {
  clearSignature(): void;
}

/** The pad fills its parent, which needs a definite height. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  accessibilityLabel: string;
  inkColor: string;
  paperColor: string;
  /** Lets a parent stop scrolling during a stroke. */
  onDrawingChange: (isDrawing: boolean) => void;
  /** Called with the whole signature after each stroke, once there is more than a dot. */
  onChange: (pngBytes: Uint8Array) => void;
}
