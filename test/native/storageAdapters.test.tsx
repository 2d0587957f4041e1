import {createLibraryFile, readFileUri} from './support/nativeLibraries';
import {readdirSync} from 'node:fs';
import {beforeAll, describe, expect, jest, test} from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {StorageFullError} from '../../src/platform';
import {nativeAdapters} from '../../src/platform/native/nativeAdapters';
import {
  CachesDirectoryPath,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
  TemporaryDirectoryPath,
} from './support/fileSystemStandIn';
import {installSqliteModule} from './support/installSqliteModule';

const {
  documentPicker,
  fileSystem,
  keyValueStorage,
  networkStatus,
  shareSheet,
  sqlite,
} = nativeAdapters;

async function readStoredText(path: string) {
  return readFileUri(await fileSystem.getDisplayUri(path)).toString();
}

describe('file system', () => {
  test('copies from a percent-encoded URI over an existing file', async () => {
    await fileSystem.writeTextFile('jobs/1/0.jpg', 'old');
    await fileSystem.copyIntoStorage(
      createLibraryFile('photo').uri,
      'jobs/1/0.jpg',
    );
    expect(await readStoredText('jobs/1/0.jpg')).toBe('photo');
    expect(await fileSystem.listFiles('jobs/1')).toEqual([
      {path: 'jobs/1/0.jpg', sizeBytes: 5},
    ]);
    expect(await fileSystem.listFiles('jobs')).toEqual([]);
  });

  test('lists and deletes a missing directory without an error', async () => {
    await fileSystem.deletePath('missing');
    expect(await fileSystem.listFiles('missing')).toEqual([]);
  });

  test('leaves no file after a refused download', async () => {
    jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValueOnce(new Response('Expired', {status: 403}));
    await expect(
      fileSystem.downloadFile('https://api.example/images/1', 'images/1.jpg'),
    ).rejects.toThrow('status=403');
    expect(await fileSystem.hasFile('images/1.jpg')).toBe(false);
    expect(readdirSync(TemporaryDirectoryPath)).toEqual([]);
  });

  test('reports a failed write on a full disk, and keeps the previous file', async () => {
    await fileSystem.writeTextFile('jobs/2/0.jpg', 'old');
    getFSInfo.mockResolvedValueOnce({freeSpace: 0});
    await expect(
      fileSystem.copyIntoStorage(
        `${createLibraryFile('').uri}.missing`,
        'jobs/2/0.jpg',
      ),
    ).rejects.toThrow(StorageFullError);
    expect(await readStoredText('jobs/2/0.jpg')).toBe('old');
  });
});

describe('documents', () => {
  test('the picker returns null when cancelled, and rethrows any other error', async () => {
    jest
      .mocked(pick)
      .mockRejectedValueOnce({code: 'OPERATION_CANCELED'})
      .mockRejectedValueOnce({code: 'NULL_PRESENTER'});
    expect(await documentPicker.pickCsvDocument()).toBeNull();
    await expect(documentPicker.pickCsvDocument()).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  test('the picker throws when the local copy fails', async () => {
    const sourceUri = 'content://documents/7';
    jest
      .mocked(pick)
      .mockResolvedValueOnce([{uri: sourceUri, name: 'cards.csv', size: 1}]);
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValueOnce([
        {status: 'error', sourceUri, copyError: 'Offline'},
      ]);
    await expect(documentPicker.pickCsvDocument()).rejects.toThrow(
      'name=cards.csv failed: Offline',
    );
  });

  test('the share sheet offers a cached copy that outlives the stored file', async () => {
    await fileSystem.writeTextFile('exports/cards.csv', 'Name');
    await shareSheet.shareFile(
      {path: 'exports/cards.csv', mimeType: 'text/csv'},
      {title: 'Cards'},
    );
    await fileSystem.deletePath('exports');

    const [options] = jest.mocked(Share.open).mock.lastCall!;
    expect(options).toMatchObject({type: 'text/csv', failOnCancel: false});
    expect(decodeURIComponent(options.url!)).toBe(
      `file://${CachesDirectoryPath}/share/cards.csv`,
    );
    expect(readFileUri(options.url!).toString()).toBe('Name');
  });
});

describe('SQLite', () => {
  beforeAll(installSqliteModule);

  const insertValue = (value: unknown) => ({
    sql: 'INSERT INTO items VALUES (?)',
    parameters: [value],
  });

  async function createDatabase(name: string) {
    const database = await sqlite.openDatabase(name);
    await database.executeBatch([
      {sql: 'CREATE TABLE items (value INTEGER NOT NULL)'},
    ]);
    return database;
  }

  test('compares a millisecond timestamp that is bound as text', async () => {
    const database = await createDatabase('timestamps.db');
    await database.executeBatch([
      insertValue(999),
      insertValue(1_800_000_000_001),
    ]);
    expect(
      await database.queryRows(
        'SELECT value FROM items WHERE value > ? LIMIT ?',
        [1_800_000_000_000, 5],
      ),
    ).toEqual([{value: 1_800_000_000_001}]);
  });

  test('rolls a failed batch back, rejects a failed query, and stays usable', async () => {
    const database = await createDatabase('failures.db');
    await expect(
      database.executeBatch([insertValue(1), insertValue(null)]),
    ).rejects.toMatchObject({
      message: expect.stringContaining('NOT NULL'),
    });
    await expect(database.queryRows('SELECT missing')).rejects.toMatchObject({
      message: expect.stringContaining('no such column'),
    });
    expect(await database.queryRows('SELECT value FROM items')).toEqual([]);
  });

  test('closes after a pending batch, and deletes an existing or missing database', async () => {
    const database = await createDatabase('closing.db');
    await Promise.all([
      database.executeBatch([insertValue(1)]),
      database.close(),
    ]);
    const reopenedDatabase = await sqlite.openDatabase('closing.db');
    expect(await reopenedDatabase.queryRows('SELECT value FROM items')).toEqual(
      [{value: 1}],
    );
    await reopenedDatabase.close();

    await sqlite.deleteDatabase('closing.db');
    await sqlite.deleteDatabase('closing.db');

    const emptyDatabase = await sqlite.openDatabase('closing.db');
    expect(
      await emptyDatabase.queryRows('SELECT name FROM sqlite_master'),
    ).toEqual([]);
  });
});

test('key-value storage excludes its directory from iOS backups', async () => {
  await keyValueStorage.setItem('session', 'token');
  expect(await keyValueStorage.getItem('session')).toBe('token');
  expect(mkdir).toHaveBeenCalledWith(
    `${LibraryDirectoryPath}/Application Support`,
    {NSURLIsExcludedFromBackupKey: true},
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('network state isConnected=%s gives %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkStatus.subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({isConnected});
  expect(listener).toHaveBeenCalledWith(expected);
});
