import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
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
  keyValueStorage: createAsyncStorage('mintgauge'),
  networkStatus: {
    // isConnected is null while the state is unknown; a request then finds out.
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  },
  shareSheet: nativeShareSheet,
  pdfRenderer: nativePdfRenderer,
  documentPicker: nativeDocumentPicker,
};
