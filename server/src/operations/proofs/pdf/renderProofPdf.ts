import {
  getCoordinates,
  type Company,
  type LatLng,
  type Locale,
  type Proof,
} from '@tramo/domain';
import type {Content, CustomTableLayout} from 'pdfmake/interfaces.js';
import {
  getLocaleTag,
  PDF_COLORS,
} from '../../../platform/documents/pdfStyle.ts';
import {renderPdf} from '../../../platform/documents/renderPdf.ts';
import type {FileResult} from '../../../platform/http/sendResult.ts';
import {defineWorkerTask} from '../../../platform/workers/workerTask.ts';
import {createImageDataUrl} from './createImageDataUrl.ts';
import {PROOF_PDF_TEXT, type ProofPdfText} from './proofPdfText.ts';

const PAGE_MARGIN = 48;
const IMAGE_SIZE: [number, number] = [250, 230];

const DETAIL_LAYOUT: CustomTableLayout = {
  hLineWidth: () => 0.5,
  hLineColor: () => PDF_COLORS.border,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingTop: () => 5,
  paddingBottom: () => 5,
};

interface ProofDocument {
  locale: Locale;
  company: Company;
  proof: Proof;
  photo: FileResult | null;
  signature: FileResult | null;
}

function formatTimestamp(
  timestamp: string,
  {locale, company}: ProofDocument,
): string {
  return (
    new Intl.DateTimeFormat(getLocaleTag(locale, company.country), {
      dateStyle: 'long',
      timeStyle: 'long',
      timeZone: company.timeZone,
    })
      .format(new Date(timestamp))
      // Roboto lacks the narrow no-break space that precedes AM and PM.
      .replace(/\s/g, ' ')
  );
}

function formatCoordinates({lat, lng}: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

function formatPosition({lat, lng, accuracyM}: Proof): string | null {
  if (lat === null || lng === null) {
    return null;
  }
  const accuracy = accuracyM === null ? '' : ` (±${Math.round(accuracyM)} m)`;
  return formatCoordinates({lat, lng}) + accuracy;
}

/** Returns the codes that a pickup scanned, or else those of the stop's boxes. */
function listBoxCodes({pickedBoxes, snapshot}: Proof): string[] {
  return pickedBoxes
    ? pickedBoxes.flatMap(({code}) => code ?? [])
    : snapshot.boxes.map(box => box.barcode);
}

function buildHeading(
  {company, proof}: ProofDocument,
  text: ProofPdfText,
): Content {
  return [
    {text: company.name, fontSize: 13, bold: true, color: PDF_COLORS.muted},
    {
      text: text.title[proof.kind],
      fontSize: 24,
      bold: true,
      color: PDF_COLORS.brand,
    },
    {text: proof.snapshot.trackingCode, fontSize: 16, bold: true},
    proof.status === 'applied'
      ? []
      : {
          text: text.status[proof.status],
          fontSize: 14,
          bold: true,
          color: PDF_COLORS.danger,
          marginTop: 8,
        },
  ];
}

function buildDetails(document: ProofDocument, text: ProofPdfText): Content {
  const {proof} = document;
  const {snapshot} = proof;
  const isPickup = snapshot.type === 'pickup';
  const pin = getCoordinates(snapshot);
  const rows: [label: string, value: string | null][] = [
    [text.client, snapshot.clientName],
    [isPickup ? text.contact : text.recipient, snapshot.recipientName],
    [
      text.address,
      snapshot.addressText
        ? `${snapshot.addressText} ${snapshot.postalCode}`
        : text.notRecorded,
    ],
    [text.pin, pin && formatCoordinates(pin)],
    [text.instruction, snapshot.instructionLabel],
    [text.boxes, String(proof.pickedBoxes?.length ?? snapshot.boxCount)],
    [text.boxCodes, listBoxCodes(proof).join(', ')],
    [text.weight, snapshot.weightLb > 0 ? `${snapshot.weightLb} lb` : null],
    [text.time, formatTimestamp(proof.at, document)],
    [isPickup ? text.handedOverBy : text.receivedBy, proof.receiverName],
    [proof.isOfficeProof ? text.officeAuthor : text.driver, proof.authorName],
    [text.route, String(proof.routeNumber)],
    [text.reason, proof.reason],
    [text.note, proof.note],
    [text.position, formatPosition(proof) ?? text.notRecorded],
    [text.distance, proof.distanceM === null ? null : `${proof.distanceM} m`],
  ];
  return {
    table: {
      widths: [140, 364],
      body: rows.flatMap(([label, value]) =>
        value ? [[{text: label, color: PDF_COLORS.muted}, {text: value}]] : [],
      ),
    },
    layout: DETAIL_LAYOUT,
    margin: [0, 18],
  };
}

async function buildImageColumns(
  image: FileResult | null,
  label: string,
  text: ProofPdfText,
): Promise<Content[]> {
  if (!image) {
    return [];
  }
  const dataUrl = await createImageDataUrl(image);
  return [
    [
      {text: label, color: PDF_COLORS.muted, marginBottom: 6},
      dataUrl
        ? {image: dataUrl, fit: IMAGE_SIZE}
        : {text: text.unreadableImage, italics: true},
    ],
  ];
}

/** @public The worker imports it by name. */
export async function renderProofPdf(
  document: ProofDocument,
): Promise<Uint8Array> {
  const {locale, proof, photo, signature} = document;
  const text = PROOF_PDF_TEXT[locale];
  return renderPdf({
    info: {title: `${text.title[proof.kind]} ${proof.snapshot.trackingCode}`},
    language: locale,
    pageSize: 'LETTER',
    pageMargins: PAGE_MARGIN,
    defaultStyle: {fontSize: 11, color: PDF_COLORS.text},
    content: [
      buildHeading(document, text),
      buildDetails(document, text),
      {
        columns: [
          ...(await buildImageColumns(photo, text.photo, text)),
          ...(await buildImageColumns(signature, text.signature, text)),
        ],
        columnGap: 16,
        unbreakable: true,
      },
    ],
    footer: {
      text: `${proof.id} · ${text.uploadedAt}: ${formatTimestamp(proof.uploadedAt, document)}`,
      fontSize: 8,
      color: PDF_COLORS.muted,
      margin: [PAGE_MARGIN, 12],
    },
  });
}

export default defineWorkerTask(import.meta.url, renderProofPdf);
