import {
  countDeliveredBoxes,
  PORTAL_PATH,
  translateFailureReason,
  type Handover,
  type Proof,
  type ShipmentDetail,
} from '@tramo/domain';
import {listHandoversOfShipment} from '../../operations/handovers/handoverQueries.ts';
import {RECEIPT_TEXT} from '../../operations/handovers/receipt/receiptText.ts';
import {readMediaFile} from '../../operations/media/readMediaFile.ts';
import {PROOF_PDF_TEXT} from '../../operations/proofs/pdf/proofPdfText.ts';
import {getShipmentDetail} from '../../operations/shipments/getShipmentDetail.ts';
import type {PageFormat} from '../pages/createPageFormat.ts';
import type {Fact, Link} from '../pages/pageParts.ts';
import {
  buildTimeline,
  describeWindow,
  STATUS_APPEARANCES,
} from '../pages/shipmentParts.ts';
import {
  readId,
  sendPortalPage,
  type PortalPage,
  type PortalRequest,
} from './portalPage.ts';

/** A proof, or a handover at the counter. */
interface Evidence {
  title: string;
  facts: Fact[];
  images: Link[];
  href: string;
}

function listImages(
  ...images: [label: string, mediaUrl: string | null][]
): Link[] {
  return images.flatMap(([label, mediaUrl]) =>
    mediaUrl ? {label, href: PORTAL_PATH + mediaUrl} : [],
  );
}

function describeProof(
  {locale, formatTimestamp}: PageFormat,
  proof: Proof,
): Evidence {
  const text = PROOF_PDF_TEXT[locale];
  const deliveredPart = `${countDeliveredBoxes(proof)} ${text.of} ${proof.snapshot.boxCount}`;
  return {
    title: text.title[proof.kind],
    facts: [
      [text.time, formatTimestamp(proof.occurredAt)],
      [
        proof.kind === 'picked' ? text.handedOverBy : text.receivedBy,
        proof.receiverName,
      ],
      [text.delivery, proof.isLeftAtDoor ? text.leftAtDoor : null],
      [text.boxes, proof.undeliveredBoxes.length > 0 ? deliveredPart : null],
      [
        text.reason,
        proof.reason && translateFailureReason(proof.reason, locale),
      ],
      [proof.isOfficeProof ? text.officeAuthor : text.driver, proof.authorName],
    ],
    images: listImages(
      [text.photo, proof.photoUrl],
      [text.signature, proof.signatureUrl],
    ),
    href: `${PORTAL_PATH}/proofs/${proof.id}/pdf`,
  };
}

function describeHandover(
  {locale, formatTimestamp}: PageFormat,
  handover: Handover,
): Evidence {
  const text = PROOF_PDF_TEXT[locale];
  return {
    title: RECEIPT_TEXT[locale].title[handover.recipientType],
    facts: [
      [text.time, formatTimestamp(handover.at)],
      [text.receivedBy, handover.receiverName],
    ],
    images: listImages([text.signature, handover.signatureUrl]),
    href: `${PORTAL_PATH}/handovers/${handover.id}/pdf`,
  };
}

function listFacts(format: PageFormat, shipment: ShipmentDetail): Fact[] {
  const {text, formatDates, formatWeight, formatAmount} = format;
  const {collectAmount, collectedAmount, collectCurrency, weightLb} = shipment;
  const labels = text.shipmentField;
  return [
    [labels.recipientName, shipment.recipientName],
    [labels.phone, shipment.phone],
    [labels.addressText, `${shipment.addressText} ${shipment.postalCode}`],
    [
      labels.serviceDate,
      [formatDates(shipment.serviceDate), describeWindow(format, shipment)]
        .filter(Boolean)
        .join(', '),
    ],
    [labels.boxCount, String(shipment.boxCount)],
    [labels.weightLb, weightLb > 0 ? formatWeight(weightLb) : null],
    [
      labels.collectAmount,
      collectAmount && formatAmount(collectAmount, collectCurrency),
    ],
    [
      text.shipments.collectedAmount,
      collectedAmount && formatAmount(collectedAmount, collectCurrency),
    ],
    [labels.notes, shipment.notes],
  ];
}

function listLinks(
  {text}: PageFormat,
  {trackingUrl, remainderOf, remainders}: ShipmentDetail,
): Link[] {
  return [
    trackingUrl === null
      ? null
      : {label: text.shipments.trackingPage, href: trackingUrl},
    remainderOf && {
      label: text.shipments.formatOriginal(remainderOf.trackingCode),
      href: `${PORTAL_PATH}/shipments/${remainderOf.id}`,
    },
    ...remainders.map(({id, trackingCode}) => ({
      label: text.shipments.formatRemainder(trackingCode),
      href: `${PORTAL_PATH}/shipments/${id}`,
    })),
  ].filter(link => link !== null);
}

async function showShipment(portalRequest: PortalRequest): Promise<void> {
  const {context, format, request} = portalRequest;
  const shipment = await getShipmentDetail(context, readId(request));
  const {id, type, trackingCode, clientStatus, proofs} = shipment;
  const handovers = (await listHandoversOfShipment(context, id)).filter(
    ({items}) => items.some(item => item.shipmentId === id && !item.isVoided),
  );

  sendPortalPage(portalRequest, 'shipments', 'shipment', {
    title: trackingCode,
    subtitle: format.text.shipmentType[type],
    banner: {
      ...STATUS_APPEARANCES[clientStatus],
      title: format.text.status[clientStatus],
    },
    evidence: [
      ...handovers.map(handover => describeHandover(format, handover)),
      ...proofs.toReversed().map(proof => describeProof(format, proof)),
    ],
    timeline: buildTimeline(format, shipment),
    facts: listFacts(format, shipment),
    links: listLinks(format, shipment),
  });
}

async function sendImage({
  context,
  request,
  response,
}: PortalRequest): Promise<void> {
  const {mediaType, bytes} = await readMediaFile(context, readId(request));
  response.type(mediaType).send(bytes);
}

export const shipmentPages: PortalPage[] = [
  {method: 'get', path: '/shipments/:id', handleRequest: showShipment},
  {method: 'get', path: '/media/:id', handleRequest: sendImage},
];
