import {assertCanAddUpload, type NewImport} from '@tramo/domain';
import {computeFileDigest} from '../platform/computeFileDigest.ts';
import type {RequestContext} from '../platform/context.ts';
import type {UploadedFile} from '../platform/http/readRequest.ts';
import {createImport} from './createImport.ts';
import {enqueueImportRequest} from './enqueueImportRequest.ts';
import {listOpenUploadsOfClient} from './uploadQueries.ts';

/** Returns the import's id. A form has no idempotency key, so a repeated upload gets the id of the first. */
export async function createUpload(
  context: RequestContext,
  upload: NewImport,
  file: UploadedFile,
): Promise<string> {
  const fileHash = await computeFileDigest(file.path);
  const openUploads = await listOpenUploadsOfClient(context, upload, fileHash);
  const sameUpload = openUploads.find(({isSameUpload}) => isSameUpload);
  if (sameUpload) {
    return sameUpload.id;
  }
  assertCanAddUpload(openUploads.length);
  const batch = await enqueueImportRequest(context, () =>
    createImport(context, upload, file),
  );
  // Open Dashboards read again, and announce the upload.
  context.dependencies.changePublisher.publishChange({
    companyId: context.companyId,
    message: {type: 'shipments_changed'},
  });
  return batch.id;
}
