import {
  PDF_MEDIA_TYPE,
  type Box,
  type Company,
  type Shipment,
} from '@tramo/domain';
import type {Content} from 'pdfmake/interfaces.js';
import type {FileResult} from '../http/sendResult.ts';
import {renderPdf} from '../lib/renderPdf.ts';
import {drawCode128} from './drawCode128.ts';

/** 4 x 6 inches, in points. */
const PAGE_SIZE = {width: 288, height: 432};

const LABEL_TEXT = {
  en: {noZone: 'No zone', box: 'Box', of: 'of'},
  es: {noZone: 'Sin zona', box: 'Caja', of: 'de'},
};

interface Label {
  box: Box;
  shipment: Shipment;
}

function buildLabelContent(
  {locale}: Pick<Company, 'locale'>,
  {box, shipment}: Label,
): Content[] {
  const text = LABEL_TEXT[locale];
  return [
    {
      text: (shipment.zoneName ?? text.noZone).toUpperCase().slice(0, 24),
      fontSize: 30,
      bold: true,
    },
    {
      text: shipment.recipientName.slice(0, 60),
      fontSize: 14,
      bold: true,
      marginTop: 6,
    },
    {
      text: `${shipment.addressText.slice(0, 140)} ${shipment.postalCode}`,
      fontSize: 12,
    },
    {
      stack: [
        {
          text: `${text.box} ${box.number} ${text.of} ${shipment.boxCount}`,
          fontSize: 20,
          bold: true,
        },
        `${shipment.weightLb} lb`,
        shipment.clientName.slice(0, 26),
      ],
      absolutePosition: {x: 14, y: 236},
    },
    {qr: box.barcode, fit: 90, absolutePosition: {x: 186, y: 228}},
    {
      canvas: drawCode128(box.barcode, PAGE_SIZE.width, 64),
      absolutePosition: {x: 0, y: 330},
    },
    {
      text: box.barcode,
      fontSize: 10,
      alignment: 'center',
      absolutePosition: {x: 14, y: 398},
    },
  ];
}

export async function renderLabels(
  company: Pick<Company, 'locale'>,
  labels: Label[],
): Promise<FileResult> {
  const bytes = await renderPdf({
    pageSize: PAGE_SIZE,
    pageMargins: 14,
    content: labels.map((label, index) => ({
      stack: buildLabelContent(company, label),
      pageBreak: index > 0 ? 'before' : undefined,
    })),
  });
  return {name: 'labels.pdf', mediaType: PDF_MEDIA_TYPE, bytes};
}
