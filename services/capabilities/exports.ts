import type {ByteRange} from './storage';

/** New bytes, or a range of the plan's source file. */
export type PlanPart = Uint8Array | ByteRange;

/** The content of a file to write. `sourceUri` is null if no part is a range. */
export type BytePlan = {sourceUri: string | null; parts: PlanPart[]};

/** Work on local files that runs off the JavaScript thread, in fixed memory. */
export type FileStreams = {
  /**
   * Writes `plan` from `position` on, creating the file and keeping its other
   * bytes. Rejects if a range passes the end of the source. Calls on separate
   * ranges of one file may overlap.
   */
  writePlan(uri: string, position: number, plan: BytePlan): Promise<void>;
  /** The unsigned CRC-32 that ZIP uses. */
  computeCrc32(uri: string, range: ByteRange): Promise<number>;
};

/** A directory outside the app, valid until the app closes. */
export type ExternalDirectory = {uri: string; name: string};

export type ExternalEntry = {
  name: string;
  isDirectory: boolean;
  /** `size` and `modifiedAtMs` are null where the provider reports none. */
  size: number | null;
  modifiedAtMs: number | null;
};

/**
 * Files that the user chooses. A `path` is relative to the chosen directory at
 * `rootUri`, with "/" between its segments; '' is that directory.
 */
export type ExternalFiles = {
  /** Null when cancelled. */
  pickDirectory(access: 'read' | 'write'): Promise<ExternalDirectory | null>;
  /** Empty for a missing directory. */
  listDirectory(rootUri: string, path: string): Promise<ExternalEntry[]>;
  /** Copies a file to the local `destinationUri`. False for a missing file. */
  readFile(
    rootUri: string,
    path: string,
    destinationUri: string,
  ): Promise<boolean>;
  /** Copies the local `sourceUri`. Creates parents and replaces a file. */
  writeFile(rootUri: string, path: string, sourceUri: string): Promise<void>;
};

export type ExportCapabilities = {
  streams: FileStreams;
  externalFiles: ExternalFiles;
  /** Puts the chosen file at the local `destinationUri`. False when cancelled. */
  pickZipFile: (destinationUri: string) => Promise<boolean>;
};
