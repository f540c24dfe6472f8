import type {PrinterDpi, ZplLabel} from '@tramo/domain';
import {
  describeLabel,
  type Label,
  type LabelContent,
  type LabelSettings,
} from './describeLabel.ts';
import {drawCode128, drawQrCode} from './drawBarcodes.ts';
import {
  BARS_HEIGHT,
  CONTENT_WIDTH,
  MARGIN,
  PAGE_SIZE,
  POINTS_PER_INCH,
  QR_SIZE,
  RULE_HEIGHT,
  RULE_TOPS,
  SECTION_TOP,
} from './labelLayout.ts';
import {encodeFieldData, wrapText} from './zplText.ts';

// Lengths are in points.

const MIN_FONT_SIZE = 8;
const LINE_HEIGHT_RATIO = 1.1;
const QR_ORIGIN = {
  x: MARGIN + CONTENT_WIDTH - QR_SIZE,
  y: SECTION_TOP.box + 14,
};
const WIDTH_BESIDE_QR = CONTENT_WIDTH - QR_SIZE - 12;

interface TextArea {
  field: keyof LabelContent;
  top: number;
  height: number;
  maxFontSize: number;
  width?: number;
}

const {zone, terms, recipient, box, barcodeText} = SECTION_TOP;
const TEXT_AREAS: TextArea[] = [
  {field: 'zone', top: zone, height: 49, maxFontSize: 44},
  {field: 'terms', top: terms, height: 22, maxFontSize: 17},
  {field: 'recipientName', top: recipient + 8, height: 30, maxFontSize: 22},
  {field: 'address', top: recipient + 38, height: 78, maxFontSize: 19},
  {
    field: 'boxOfTotal',
    top: box + 14,
    height: 25,
    maxFontSize: 22,
    width: WIDTH_BESIDE_QR,
  },
  {
    field: 'weight',
    top: box + 39,
    height: 16,
    maxFontSize: 14,
    width: WIDTH_BESIDE_QR,
  },
  {
    field: 'clientName',
    top: box + 60,
    height: 29,
    maxFontSize: 13,
    width: WIDTH_BESIDE_QR,
  },
  {
    field: 'trackingCode',
    top: box + 89,
    height: 33,
    maxFontSize: 12,
    width: WIDTH_BESIDE_QR,
  },
  {field: 'barcode', top: barcodeText + 2, height: 24, maxFontSize: 13},
];

function formatDots(dpi: PrinterDpi, ...lengths: number[]): string {
  return lengths
    .map(length => Math.round((length * dpi) / POINTS_PER_INCH))
    .join();
}

/** Prints `text` at the largest size that fits its area, and clips what exceeds it at the smallest. */
function buildTextFields(
  text: string,
  {top, height, maxFontSize, width = CONTENT_WIDTH}: TextArea,
  dpi: PrinterDpi,
): string[] {
  function getMaxLineCount(size: number): number {
    return Math.floor(height / (size * LINE_HEIGHT_RATIO));
  }

  let fontSize = maxFontSize;
  while (
    fontSize > MIN_FONT_SIZE &&
    wrapText(text, fontSize, width).length > getMaxLineCount(fontSize)
  ) {
    fontSize--;
  }
  return wrapText(text, fontSize, width)
    .slice(0, getMaxLineCount(fontSize))
    .map((line, index) => {
      const origin = formatDots(
        dpi,
        MARGIN,
        top + index * fontSize * LINE_HEIGHT_RATIO,
      );
      return `^FO${origin}^A0N,${formatDots(dpi, fontSize, fontSize)}${encodeFieldData(line)}^FS`;
    });
}

function buildRectangleFields(
  rectangles: {x: number; y: number; w: number; h: number}[],
  origin: {x: number; y: number},
  dpi: PrinterDpi,
): string[] {
  // A border as thick as the shorter side fills the rectangle.
  return rectangles.map(
    ({x, y, w: width, h: height}) =>
      `^FO${formatDots(dpi, origin.x + x, origin.y + y)}^GB${formatDots(dpi, width, height, Math.min(width, height))}^FS`,
  );
}

/** The barcodes are the PDF's rectangles, because `^BC` reads a `>` in a code as a command. */
function buildFormat(label: LabelContent, dpi: PrinterDpi): string {
  const texts = {...label, zone: label.zone.toUpperCase()};
  const rules = RULE_TOPS.map(y => ({
    x: 0,
    y,
    w: CONTENT_WIDTH,
    h: RULE_HEIGHT,
  }));
  const bars = drawCode128(label.barcode, PAGE_SIZE.width, BARS_HEIGHT, dpi);
  return [
    `^XA^CI28^PW${formatDots(dpi, PAGE_SIZE.width)}^LL${formatDots(dpi, PAGE_SIZE.height)}^LH0,0`,
    ...TEXT_AREAS.flatMap(area =>
      buildTextFields(texts[area.field], area, dpi),
    ),
    ...buildRectangleFields(rules, {x: MARGIN, y: 0}, dpi),
    ...buildRectangleFields(
      drawQrCode(label.barcode, QR_SIZE, dpi),
      QR_ORIGIN,
      dpi,
    ),
    ...buildRectangleFields(bars, {x: 0, y: SECTION_TOP.bars}, dpi),
    '^XZ',
  ].join('\n');
}

export function renderZplLabels({
  labels,
  dpi,
  ...settings
}: LabelSettings & {labels: Label[]; dpi: PrinterDpi}): ZplLabel[] {
  return labels.map(label => ({
    boxId: label.box.id,
    zpl: buildFormat(describeLabel(label, settings), dpi),
  }));
}
