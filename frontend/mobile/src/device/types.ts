/** A file in a cache directory, which the OS may clear at any time. */
export interface PickedFile {
  uri: string;
  /** Empty for a photo. */
  fileName: string;
  contentType: string;
  byteCount: number;
}

/** Photos are JPEGs that are already shrunk for upload. */
export interface Camera {
  /** Prompts the user unless they have already decided. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to `null` when the user cancels. */
  takePhoto(): Promise<PickedFile | null>;
  /** The result of a `takePhoto` call during which Android killed the app, if there was one. */
  recoverPhoto(): Promise<PickedFile | null>;
  /** Opens the system photo picker, which needs no permission. */
  pickPhotos(): Promise<PickedFile[]>;
}

export interface DocumentPicker {
  pickFiles(): Promise<PickedFile[]>;
  /** Resolves to the file's content, or to `null` when the user cancels. */
  pickTextFile(maxByteCount: number): Promise<string | null>;
}

export interface DevicePosition {
  latitude: number;
  longitude: number;
  accuracyMeters: number | null;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<PermissionState>;
  /** Prompts the user unless they have already decided. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Waits for a GPS fix. Resolves to `null` without permission, with location off or on timeout. */
  getCurrentPosition(): Promise<DevicePosition | null>;
  /** A fix from the last minute, without waiting for a new one. */
  getRecentPosition(): Promise<DevicePosition | null>;
}

export interface SharedFile {
  /** The name that the receiving app sees. */
  fileName: string;
  contentType?: string;
}

/** Opens the system share sheet, which also previews, saves and prints. */
export interface Sharing {
  /** A string `content` is written as UTF-8. */
  shareContent(file: SharedFile & { content: string | Uint8Array }): Promise<void>;
  shareFile(file: SharedFile & { uri: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
