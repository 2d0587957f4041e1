import {LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {once} from 'es-toolkit';
import {Platform} from 'react-native';
import type {KeyValueStorage} from '../Platform';

/** Keeps the session token out of iOS backups before the database exists. Android does so in its manifest. */
const openStorage = once(async (): Promise<KeyValueStorage> => {
  if (Platform.OS === 'ios') {
    await mkdir(`${LibraryDirectoryPath}/Application Support`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  }
  return createAsyncStorage('mintgauge');
});

export const nativeKeyValueStorage: KeyValueStorage = {
  getItem: async key => (await openStorage()).getItem(key),
  setItem: async (key, value) => (await openStorage()).setItem(key, value),
  removeItem: async key => (await openStorage()).removeItem(key),
};
