export interface FileWriter {
  uri: string;
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface FileReader {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

/** A `path` is relative to the private directory. A `uri` is absolute and is never stored. */
export interface FileStore {
  getPrivateUri(path: string): string;
  /** Resolves to the paths of all files in the private directory, at any depth. */
  listPrivateFiles(): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  readPrivateFile(path: string): Promise<Uint8Array | null>;
  /** Writes a temporary file, then moves it to `path`. */
  writePrivateFile(path: string, bytes: Uint8Array): Promise<void>;
  moveToPrivate(sourceUri: string, path: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deletePrivateFile(path: string): Promise<void>;

  /** Creates a file for sharing in the cache, replacing one with the same name. */
  createExportFile(fileName: string): Promise<FileWriter>;
  /** Renames a cached file for sharing and resolves to its new URI. */
  moveToExports(sourceUri: string, fileName: string): Promise<string>;
  /** Opens the system file picker; resolves to a cached copy's URI, or null when cancelled. */
  pickFile(): Promise<string | null>;
  openFile(uri: string): Promise<FileReader>;
  /** Succeeds when the file does not exist. */
  deleteCacheFile(uri: string): Promise<void>;
  /** Deletes exports, picker output and whatever else libraries have cached. */
  clearCache(): Promise<void>;
}
