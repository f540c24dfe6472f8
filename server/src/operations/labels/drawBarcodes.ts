import {getElement, sumBy, type PrinterDpi} from '@tramo/domain';
import bwipjs from 'bwip-js';
import type {CanvasRect} from 'pdfmake/interfaces.js';
import {POINTS_PER_INCH} from './labelLayout.ts';

/** The usual resolution of a thermal printer. */
const DEFAULT_DPI = 203;
/** Bars of 0.01 to 0.02 inches. */
const DOTS_PER_MODULE = {203: {min: 2, max: 4}, 300: {min: 3, max: 6}};
const QUIET_ZONE_MODULES = 10;
/** PDFium rounds a rectangle up to whole dots, so a floating-point error would otherwise widen a bar by one. */
const BAR_INSET_DOTS = 0.01;

/**
 * Returns bars centered in `widthPt`, each a whole number of printer dots wide, since scaled bars
 * do not decode. Returns no bars for a code too long to fit.
 */
export function drawCode128(
  code: string,
  widthPt: number,
  heightPt: number,
  dpi: PrinterDpi = DEFAULT_DPI,
): CanvasRect[] {
  const dotPt = POINTS_PER_INCH / dpi;
  // `sbs` holds the widths of alternating bars and spaces, in modules.
  const {sbs} = getElement(
    bwipjs.raw('code128', code, '') as {sbs: number[]}[],
    0,
  );
  const moduleCount = sumBy(sbs, width => width);
  const widthDots = Math.floor(widthPt / dotPt);
  const dotsPerModule = Math.min(
    DOTS_PER_MODULE[dpi].max,
    Math.floor(widthDots / (moduleCount + 2 * QUIET_ZONE_MODULES)),
  );
  if (dotsPerModule < DOTS_PER_MODULE[dpi].min) {
    return [];
  }

  const bars: CanvasRect[] = [];
  let offsetDots = Math.floor((widthDots - moduleCount * dotsPerModule) / 2);
  sbs.forEach((width, index) => {
    if (index % 2 === 0) {
      bars.push({
        type: 'rect',
        x: (offsetDots + BAR_INSET_DOTS) * dotPt,
        y: 0,
        w: (width * dotsPerModule - 2 * BAR_INSET_DOTS) * dotPt,
        h: heightPt,
        color: 'black',
      });
    }
    offsetDots += width * dotsPerModule;
  });
  return bars;
}

/**
 * Returns a QR code of at most `sizePt`, as one rectangle per horizontal run of dark modules.
 * pdfmake's own `qr` node is unreadable when a code fills its symbol exactly, as 34 digits do.
 */
export function drawQrCode(
  code: string,
  sizePt: number,
  dpi: PrinterDpi = DEFAULT_DPI,
): CanvasRect[] {
  const dotPt = POINTS_PER_INCH / dpi;
  // `pixs` holds a 1 for each dark module, in rows of `pixx`.
  const {pixs, pixx} = getElement(
    bwipjs.raw('qrcode', code, 'eclevel=M') as {pixs: number[]; pixx: number}[],
    0,
  );
  const modulePt = Math.floor(sizePt / pixx / dotPt) * dotPt;
  const rows = Array.from({length: pixx}, (_, index) =>
    pixs.slice(index * pixx, (index + 1) * pixx).join(''),
  );
  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/1+/g)].map(run => ({
      type: 'rect',
      x: run.index * modulePt,
      y: rowIndex * modulePt,
      w: run[0].length * modulePt,
      h: modulePt,
      color: 'black',
    })),
  );
}
