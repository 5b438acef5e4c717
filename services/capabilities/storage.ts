export type SqlValue = string | number | null;
export type SqlParameter = SqlValue | Uint8Array;

export type SqlConnection = {
  /** Runs a script of one or more statements without parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(statement: string, parameters: SqlParameter[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
};

/** The files behind `openDatabase`, by name. They may be damaged, but not open. */
export type DatabaseFiles = {
  /** SQLite's own name for the file, as `VACUUM INTO` takes it. */
  getPath(fileName: string): string;
  /** Null for a missing database. An open one is accepted. */
  getSize(fileName: string): Promise<number | null>;
  /** Moves the journals too, and replaces the destination and its journals. */
  move(sourceName: string, destinationName: string): Promise<void>;
  /** Removes the journals too, and accepts a missing database. */
  remove(fileName: string): Promise<void>;
};

export type FileInfo = {size: number; modifiedAtMs: number};
export type ByteRange = {offset: number; length: number};

/** Local files, addressed by percent-encoded URI with no trailing slash. */
export type FileStore = {
  documentUri: string;
  /** The system may empty this directory while the app is closed. */
  cacheUri: string;
  /** Null when no file exists at `uri`. */
  getInfo(uri: string): Promise<FileInfo | null>;
  /** The decoded names of a directory's entries, in any order. */
  listNames(directoryUri: string): Promise<string[]>;
  /** Creates missing parents too, and accepts an existing directory. */
  createDirectory(uri: string): Promise<void>;
  /** A `range` that passes the end of the file gives the bytes that exist. */
  readBytes(uri: string, range?: ByteRange): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** `write`, `copy` and `move` replace an existing destination file. */
  write(uri: string, content: Uint8Array | string): Promise<void>;
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Removes a file or a whole directory, and accepts a missing one. */
  remove(uri: string): Promise<void>;
  /** Streams the file through SHA-256 and returns lower-case hex. */
  computeHash(uri: string): Promise<string>;
  getFreeBytes(): Promise<number>;
};

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type StorageCapabilities = {
  openDatabase: (fileName: string) => Promise<SqlConnection>;
  databaseFiles: DatabaseFiles;
  /** A random UUID. */
  createId: () => string;
  files: FileStore;
  preferences: KeyValueStore;
};
