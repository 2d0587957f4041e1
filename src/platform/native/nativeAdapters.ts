import type {Platform} from '../Platform';
import {NativeCamera} from './NativeCamera';
import {nativeCropper} from './nativeCropper';
import {
  nativeDocumentPicker,
  nativePdfRenderer,
  nativeShareSheet,
} from './nativeDocuments';
import {nativeFileSystem} from './nativeFileSystem';
import {nativeImagePicker} from './nativeImagePicker';
import {nativeKeyValueStorage} from './nativeKeyValueStorage';
import {nativeNetworkStatus} from './nativeNetworkStatus';
import {nativePermissions} from './nativePermissions';
import {nativeSqlite} from './nativeSqlite';

/** The part of the platform that debug and release builds share. */
export const nativeAdapters: Omit<Platform, 'apiUrl' | 'billing'> = {
  Camera: NativeCamera,
  imagePicker: nativeImagePicker,
  cropper: nativeCropper,
  permissions: nativePermissions,
  fileSystem: nativeFileSystem,
  sqlite: nativeSqlite,
  keyValueStorage: nativeKeyValueStorage,
  networkStatus: nativeNetworkStatus,
  shareSheet: nativeShareSheet,
  pdfRenderer: nativePdfRenderer,
  documentPicker: nativeDocumentPicker,
};
