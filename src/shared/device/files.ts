export interface LocalFile {
  uri: string;
  name: string;
  mediaType: string;
}

/** The system may empty `cache` at any time; `documents` persists. */
export type FileDirectory = 'documents' | 'cache';

export interface FileSystem {
  /** The directories move when iOS updates the app: store file names, never URIs. */
  getUri(directory: FileDirectory, fileName: string): string;
  hasFile(uri: string): Promise<boolean>;
  /** In bytes. */
  getSize(uri: string): Promise<number>;
  readFile(uri: string): Promise<Uint8Array>;
  writeFile(uri: string, bytes: Uint8Array): Promise<void>;
  /** Also succeeds when the file is absent. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every file in `cache`. */
  clearCache(): Promise<void>;
  /** Returns the value that this platform's `FormData` takes for `file`. */
  createUploadPart(file: LocalFile): Blob;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
}

export interface Printer {
  /** Opens the system print dialog and resolves when it closes; call it for one job at a time. */
  printPdf(file: LocalFile): Promise<'printed' | 'canceled'>;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface Sharing {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}
