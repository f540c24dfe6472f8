import {getElement, sumBy} from '@tramo/domain';
import bwipjs from 'bwip-js';
import type {CanvasRect} from 'pdfmake/interfaces.js';

/** One dot of a 203 dpi thermal printer. */
const DOT_PT = 72 / 203;
const MIN_DOTS_PER_MODULE = 2;
const MAX_DOTS_PER_MODULE = 4;
const QUIET_ZONE_MODULES = 10;

/**
 * Returns bars centered in `widthPt`, each a whole number of printer dots wide, since scaled bars
 * do not decode. Returns no bars for a code too long to fit.
 */
export function drawCode128(
  code: string,
  widthPt: number,
  heightPt: number,
): CanvasRect[] {
  // `sbs` holds the widths of alternating bars and spaces, in modules.
  const {sbs} = getElement(
    bwipjs.raw('code128', code, '') as {sbs: number[]}[],
    0,
  );
  const moduleCount = sumBy(sbs, width => width);
  const widthDots = Math.floor(widthPt / DOT_PT);
  const dotsPerModule = Math.min(
    MAX_DOTS_PER_MODULE,
    Math.floor(widthDots / (moduleCount + 2 * QUIET_ZONE_MODULES)),
  );
  if (dotsPerModule < MIN_DOTS_PER_MODULE) {
    return [];
  }

  const bars: CanvasRect[] = [];
  let offsetDots = Math.floor((widthDots - moduleCount * dotsPerModule) / 2);
  sbs.forEach((width, index) => {
    if (index % 2 === 0) {
      bars.push({
        type: 'rect',
        x: offsetDots * DOT_PT,
        y: 0,
        w: width * dotsPerModule * DOT_PT,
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
export function drawQrCode(code: string, sizePt: number): CanvasRect[] {
  // `pixs` holds a 1 for each dark module, in rows of `pixx`.
  const {pixs, pixx} = getElement(
    bwipjs.raw('qrcode', code, 'eclevel=M') as {pixs: number[]; pixx: number}[],
    0,
  );
  const modulePt = Math.floor(sizePt / pixx / DOT_PT) * DOT_PT;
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
