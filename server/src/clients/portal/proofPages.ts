import {pipeline} from 'node:stream/promises';
import {createNotFoundError, PORTAL_PATH} from '@tramo/domain';
import {makeZip} from 'client-zip';
import {createReceiptFile} from '../../operations/handovers/receipt/createReceiptFile.ts';
import {createProofFile} from '../../operations/proofs/pdf/createProofFile.ts';
import type {PageFormat} from '../pages/createPageFormat.ts';
import type {Row} from '../pages/pageParts.ts';
import {listDayProofs, type DayProof} from './dayProofQueries.ts';
import {
  defineDownload,
  readDate,
  readId,
  sendReport,
  type PortalPage,
  type PortalRequest,
} from './portalPage.ts';

const MAX_LISTED_PROOF_COUNT = 200;
/** A reader that stalls would otherwise block its client's queue. */
const ARCHIVE_IDLE_TIMEOUT_MS = 60_000;

function buildRow(
  {text, formatTime}: PageFormat,
  {kind, shipmentId, trackingCode, occurredAt}: DayProof,
): Row {
  const badges = {
    delivered: {label: text.status.delivered, tone: 'success'},
    picked: {label: text.status.picked_up, tone: 'success'},
    failed: {label: text.status.attempt_failed, tone: 'danger'},
    handover: {label: text.proofs.handover, tone: 'brand'},
  } as const;
  return {
    href: `${PORTAL_PATH}/shipments/${shipmentId}`,
    title: trackingCode,
    details: [formatTime(new Date(occurredAt))],
    badge: badges[kind],
  };
}

async function showProofs(portalRequest: PortalRequest): Promise<void> {
  const {context, client, format} = portalRequest;
  const text = format.text.proofs;
  const date = readDate(portalRequest);
  const proofs = await listDayProofs(context, client.id, date);
  const archiveLink = {
    label: text.formatDownload(format.formatCount(proofs.length)),
    href: `${PORTAL_PATH}/proofs/archive?date=${date}`,
  };

  sendReport(portalRequest, 'proofs', {
    title: format.text.tabs.proofs,
    subtitle: text.subtitle,
    dateField: {label: text.date, value: date},
    download: proofs.length > 0 ? archiveLink : undefined,
    lists: [
      {
        title:
          proofs.length > MAX_LISTED_PROOF_COUNT
            ? text.formatFirstRows(MAX_LISTED_PROOF_COUNT)
            : undefined,
        rows: proofs
          .slice(0, MAX_LISTED_PROOF_COUNT)
          .map(proof => buildRow(format, proof)),
        emptyText: text.empty,
      },
    ],
  });
}

/** Renders each PDF when the archive asks for it, so that memory does not grow with the day. */
async function* generateProofFiles(
  {context, format}: PortalRequest,
  proofs: DayProof[],
): AsyncGenerator<{name: string; input: Uint8Array}> {
  for (const [index, {id, kind, trackingCode}] of proofs.entries()) {
    const createFile =
      kind === 'handover' ? createReceiptFile : createProofFile;
    const {bytes} = await createFile(context, id, format.locale);
    yield {
      name: `${index + 1}_${trackingCode.replace(/[^\w#-]/g, '_')}.pdf`,
      input: bytes,
    };
  }
}

async function sendArchive(portalRequest: PortalRequest): Promise<void> {
  const {context, client, format, response} = portalRequest;
  const date = readDate(portalRequest);
  const proofs = await listDayProofs(context, client.id, date);
  if (proofs.length === 0) {
    throw createNotFoundError('proof of date', date);
  }

  response
    .attachment(`${format.text.tabs.proofs}-${date}.zip`)
    .setTimeout(ARCHIVE_IDLE_TIMEOUT_MS);
  try {
    await pipeline(
      makeZip(generateProofFiles(portalRequest, proofs)),
      response,
    );
  } catch (error) {
    // The pipeline has closed the connection, so the browser reports a failed download.
    context.dependencies.logger.warn(
      {err: error},
      'The archive of proofs was not completed',
    );
  }
}

export const proofPages: PortalPage[] = [
  {method: 'get', path: '/proofs', handleRequest: showProofs},
  {
    method: 'get',
    path: '/proofs/archive',
    isQueued: true,
    handleRequest: sendArchive,
  },
  defineDownload('/proofs/:id/pdf', ({context, request, format}) =>
    createProofFile(context, readId(request), format.locale),
  ),
  defineDownload('/handovers/:id/pdf', ({context, request, format}) =>
    createReceiptFile(context, readId(request), format.locale),
  ),
];
