import {
  addDays,
  dateSchema,
  idSchema,
  PORTAL_PATH,
  requireRecord,
  type MissingBox,
} from '@tramo/domain';
import {z} from 'zod';
import {
  listClientManifests,
  listExpectedBoxes,
  listExtraBoxes,
  type ClientManifest,
} from '../../operations/warehouse/manifestQueries.ts';
import type {PageFormat} from '../pages/createPageFormat.ts';
import type {Row} from '../pages/pageParts.ts';
import {buildQueryString} from '../pages/sendPage.ts';
import {parseFields} from './forms.ts';
import {
  readDate,
  sendReport,
  type PortalPage,
  type PortalRequest,
} from './portalPage.ts';

const LISTED_DAY_COUNT = 14;

const manifestKeySchema = z.object({
  date: dateSchema,
  importId: idSchema.nullable().default(null),
});

function buildManifestRow(format: PageFormat, manifest: ClientManifest): Row {
  const {formatDates, formatCount} = format;
  const {
    date,
    importId,
    fileName,
    expectedBoxCount,
    receivedBoxCount,
    missingBoxCount,
  } = manifest;
  const text = format.text.manifests;
  return {
    href: `${PORTAL_PATH}/manifests/report${buildQueryString({date, importId: importId ?? undefined})}`,
    title: fileName ?? text.enteredByHand,
    details: [
      formatDates(date),
      text.formatProgress(
        formatCount(receivedBoxCount),
        formatCount(expectedBoxCount),
      ),
    ],
    badge:
      missingBoxCount > 0
        ? {
            label: text.formatShortage(formatCount(missingBoxCount)),
            tone: 'warning',
          }
        : {label: text.complete, tone: 'success'},
  };
}

function buildBoxRow(
  {text}: PageFormat,
  {trackingCode, recipientName, barcode, number, boxCount}: MissingBox,
): Row {
  return {
    title: trackingCode,
    details: [
      recipientName,
      `${text.manifests.formatBox(number, boxCount)} · ${barcode}`,
    ],
  };
}

async function showManifests(portalRequest: PortalRequest): Promise<void> {
  const {context, client, format} = portalRequest;
  const lastDate = readDate(portalRequest);
  const firstDate = addDays(lastDate, 1 - LISTED_DAY_COUNT);
  const manifests = await listClientManifests(
    context,
    client.id,
    firstDate,
    lastDate,
  );
  sendReport(portalRequest, 'manifests', {
    title: format.text.tabs.manifests,
    subtitle: format.formatDates(firstDate, lastDate),
    dateField: {label: format.text.manifests.lastDate, value: lastDate},
    lists: [
      {
        rows: manifests.map(manifest => buildManifestRow(format, manifest)),
        emptyText: format.text.manifests.empty,
      },
    ],
    nextHref: buildQueryString({date: addDays(firstDate, -1)}),
  });
}

async function showReceivingReport(
  portalRequest: PortalRequest,
): Promise<void> {
  const {context, client, format, request} = portalRequest;
  const {formatCount, formatDates} = format;
  const text = format.text.manifests;
  const {date, importId} = parseFields(manifestKeySchema, request.query);
  const manifests = await listClientManifests(context, client.id, date, date);
  const manifest = requireRecord(
    manifests.find(candidate => candidate.importId === importId),
    'manifest',
    importId ?? date,
  );
  const missingBoxes = await listExpectedBoxes(
    context,
    manifest.incompleteShipmentIds,
  );
  const extraBoxes = (await listExtraBoxes(context, date)).filter(
    box => box.clientId === client.id,
  );

  sendReport(portalRequest, 'manifests', {
    title: manifest.fileName ?? text.enteredByHand,
    subtitle: `${text.report} · ${formatDates(date)}`,
    banner:
      missingBoxes.length === 0
        ? {tone: 'success', icon: 'check', title: text.allReceived}
        : undefined,
    figures: [
      {
        value: formatCount(manifest.expectedBoxCount),
        label: text.expected,
        tone: 'brand',
      },
      {
        value: formatCount(manifest.receivedBoxCount),
        label: text.received,
        tone: 'success',
      },
      {
        value: formatCount(manifest.missingBoxCount),
        label: text.missing,
        tone: 'warning',
      },
    ],
    lists: [
      {
        title: text.missing,
        rows: missingBoxes.map(box => buildBoxRow(format, box)),
      },
      {
        title: text.extra,
        rows: extraBoxes.map(box => buildBoxRow(format, box)),
      },
    ],
  });
}

export const manifestPages: PortalPage[] = [
  {method: 'get', path: '/manifests', handleRequest: showManifests},
  {
    method: 'get',
    path: '/manifests/report',
    handleRequest: showReceivingReport,
  },
];
