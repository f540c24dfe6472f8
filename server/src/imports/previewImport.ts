import {
  summarizeImportRows,
  type Company,
  type ImportSummary,
} from '@tramo/domain';
import {createGeocoder} from '../geocoding/createGeocoder.ts';
import {getWorkerDatabase} from '../platform/workers/getWorkerDatabase.ts';
import type {BatchOptions} from './importQueries.ts';
import {
  listNamedRecords,
  listRowEdits,
  serializeImportRows,
  type RowChunk,
} from './importRowQueries.ts';
import {locateImportRows} from './locateImportRows.ts';
import {
  parseManifest,
  type Manifest,
  type ManifestRequest,
} from './parseManifest.ts';
import {findSavedChoices} from './savedChoiceQueries.ts';
import {validateParsedRows} from './validateImport.ts';

interface PreviewRequest extends Pick<
  ManifestRequest,
  'file' | 'choices' | 'headerRow'
> {
  company: Company;
  options: BatchOptions;
  /** The open batch whose file is read again. Its rows keep their edits. */
  batchId?: string;
}

interface ImportPreview extends Omit<Manifest, 'rows'> {
  rowCount: number;
  rowChunks: RowChunk[];
  summary: ImportSummary;
}

/** Parses, geocodes, validates and serializes a file's rows, so that the main thread has no work per row. It writes nothing. */
export async function previewImport({
  options,
  batchId,
  ...request
}: PreviewRequest): Promise<ImportPreview> {
  const {company} = request;
  const scope = {db: getWorkerDatabase(), companyId: company.id};
  const editedRows = batchId ? await listRowEdits(scope, batchId) : [];
  const {rows: parsedRows, ...manifest} = await parseManifest({
    ...request,
    clientId: options.clientId,
    namedRecords: await listNamedRecords(scope),
    savedChoices: await findSavedChoices(scope, options.clientId),
    editedRows,
  });
  const rows = await locateImportRows(
    {company, dependencies: {geocoder: createGeocoder(scope.db)}},
    parsedRows,
  );
  return {
    ...manifest,
    rowCount: rows.length,
    rowChunks: serializeImportRows(rows, editedRows),
    summary: summarizeImportRows(
      await validateParsedRows(scope, options, rows),
    ),
  };
}
