import type {Content, ContentText, Style} from 'pdfmake/interfaces.js';
import {getPrintableText} from '../../platform/documents/pdfFonts.ts';
import {renderPdf} from '../../platform/documents/renderPdf.ts';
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
  QR_SIZE,
  RULE_HEIGHT,
  RULE_TOPS,
  SECTION_TOP,
} from './labelLayout.ts';

/** The zone leaves room for the terms on a label that has them. */
const ZONE_FONT_SIZES = {
  alone: {max: 54, min: 24},
  aboveTerms: {max: 40, min: 18},
};

/** Roboto's line height, and the width of its wider bold capitals, per point of font size. */
const LINE_HEIGHT_RATIO = 1.18;
const CAPITAL_WIDTH_RATIO = 0.7;

/** pdfmake drops the lines that exceed `maxHeight`, an option that its type declarations omit. */
function buildClippedText(
  text: string,
  maxLineCount: number,
  style: Style & {fontSize: number},
): ContentText & {maxHeight: number} {
  return {
    ...style,
    text: text.normalize().replace(/\s+/g, ' '),
    maxHeight: maxLineCount * style.fontSize * LINE_HEIGHT_RATIO,
  };
}

/** One line as large as fits, or two smaller ones. */
function buildZoneSection(
  zone: string,
  fontSizes: {max: number; min: number},
): Content {
  const title = getPrintableText(zone);
  const oneLineFontSize = Math.min(
    fontSizes.max,
    CONTENT_WIDTH / (title.length * CAPITAL_WIDTH_RATIO),
  );
  const style: Style = {alignment: 'center'};
  if (oneLineFontSize < fontSizes.min) {
    return buildClippedText(title.toUpperCase(), 2, {
      ...style,
      fontSize: fontSizes.min,
      marginTop: 4,
    });
  }
  return buildClippedText(title.toUpperCase(), 1, {
    ...style,
    fontSize: oneLineFontSize,
    noWrap: true,
    marginTop: ((fontSizes.max - oneLineFontSize) * LINE_HEIGHT_RATIO) / 2,
  });
}

function buildRecipientSection(label: LabelContent): Content {
  // Transliteration lengthens a text, so it precedes the choice of a font size.
  const name = getPrintableText(label.recipientName);
  const address = getPrintableText(label.address);
  return {
    marginTop: 6,
    stack: [
      name.length > 20
        ? buildClippedText(name, 2, {fontSize: 13})
        : buildClippedText(name, 1, {fontSize: 19}),
      address.length > 90
        ? buildClippedText(address, 7, {fontSize: 9.5})
        : buildClippedText(address, 4, {fontSize: 16}),
    ],
  };
}

function buildBoxSection({
  boxOfTotal,
  weight,
  clientName,
  trackingCode,
  barcode,
}: LabelContent): Content {
  return {
    marginTop: 14,
    columnGap: 12,
    columns: [
      {
        width: CONTENT_WIDTH - QR_SIZE - 12,
        stack: [
          buildClippedText(boxOfTotal, 1, {fontSize: 19}),
          buildClippedText(weight, 1, {fontSize: 12}),
          buildClippedText(clientName, 2, {
            fontSize: 11,
            marginTop: 4,
          }),
          buildClippedText(trackingCode, 3, {
            fontSize: 10,
          }),
        ],
      },
      {canvas: drawQrCode(barcode, QR_SIZE), alignment: 'right'},
    ],
  };
}

function buildLabelContent(label: LabelContent): Content[] {
  const {terms, barcode} = label;
  const zoneFontSizes = ZONE_FONT_SIZES[terms ? 'aboveTerms' : 'alone'];
  const {zone, recipient, box} = SECTION_TOP;
  const sections: [top: number, content: Content][] = [
    [zone, buildZoneSection(label.zone, zoneFontSizes)],
    [
      SECTION_TOP.terms,
      buildClippedText(terms, 1, {
        fontSize: terms.length > 31 ? 12 : 16,
        alignment: 'center',
        noWrap: true,
      }),
    ],
    [recipient, buildRecipientSection(label)],
    [box, buildBoxSection(label)],
    [
      SECTION_TOP.barcodeText,
      buildClippedText(barcode, 2, {
        fontSize: barcode.length > 40 ? 9 : 11,
        alignment: 'center',
      }),
    ],
  ];
  return [
    {
      canvas: RULE_TOPS.map(y => ({
        type: 'rect',
        x: MARGIN,
        y,
        w: CONTENT_WIDTH,
        h: RULE_HEIGHT,
        color: 'black',
      })),
      absolutePosition: {x: 0, y: 0},
    },
    {
      canvas: drawCode128(barcode, PAGE_SIZE.width, BARS_HEIGHT),
      absolutePosition: {x: 0, y: SECTION_TOP.bars},
    },
    ...sections.map(([y, content]) => ({
      stack: [content],
      absolutePosition: {x: MARGIN, y},
    })),
  ];
}

export function renderLabels({
  labels,
  ...settings
}: LabelSettings & {labels: Label[]}): Promise<Uint8Array> {
  return renderPdf({
    pageSize: PAGE_SIZE,
    pageMargins: [MARGIN, 0],
    // One weight only: most of a single label's time goes to loading each font.
    defaultStyle: {bold: true},
    content: labels.map((label, index) => ({
      stack: buildLabelContent(describeLabel(label, settings)),
      pageBreak: index > 0 ? 'before' : undefined,
    })),
  });
}
