import type {
  KeyValueStorage,
  NetworkStatus,
  Platform,
} from '../../src/platform';
import {createFakeBilling} from '../billing/createFakeBilling';
import {createOverlayHost} from '../overlay/createOverlayHost';
import {BrowserCamera} from './capture/BrowserCamera';
import {createBrowserCropper} from './capture/createBrowserCropper';
import {createBrowserImagePicker} from './capture/createBrowserImagePicker';
import {createBrowserPermissions} from './capture/createBrowserPermissions';
import {browserDocumentPicker} from './documents/browserDocumentPicker';
import {browserPdfRenderer} from './documents/browserPdfRenderer';
import {downloadShareSheet} from './documents/downloadShareSheet';
import {createBrowserSqlite} from './storage/createBrowserSqlite';
import {opfsFileSystem} from './storage/opfsFileSystem';

const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const networkStatus: NetworkStatus = {
  subscribe(listener) {
    const subscription = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, notifyListener, {
        signal: subscription.signal,
      });
    }
    notifyListener();
    return () => subscription.abort();
  },
};

/** Resolves once this tab holds the storage lock. */
export async function createBrowserPlatform(): Promise<Platform> {
  const overlayHost = createOverlayHost();
  return {
    apiUrl: window.location.origin,
    Camera: BrowserCamera,
    imagePicker: createBrowserImagePicker(overlayHost),
    cropper: createBrowserCropper(overlayHost),
    permissions: createBrowserPermissions(overlayHost),
    fileSystem: opfsFileSystem,
    sqlite: await createBrowserSqlite(),
    keyValueStorage,
    networkStatus,
    shareSheet: downloadShareSheet,
    pdfRenderer: browserPdfRenderer,
    documentPicker: browserDocumentPicker,
    billing: createFakeBilling(keyValueStorage, overlayHost),
    Overlay: overlayHost.Overlay,
  };
}
