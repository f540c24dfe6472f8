import {
  countDeliveredBoxes,
  formatInUnit,
  getCoordinates,
  groupPickedBoxes,
  isBoxDelivered,
  prorateMeasure,
  SYSTEM_UNITS,
  translateFailureReason,
  type LatLng,
  type PickedBox,
  type Proof,
} from '@tramo/domain';
import type {Content} from 'pdfmake/interfaces.js';
import {CASH_TEXT, describeCollection} from '../../../billing/cash/cashText.ts';
import {getLocaleTag} from '../../../platform/documents/pdfStyle.ts';
import type {StoredImage} from '../../media/readMediaFile.ts';
import {
  buildDetailTable,
  buildImageColumns,
  formatTimestamp,
  renderEvidence,
  type EvidenceDocument,
} from './evidenceLayout.ts';
import {PROOF_PDF_TEXT, type ProofPdfText} from './proofPdfText.ts';

type DetailRow = [label: string, value: string | null];

interface ProofDocument extends EvidenceDocument {
  proof: Proof;
  photo: StoredImage | null;
  signature: StoredImage | null;
}

function formatCoordinates({lat, lng}: LatLng): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

function formatWeight({proof, company, locale}: ProofDocument): string {
  const {weightLb, boxCount} = proof.snapshot;
  return formatInUnit(
    prorateMeasure(weightLb, countDeliveredBoxes(proof), boxCount),
    SYSTEM_UNITS[company.unitSystem].weightLb,
    getLocaleTag(locale, company.country),
  );
}

function formatPosition({lat, lng, accuracyM}: Proof): string | null {
  if (lat === null || lng === null) {
    return null;
  }
  const accuracy = accuracyM === null ? '' : ` (±${Math.round(accuracyM)} m)`;
  return formatCoordinates({lat, lng}) + accuracy;
}

function buildDeliveredBoxRows(
  {proof, locale}: ProofDocument,
  text: ProofPdfText,
): DetailRow[] {
  const {boxes, boxCount} = proof.snapshot;
  const deliveredBoxes = boxes.filter(box => isBoxDelivered(box, proof));

  function joinBarcodes(boxIds: string[]): string {
    return boxes
      .filter(box => boxIds.includes(box.id))
      .map(box => box.barcode)
      .join(', ');
  }

  const refusals = proof.undeliveredBoxes.map(
    ({boxId, reason}) =>
      `${joinBarcodes([boxId])} (${translateFailureReason(reason, locale)})`,
  );
  return [
    [
      text.boxes,
      refusals.length > 0
        ? `${countDeliveredBoxes(proof)} ${text.of} ${boxCount}`
        : String(boxCount),
    ],
    [text.boxCodes, deliveredBoxes.map(box => box.barcode).join(', ')],
    [text.undeliveredBoxes, refusals.join(', ')],
    [text.scannedBoxes, joinBarcodes(proof.scannedBoxIds)],
    [text.unreadableBoxes, joinBarcodes(proof.unreadableBoxIds)],
  ];
}

/** Lists the codes that the driver scanned. */
function buildPickedBoxRows(
  pickedBoxes: PickedBox[],
  snapshot: Proof['snapshot'],
  text: ProofPdfText,
): DetailRow[] {
  function joinCodes(boxes: PickedBox[]): string {
    return boxes.map(({code}) => code ?? text.notScanned).join(', ');
  }

  const {collectedBoxes, extraBoxes, missingBarcodes} = groupPickedBoxes(
    pickedBoxes,
    snapshot.boxes,
  );
  return [
    [text.boxes, String(pickedBoxes.length)],
    [text.boxCodes, joinCodes(collectedBoxes)],
    [text.extraBoxes, joinCodes(extraBoxes)],
    [text.missingBoxes, missingBarcodes.join(', ')],
  ];
}

function buildDetails(document: ProofDocument, text: ProofPdfText): Content {
  const {proof} = document;
  const {snapshot} = proof;
  const isPickup = snapshot.type === 'pickup';
  const pin = getCoordinates(snapshot);
  return buildDetailTable([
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
    ...(proof.pickedBoxes
      ? buildPickedBoxRows(proof.pickedBoxes, snapshot, text)
      : buildDeliveredBoxRows(document, text)),
    [text.weight, snapshot.weightLb > 0 ? formatWeight(document) : null],
    [text.time, formatTimestamp(proof.at, document)],
    [text.delivery, proof.isLeftAtDoor ? text.leftAtDoor : null],
    [isPickup ? text.handedOverBy : text.receivedBy, proof.receiverName],
    [proof.isOfficeProof ? text.officeAuthor : text.driver, proof.authorName],
    [text.route, String(proof.routeNumber)],
    [
      text.reason,
      proof.reason && translateFailureReason(proof.reason, document.locale),
    ],
    [
      CASH_TEXT[document.locale].payment,
      proof.collection &&
        describeCollection(
          proof.collection,
          document.locale,
          document.company.country,
        ),
    ],
    [text.note, proof.note],
    [text.erased, proof.erasedPart ? text.erasedPart[proof.erasedPart] : null],
    [text.position, formatPosition(proof) ?? text.notRecorded],
    [text.distance, proof.distanceM === null ? null : `${proof.distanceM} m`],
  ]);
}

export async function renderProofPdf(
  document: ProofDocument,
): Promise<Uint8Array> {
  const {locale, proof, photo, signature} = document;
  const text = PROOF_PDF_TEXT[locale];
  return renderEvidence(document, {
    title: text.title[proof.kind],
    subtitle: proof.snapshot.trackingCode,
    warning: proof.status === 'applied' ? null : text.status[proof.status],
    content: [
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
    footer: `${proof.id} · ${text.uploadedAt}: ${formatTimestamp(proof.uploadedAt, document)}`,
  });
}
