export type FileType = 'csv' | 'json';

export type PickedFile = {
  name: string;
  /** Known before the file is read, so that an oversized file can be refused. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
};

/** Text that is written as UTF-8 one chunk at a time, so that it need not be in memory at once. */
export type TextChunks = Iterable<string> | AsyncIterable<string>;

export type ShareRequest = { name: string; type: FileType; chunks: TextChunks };

export type StoredFile = { name: string; byteCount: number };

/** A directory that persists with the app's data. */
export type FileDirectory = {
  /** Sorted by name. */
  listFiles(): Promise<StoredFile[]>;
  readBytes(name: string): Promise<Uint8Array>;
  /** Atomic: a failed write leaves no partial file and keeps an existing one. */
  writeFile(name: string, chunks: TextChunks): Promise<void>;
  deleteFile(name: string): Promise<void>;
};

/** Every method rejects on an I/O error. */
export type Files = {
  /** Offers every file, because providers mislabel CSV. Resolves with null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /**
   * Writes a temporary file, opens the share sheet, and removes the file when the sheet closes.
   * iOS does not report whether the file was saved or the sheet was cancelled.
   */
  shareFile(request: ShareRequest): Promise<void>;
  /** Removes the copies of picked files, and shared files that a crash left. Runs at launch. */
  clearTemporaryFiles(): Promise<void>;
  backups: FileDirectory;
};
