// Lengths are in points.

export const POINTS_PER_INCH = 72;
/** 4 x 6 inches. */
export const PAGE_SIZE = {width: 288, height: 432};
export const MARGIN = 14;
export const CONTENT_WIDTH = PAGE_SIZE.width - 2 * MARGIN;
export const QR_SIZE = 96;
/** Each section has a fixed position, so that no text can move a barcode or start a second page. */
export const SECTION_TOP = {
  zone: 12,
  terms: 61,
  recipient: 84,
  box: 202,
  barcode: 326,
  bars: 337,
  barcodeText: 398,
};
export const RULE_TOPS = [
  SECTION_TOP.recipient,
  SECTION_TOP.box,
  SECTION_TOP.barcode,
];
export const RULE_HEIGHT = 1.5;
export const BARS_HEIGHT = 58;
