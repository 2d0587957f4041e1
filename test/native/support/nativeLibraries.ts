/** Replaces the third-party native libraries. Import it before any adapter. */
import {randomUUID} from 'node:crypto';
import {readFileSync, rmSync, writeFileSync} from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {afterAll, jest} from '@jest/globals';
import {rootDirectory} from './fileSystemStandIn';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystemStandIn'));
jest.mock('react-native-vision-camera', () => require('./visionCameraStandIn'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: (error: object) => 'code' in error,
  types: {allFiles: '*/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

afterAll(() => rmSync(rootDirectory, {recursive: true, maxRetries: 5}));

/** Writes a file as a native library would, outside the app's storage. */
export function createLibraryFile(contents: string | Uint8Array) {
  const path = `${rootDirectory}/${randomUUID()}`;
  writeFileSync(path, contents);
  return {path, uri: pathToFileURL(path).href};
}

export function readFileUri(uri: string) {
  return readFileSync(fileURLToPath(uri));
}

/** React Native's FormData takes a file as its URI. */
globalThis.FormData = class extends FormData {
  append(
    fieldName: string,
    {uri, name, type}: {uri: string; name: string; type: string},
  ) {
    super.append(fieldName, new Blob([readFileUri(uri)], {type}), name);
  }
};
