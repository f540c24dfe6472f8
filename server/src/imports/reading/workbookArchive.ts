import type {Readable} from 'node:stream';
import {CFB} from '@e965/xlsx';
import {assertImportLimit, DomainError} from '@tramo/domain';
import {fromBufferPromise} from 'yauzl';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const WORKBOOK_ENTRY = /^xl\/|(^|\/)workbook\.xml$/;
/** SheetJS reads an archive with one of these entries as OpenDocument or Numbers. */
const OTHER_FORMAT_ENTRY =
  /^(META-INF\/manifest\.xml|objectdata\.xml)$|\.iwa$/i;
const CELL_TAG = /<(\w+:)?c[\s/>]/g;

interface Archive {
  FileIndex: {name: string; content: Uint8Array; size: number}[];
}

const archives = CFB as {
  read(bytes: Buffer, options: {type: 'buffer'}): Archive;
  write(archive: Archive, options: {type: 'buffer'; fileType: 'zip'}): Buffer;
};

/** It can miss a tag that spans two chunks, which is exact enough for a limit. */
async function countCells(entryStream: Readable): Promise<number> {
  let cellCount = 0;
  for await (const chunk of entryStream.setEncoding('latin1')) {
    cellCount += (chunk as string).match(CELL_TAG)?.length ?? 0;
  }
  return cellCount;
}

/** Bounds an .xlsx archive before SheetJS, which has no limit, inflates it and creates an object for each cell. */
async function listWorkbookEntries(bytes: Buffer): Promise<string[]> {
  const entryNames: string[] = [];
  let inflatedBytes = 0;
  let cellCount = 0;
  try {
    const archive = await fromBufferPromise(bytes);
    for await (const entry of archive.eachEntry()) {
      entryNames.push(entry.fileName);
      inflatedBytes += entry.uncompressedSize;
      assertImportLimit('inflatedMb', inflatedBytes / BYTES_PER_MEGABYTE);
      // The stream fails when an entry is larger than it declares.
      cellCount += await countCells(await archive.openReadStreamPromise(entry));
      assertImportLimit('workbookCellCount', cellCount);
    }
  } catch (error) {
    throw error instanceof DomainError ? error : convertReadError(error);
  }
  if (
    !entryNames.some(name => WORKBOOK_ENTRY.test(name)) ||
    entryNames.some(name => OTHER_FORMAT_ENTRY.test(name))
  ) {
    throw new DomainError(
      'file_unsupported',
      'The archive is not an .xlsx workbook',
    );
  }
  return entryNames;
}

export function convertReadError(error: unknown): DomainError {
  const cause = String(error);
  return new DomainError(
    /password|encrypt/i.test(cause)
      ? 'file_password_protected'
      : 'file_corrupt',
    `The workbook cannot be read: ${cause}`,
  );
}

/** SheetJS finds a sheet by its absolute path only under `xl/`, and elsewhere needs the leading slash removed. */
function removeLeadingSlashes(bytes: Buffer): Buffer {
  const archive = archives.read(bytes, {type: 'buffer'});
  const entry = archive.FileIndex.find(
    ({name}) => name === 'workbook.xml.rels',
  );
  if (entry) {
    const xml = Buffer.from(entry.content).toString();
    entry.content = Buffer.from(xml.replaceAll('Target="/', 'Target="'));
    entry.size = entry.content.length;
  }
  return archives.write(archive, {type: 'buffer', fileType: 'zip'});
}

/** Checks that a ZIP archive is a workbook within the size limit, and returns it in a form that SheetJS reads. */
export async function prepareWorkbookArchive(bytes: Buffer): Promise<Buffer> {
  const entryNames = await listWorkbookEntries(bytes);
  try {
    return entryNames.some(name => name.startsWith('xl/'))
      ? bytes
      : removeLeadingSlashes(bytes);
  } catch (error) {
    throw convertReadError(error);
  }
}
