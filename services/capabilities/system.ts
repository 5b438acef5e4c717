import type {ColorScheme} from '@/constants/theme';

export type Unsubscribe = () => void;

export type PermissionName =
  'camera' | 'microphone' | 'location' | 'photos' | 'libraryWrite';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type Permissions = {
  /** Never prompts. */
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system still allows a prompt. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
};

export type AppListing = {
  getVersion(): string;
  /** Null while the app config has no store id for this platform. */
  getStoreUrl(): string | null;
  openReviewPage(storeUrl: string): Promise<void>;
  shareMessage(message: string): Promise<void>;
};

export type SystemCapabilities = {
  appListing: AppListing;
  permissions: Permissions;
  /** Themes what the system draws: keyboards, pickers and the map. */
  setColorScheme: (scheme: ColorScheme | 'system') => void;
  /** Opens the share sheet for one file, under the file's own name. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Opens an http or https `url` in the browser, and rejects any other. */
  openLink: (url: string) => Promise<void>;
  /** Android's back button. Only the latest subscriber is called. */
  subscribeToBackButton: (listener: () => void) => Unsubscribe;
};
