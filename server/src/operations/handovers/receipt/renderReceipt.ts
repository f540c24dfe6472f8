import {
  SHIPMENT_VOCABULARY,
  sumBy,
  type Handover,
  type HandoverItem,
} from '@tramo/domain';
import type {Content} from 'pdfmake/interfaces.js';
import {CASH_TEXT, describeCollection} from '../../../billing/cash/cashText.ts';
import {PDF_COLORS} from '../../../platform/documents/pdfStyle.ts';
import type {StoredImage} from '../../media/readMediaFile.ts';
import {
  buildDetailTable,
  buildImageColumns,
  formatTimestamp,
  renderEvidence,
  TABLE_LAYOUT,
  type EvidenceDocument,
} from '../../proofs/pdf/evidenceLayout.ts';
import {PROOF_PDF_TEXT} from '../../proofs/pdf/proofPdfText.ts';
import {RECEIPT_TEXT} from './receiptText.ts';

interface ReceiptDocument extends EvidenceDocument {
  handover: Handover;
  signature: StoredImage | null;
}

function describeOutcome(
  {locale, handover}: ReceiptDocument,
  {type, isVoided}: HandoverItem,
): Content {
  const {outcome} = RECEIPT_TEXT[locale];
  if (isVoided) {
    return {text: outcome.voided, bold: true, color: PDF_COLORS.danger};
  }
  if (handover.recipientType === 'customer') {
    return outcome.delivered;
  }
  return type === 'pickup' ? outcome.picked : outcome.returned;
}

function describeShipment(
  {locale, company}: ReceiptDocument,
  {trackingCode, collection}: HandoverItem,
): string {
  return collection
    ? `${trackingCode}\n${CASH_TEXT[locale].payment}: ${describeCollection(collection, locale, company.country)}`
    : trackingCode;
}

function buildItemTable(document: ReceiptDocument): Content {
  const {locale, handover} = document;
  const {trackingCode, recipientName, state} =
    SHIPMENT_VOCABULARY[locale].shipmentField;
  const headers = [
    trackingCode,
    recipientName,
    PROOF_PDF_TEXT[locale].boxCodes,
    state,
  ];
  return {
    table: {
      headerRows: 1,
      widths: [140, 140, 160, 56],
      body: [
        headers.map(text => ({text, color: PDF_COLORS.muted})),
        ...handover.items.map(item => [
          describeShipment(document, item),
          item.recipientName,
          item.boxes.map(box => box.barcode).join('\n'),
          describeOutcome(document, item),
        ]),
      ],
    },
    layout: TABLE_LAYOUT,
    fontSize: 10,
    marginBottom: 18,
  };
}

export async function renderReceipt(
  document: ReceiptDocument,
): Promise<Uint8Array> {
  const {locale, handover, signature} = document;
  const {id, recipientType, receiverName, authorName, at, items} = handover;
  const text = RECEIPT_TEXT[locale];
  const proofText = PROOF_PDF_TEXT[locale];
  return renderEvidence(document, {
    title: text.title[recipientType],
    subtitle: [...new Set(items.map(item => item.clientName))].join(', '),
    warning: items.some(item => item.isVoided) ? text.voidWarning : null,
    content: [
      buildDetailTable([
        [proofText.time, formatTimestamp(at, document)],
        [proofText.receivedBy, receiverName],
        [proofText.handedOverBy, authorName],
        [text.shipments, String(items.length)],
        [proofText.boxes, String(sumBy(items, item => item.boxes.length))],
      ]),
      buildItemTable(document),
      {
        columns: await buildImageColumns(
          signature,
          `${proofText.signature}: ${receiverName}`,
          proofText,
        ),
        unbreakable: true,
      },
    ],
    footer: id,
  });
}
