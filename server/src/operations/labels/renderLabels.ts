import {
  formatInUnit,
  formatMoney,
  SYSTEM_UNITS,
  type Box,
  type Company,
  type Shipment,
} from '@tramo/domain';
import type {Content, ContentText, Style} from 'pdfmake/interfaces.js';
import {getPrintableText} from '../../platform/documents/pdfFonts.ts';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';
import {renderPdf} from '../../platform/documents/renderPdf.ts';
import {defineWorkerTask} from '../../platform/workers/workerTask.ts';
import {drawCode128, drawQrCode} from './drawBarcodes.ts';

// Lengths are in points.

/** 4 x 6 inches. */
const PAGE_SIZE = {width: 288, height: 432};
const MARGIN = 14;
const CONTENT_WIDTH = PAGE_SIZE.width - 2 * MARGIN;
const QR_SIZE = 96;
/** Each section has a fixed position, so that no text can move a barcode or start a second page. */
const SECTION_TOP = {
  zone: 12,
  terms: 61,
  recipient: 84,
  box: 202,
  barcode: 326,
};
/** The zone leaves room for the terms on a label that has them. */
const ZONE_FONT_SIZES = {
  alone: {max: 54, min: 24},
  aboveTerms: {max: 40, min: 18},
};

/** Roboto's line height, and the width of its wider bold capitals, per point of font size. */
const LINE_HEIGHT_RATIO = 1.18;
const CAPITAL_WIDTH_RATIO = 0.7;

const LABEL_TEXT = {
  en: {
    noZone: 'No zone',
    pickup: 'Pickup',
    box: 'Box',
    of: 'of',
    from: 'After',
    until: 'Before',
    collect: 'Collect',
  },
  es: {
    noZone: 'Sin zona',
    pickup: 'Recogida',
    box: 'Caja',
    of: 'de',
    from: 'Desde',
    until: 'Hasta',
    collect: 'Cobrar',
  },
};
type LabelText = (typeof LABEL_TEXT)['en'];

type LabelSettings = Pick<
  Company,
  'locale' | 'country' | 'currency' | 'unitSystem'
>;

interface Label {
  box: Box;
  shipment: Shipment;
}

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
  {type, zoneName}: Shipment,
  text: LabelText,
  fontSizes: {max: number; min: number},
): Content {
  const title = getPrintableText(
    type === 'pickup' ? text.pickup : (zoneName ?? text.noZone),
  );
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

function describeWindow(
  {windowStart, windowEnd}: Shipment,
  text: LabelText,
): string | null {
  if (windowStart) {
    return windowEnd
      ? `${windowStart}–${windowEnd}`
      : `${text.from} ${windowStart}`;
  }
  return windowEnd && `${text.until} ${windowEnd}`;
}

/** Returns the window and the amount to collect, or '' for a shipment with neither. */
function describeTerms(
  shipment: Shipment,
  {locale, country, currency}: LabelSettings,
): string {
  const text = LABEL_TEXT[locale];
  const {collectAmount, collectCurrency} = shipment;
  return [
    describeWindow(shipment, text),
    collectAmount &&
      `${text.collect} ${formatMoney(collectAmount, collectCurrency ?? currency, getLocaleTag(locale, country))}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function buildRecipientSection({
  recipientName,
  addressText,
  postalCode,
}: Shipment): Content {
  // Transliteration lengthens a text, so it precedes the choice of a font size.
  const name = getPrintableText(recipientName);
  const address = getPrintableText(
    addressText.includes(postalCode)
      ? addressText
      : `${addressText} ${postalCode}`,
  );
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

function buildBoxSection(
  {box, shipment}: Label,
  {locale, country, unitSystem}: LabelSettings,
): Content {
  const text = LABEL_TEXT[locale];
  const weight = formatInUnit(
    shipment.weightLb,
    SYSTEM_UNITS[unitSystem].weightLb,
    getLocaleTag(locale, country),
  );
  const boxOfTotal = `${text.box} ${box.number} ${text.of} ${shipment.boxCount}`;
  return {
    marginTop: 14,
    columnGap: 12,
    columns: [
      {
        width: CONTENT_WIDTH - QR_SIZE - 12,
        stack: [
          buildClippedText(boxOfTotal, 1, {fontSize: 19}),
          buildClippedText(weight, 1, {fontSize: 12}),
          buildClippedText(shipment.clientName, 2, {
            fontSize: 11,
            marginTop: 4,
          }),
          buildClippedText(shipment.trackingCode, 3, {
            fontSize: 10,
          }),
        ],
      },
      {canvas: drawQrCode(box.barcode, QR_SIZE), alignment: 'right'},
    ],
  };
}

function buildLabelContent(label: Label, settings: LabelSettings): Content[] {
  const text = LABEL_TEXT[settings.locale];
  const terms = describeTerms(label.shipment, settings);
  const zoneFontSizes = ZONE_FONT_SIZES[terms ? 'aboveTerms' : 'alone'];
  const {barcode} = label.box;
  const {zone, recipient, box, barcode: barcodeTop} = SECTION_TOP;
  const sections: [top: number, content: Content][] = [
    [zone, buildZoneSection(label.shipment, text, zoneFontSizes)],
    [
      SECTION_TOP.terms,
      buildClippedText(terms, 1, {
        fontSize: terms.length > 31 ? 12 : 16,
        alignment: 'center',
        noWrap: true,
      }),
    ],
    [recipient, buildRecipientSection(label.shipment)],
    [box, buildBoxSection(label, settings)],
    [
      barcodeTop + 72,
      buildClippedText(barcode, 2, {
        fontSize: barcode.length > 40 ? 9 : 11,
        alignment: 'center',
      }),
    ],
  ];
  return [
    {
      canvas: [recipient, box, barcodeTop].map(y => ({
        type: 'rect',
        x: MARGIN,
        y,
        w: CONTENT_WIDTH,
        h: 1.5,
        color: 'black',
      })),
      absolutePosition: {x: 0, y: 0},
    },
    {
      canvas: drawCode128(barcode, PAGE_SIZE.width, 58),
      absolutePosition: {x: 0, y: barcodeTop + 11},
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
      stack: buildLabelContent(label, settings),
      pageBreak: index > 0 ? 'before' : undefined,
    })),
  });
}

export default defineWorkerTask(import.meta.url, renderLabels, 'interactive');
