import type {PrinterDpi} from '@tramo/domain';

/** Returns a label whose frame follows the edges of 4x6 paper only if the printer has `dpi`. */
export function buildTestLabel(dpi: PrinterDpi): string {
  function formatDots(...lengthsIn: number[]): string {
    return lengthsIn.map(length => Math.round(length * dpi)).join();
  }

  return [
    `^XA^PW${formatDots(4)}^LL${formatDots(6)}^LH0,0`,
    `^FO${formatDots(0.2, 0.2)}^GB${formatDots(3.6, 5.6, 0.04)}^FS`,
    `^FO${formatDots(0.6, 2.2)}^A0N,${formatDots(0.8, 0.8)}^FDTramo^FS`,
    `^FO${formatDots(0.6, 3.2)}^A0N,${formatDots(0.4, 0.4)}^FD${dpi} dpi^FS`,
    '^XZ',
  ].join('\n');
}
