import {
  DomainError,
  importEndpoints,
  pageQuerySchema,
  PORTAL_PATH,
  type ImportOptions,
  type UnsavedRow,
} from '@tramo/domain';
import {createUpload} from '../../imports/createUpload.ts';
import {renderImportTemplate} from '../../imports/renderImportTemplate.ts';
import {
  getUpload,
  listUploads,
  type Upload,
} from '../../imports/uploadQueries.ts';
import {readMultipartBody} from '../../platform/http/readRequest.ts';
import type {PageFormat} from '../pages/createPageFormat.ts';
import type {Banner, Figure, Row} from '../pages/pageParts.ts';
import {parseFields, reportRefusal} from './forms.ts';
import {
  buildNextHref,
  defineDownload,
  readId,
  sendPortalPage,
  sendReport,
  type PortalPage,
  type PortalRequest,
  type ReportView,
} from './portalPage.ts';

const uploadFormSchema = importEndpoints.create.body.pick({
  serviceDate: true,
  defaultType: true,
  sheetName: true,
});

const STATE_APPEARANCES = {
  review: {tone: 'brand', icon: 'clock'},
  saved: {tone: 'success', icon: 'check'},
  discarded: {tone: 'danger', icon: 'alert'},
} as const;

interface UploadForm {
  options: ImportOptions;
  banner?: Banner;
  /** The choices for a workbook with several sheets. */
  sheetNames?: unknown;
}

function describeState(
  {text}: PageFormat,
  {state, rows, savedCount, undoneCount}: Upload,
): Banner {
  const message = text.uploads.stateHint[state];
  const keptCount = savedCount - undoneCount;
  if (state !== 'saved' || keptCount === rows) {
    return {
      ...STATE_APPEARANCES[state],
      title: text.uploads.state[state],
      message,
    };
  }
  return {
    tone: 'warning',
    icon: 'alert',
    title:
      keptCount > 0 ? text.uploads.partlySaved : text.uploads.state.discarded,
    message,
  };
}

function buildUploadRow(format: PageFormat, upload: Upload): Row {
  const {title, tone} = describeState(format, upload);
  return {
    href: `${PORTAL_PATH}/uploads/${upload.id}`,
    title: upload.fileName,
    details: [
      format.formatTimestamp(upload.createdAt),
      `${format.text.uploads.rowCount}: ${format.formatCount(upload.rows)}`,
    ],
    badge: {label: title, tone},
  };
}

function describeReason(
  {text}: PageFormat,
  {code, field}: UnsavedRow['reasons'][number],
): string {
  const {reasons, otherFields, missingValue, invalidValue} = text.uploads;
  const descriptions: Partial<Record<typeof code, string>> = reasons;
  const fieldLabels = {...text.shipmentField, ...otherFields};
  return (
    descriptions[code] ??
    `${field && fieldLabels[field]}: ${code === 'required' ? missingValue : invalidValue}`
  );
}

function buildUnsavedRow(
  format: PageFormat,
  {fileRow, trackingCode, reasons}: UnsavedRow,
): Row {
  return {
    title: format.text.uploads.formatRow(fileRow),
    details: [
      trackingCode ?? '',
      reasons.map(reason => describeReason(format, reason)).join('. '),
    ],
  };
}

function buildCounts(
  {text: {uploads: text}, formatCount}: PageFormat,
  {state, rows, savedCount, undoneCount}: Upload,
): Figure[] {
  const figures: Figure[] = [
    {value: formatCount(rows), label: text.rowCount, tone: 'brand'},
  ];
  if (state === 'saved') {
    figures.push(
      {value: formatCount(savedCount), label: text.savedCount, tone: 'success'},
      {
        value: formatCount(rows - savedCount),
        label: text.unsavedCount,
        tone: 'warning',
      },
    );
  }
  if (undoneCount > 0) {
    figures.push({
      value: formatCount(undoneCount),
      label: text.undoneCount,
      tone: 'danger',
    });
  }
  return figures;
}

function getDefaultOptions({company}: PortalRequest): ImportOptions {
  return {serviceDate: company.today, defaultType: 'delivery'};
}

async function showUploads(
  portalRequest: PortalRequest,
  form: UploadForm = {options: getDefaultOptions(portalRequest)},
): Promise<void> {
  const {context, client, format, request} = portalRequest;
  const {items, nextCursor} = await listUploads(
    context,
    client.id,
    parseFields(pageQuerySchema, request.query),
  );
  sendPortalPage<ReportView & UploadForm>(portalRequest, 'uploads', 'uploads', {
    ...form,
    title: format.text.tabs.uploads,
    subtitle: format.text.uploads.subtitle,
    lists: [
      {
        title: format.text.uploads.listTitle,
        rows: items.map(upload => buildUploadRow(format, upload)),
      },
    ],
    nextHref: buildNextHref(request, nextCursor),
  });
}

async function submitUpload(portalRequest: PortalRequest): Promise<void> {
  const {context, client, format, request, response} = portalRequest;
  const {mediaStore} = context.dependencies;
  let options = getDefaultOptions(portalRequest);
  try {
    const file = await readMultipartBody(
      request,
      response,
      importEndpoints.create.maxFileBytes,
      mediaStore,
    );
    options = {...options, ...parseFields(uploadFormSchema, request.body)};
    const uploadId = await createUpload(
      context,
      {...options, clientId: client.id},
      file,
    );
    response.redirect(303, `${PORTAL_PATH}/uploads/${uploadId}`);
  } catch (error) {
    await showUploads(portalRequest, {
      options,
      banner: reportRefusal(response, format.text, error),
      sheetNames: error instanceof DomainError && error.details.sheetNames,
    });
  } finally {
    if (request.file) {
      await mediaStore.discardTemporaryFile(request.file.path);
    }
  }
}

async function showUpload(portalRequest: PortalRequest): Promise<void> {
  const {context, client, format, request} = portalRequest;
  const upload = await getUpload(context, client.id, readId(request));
  sendReport(portalRequest, 'uploads', {
    title: upload.fileName,
    subtitle: format.formatTimestamp(upload.createdAt),
    banner: describeState(format, upload),
    figures: buildCounts(format, upload),
    lists: [
      {
        title: format.text.uploads.unsavedRows,
        rows: upload.unsavedRows.map(row => buildUnsavedRow(format, row)),
      },
    ],
  });
}

export const uploadPages: PortalPage[] = [
  {method: 'get', path: '/uploads', handleRequest: showUploads},
  {
    method: 'post',
    path: '/uploads',
    isQueued: true,
    handleRequest: submitUpload,
  },
  {method: 'get', path: '/uploads/:id', handleRequest: showUpload},
  defineDownload('/import-template', ({context}) =>
    renderImportTemplate(context),
  ),
];
