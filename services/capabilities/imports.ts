import type {Unsubscribe} from './system';

/** A file from a picker or from another app. */
export type IncomingFile = {
  name: string;
  /** On Android, possibly a `content:` URI, which can only be read in order. */
  uri: string;
  size?: number;
  modifiedAtMs?: number;
  /** True for a copy made for this app, which the receiver must remove. */
  isTemporary: boolean;
};

export type LibraryAsset = {
  /** Also a URI that expo-image can show. */
  assetId: string;
  name: string;
  kind: 'photo' | 'video';
  createdAtMs?: number;
};

export type ImportSource = IncomingFile | LibraryAsset;

export type LibraryAlbum = {id: string; title: string; assetCount: number};

/** A cancelled picker resolves to an empty list. */
export type Pickers = {
  /** False on Android, whose photo picker removes GPS from the files. */
  photoPickerKeepsLocation: boolean;
  pickPhotos(): Promise<IncomingFile[]>;
  pickFiles(): Promise<IncomingFile[]>;
};

/** Every call rejects without the `photos` permission. */
export type PhotoLibrary = {
  /** The albums that are not empty. */
  listAlbums(): Promise<LibraryAlbum[]>;
  /** Photos and videos, newest first; without `albumId`, of the whole library. */
  listAssets(query: {
    albumId?: string;
    limit?: number;
  }): Promise<LibraryAsset[]>;
  /** The library's own file, after downloading it if needed. Read-only. */
  getFileUri(assetId: string): Promise<string>;
};

export type ShareListener = {
  /** `files` is empty when only text or a link was shared. */
  onShare: (files: IncomingFile[]) => void;
  onError: (error: unknown) => void;
};

export type ImportCapabilities = {
  pickers: Pickers;
  photoLibrary: PhotoLibrary;
  /** Delivers each share once, including the one that launched the app. */
  subscribeToShares: (listener: ShareListener) => Unsubscribe;
  /** Prevents the automatic screen lock, which would suspend an import. */
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
};
