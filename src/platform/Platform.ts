import type {ComponentType} from 'react';
import type {Billing} from './Billing';
import type {CameraProps, Permissions} from './Camera';
import type {DocumentPicker, PdfRenderer, ShareSheet} from './Documents';
import type {FileSystem} from './FileSystem';
import type {Cropper, ImagePicker} from './Photo';
import type {Sqlite} from './Sqlite';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkStatus {
  /**
   * Calls `listener` with the current state, possibly asynchronously, and on each change. Returns the unsubscribe
   * function. A connected device may still be unable to reach the server.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Everything that the app needs from the device. An entry point builds it and passes it to `App`. */
export interface Platform {
  /** Absolute base URL of the API, without a trailing slash. It may have a path prefix. */
  apiUrl: string;
  Camera: ComponentType<CameraProps>;
  imagePicker: ImagePicker;
  cropper: Cropper;
  permissions: Permissions;
  fileSystem: FileSystem;
  sqlite: Sqlite;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  shareSheet: ShareSheet;
  pdfRenderer: PdfRenderer;
  documentPicker: DocumentPicker;
  billing: Billing;
  /** The views of adapters that draw their own. `App` renders it after the navigator, inside the theme. */
  Overlay?: ComponentType;
}
