import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';
import type {Clock} from '@mintgauge/core';
import {type Settings, StartupError} from '../../settings/settings';
import type {ReceiptVerifier, StoreVerifier} from '../ReceiptVerifier';
import {createAppStoreVerifier} from './createAppStoreVerifier';
import {createGoogleClient, serviceAccountSchema} from './createGoogleClient';
import {createGooglePlayVerifier} from './createGooglePlayVerifier';

function loadSettingFile<Content>(
  filePath: string,
  requirement: string,
  parseBytes: (bytes: Buffer) => Content,
): Content {
  try {
    return parseBytes(readFileSync(filePath));
  } catch (cause) {
    throw new StartupError(`Invalid settings: ${requirement}.`, {cause});
  }
}

function configureAppStore(settings: Settings): StoreVerifier | null {
  const {APP_STORE_APP_ID: appId, APP_STORE_ROOT_CERTIFICATE_PATH: filePath} =
    settings;
  if (appId === undefined && filePath === undefined) {
    return null;
  }
  if (appId === undefined || filePath === undefined) {
    throw new StartupError(
      'Invalid settings: APP_STORE_APP_ID and APP_STORE_ROOT_CERTIFICATE_PATH must be set together.',
    );
  }
  return createAppStoreVerifier({
    rootCertificate: loadSettingFile(
      filePath,
      'APP_STORE_ROOT_CERTIFICATE_PATH must name a readable certificate',
      bytes => new X509Certificate(bytes).raw,
    ),
    bundleId: settings.STORE_APPLICATION_ID,
    appId,
    acceptsSandbox: settings.STORE_ACCEPTS_SANDBOX,
  });
}

function configureGooglePlay(
  settings: Settings,
  clock: Clock,
): StoreVerifier | null {
  if (settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH === undefined) {
    return null;
  }
  const serviceAccount = loadSettingFile(
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH,
    "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH must name a service account's readable JSON key",
    bytes => serviceAccountSchema.parse(JSON.parse(bytes.toString())),
  );
  return createGooglePlayVerifier({
    sendRequest: createGoogleClient(serviceAccount, clock),
    apiUrl: settings.GOOGLE_PLAY_API_URL,
    packageName: settings.STORE_APPLICATION_ID,
    acceptsSandbox: settings.STORE_ACCEPTS_SANDBOX,
  });
}

/** Returns the production verifier, which refuses the receipts of every store that `settings` does not configure. */
export function createReceiptVerifier(
  settings: Settings,
  clock: Clock,
): ReceiptVerifier {
  const storeVerifiers = new Map([
    ['app_store', configureAppStore(settings)],
    ['google_play', configureGooglePlay(settings, clock)],
  ]);
  return {
    verifyReceipt: async ({store, receipt}) =>
      storeVerifiers.get(store)?.(receipt) ?? null,
  };
}
