import type {PdfRenderer} from './media';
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
  /** Rejects with a `UserFacingError` if one of the files cannot be read. */
  pickPhotos(): Promise<IncomingFile[]>;
  /** Files of any type. */
  pickFiles(): Promise<IncomingFile[]>;
};

/** Listing and reading reject without the `photos` permission. */
export type PhotoLibrary = {
  /** True if the permission covers only the photos that the user selected. */
  isAccessLimited(): Promise<boolean>;
  /** The albums that are not empty. iOS reveals none under limited access. */
  listAlbums(): Promise<LibraryAlbum[]>;
  /** Photos and videos, newest first; without `albumId`, of the whole library. */
  listAssets(query: {
    albumId?: string;
    limit?: number;
  }): Promise<LibraryAsset[]>;
  /** Downloads the asset if needed. The file is read-only unless temporary. */
  getFile(asset: LibraryAsset): Promise<IncomingFile>;
  /**
   * Adds a copy of a photo or video, with its metadata. `uri` must end in the
   * format's extension. Rejects without the `libraryWrite` permission.
   */
  saveFile(uri: string): Promise<void>;
};

export type ShareListener = {
  /**
   * `text` is whatever links and text came with `files`, one on each line, or
   * ''. `files` is empty when nothing else was shared.
   */
  onShare: (files: IncomingFile[], text: string) => void;
  onError: (error: unknown) => void;
};

export type ImportCapabilities = {
  pickers: Pickers;
  photoLibrary: PhotoLibrary;
  pdfs: PdfRenderer;
  /** A temporary copy of the clipboard's picture. Null if it holds none. */
  pasteImage: () => Promise<IncomingFile | null>;
  /** Delivers each share once, including the one that launched the app. */
  subscribeToShares: (listener: ShareListener) => Unsubscribe;
  /** Prevents the automatic screen lock, which would suspend an import. */
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
};
