import {randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MAX_PHOTO_BYTES} from '@mintgauge/core';
import {pickBy} from 'es-toolkit';
import {afterAll, describe, expect, onTestFinished, test} from 'vitest';
import {readDevEnvironment} from '../../../dev/server/environment';
import {parseSettings} from '../settings/settings';
import {createS3ImageStore} from './createS3ImageStore';
import {openImageStore} from './openImageStore';

const s3Environment = pickBy(readDevEnvironment(), (_value, name) =>
  name.startsWith('S3_'),
);
const imageDirectory = await mkdtemp(path.join(tmpdir(), 'mintgauge-images-'));
afterAll(() => rm(imageDirectory, {recursive: true}));

function openStore(environment) {
  return openImageStore(
    parseSettings({
      DATABASE_URL: 'postgres:///unused',
      URL_SIGNING_SECRET: 'signing-secret-for-tests',
      ...environment,
    }),
  );
}

async function writeNewImage(store, bytes) {
  const imageId = randomUUID();
  onTestFinished(() => store.deleteImage(imageId));
  await store.writeImage(imageId, bytes);
  return imageId;
}

/** `invalidSettings` are overrides that each make the store unusable. */
function defineContractTests(environment, invalidSettings) {
  test('another instance reads the bytes of concurrent writes', async () => {
    const [writer, reader] = [
      await openStore(environment),
      await openStore(environment),
    ];
    const files = [
      randomBytes(1),
      randomBytes(MAX_PHOTO_BYTES),
      new Uint8Array(randomBytes(5000)).subarray(100, 200),
    ];
    const imageIds = await Promise.all(
      files.map(bytes => writeNewImage(writer, bytes)),
    );
    for (const [index, imageId] of imageIds.entries()) {
      expect((await reader.readImage(imageId)).equals(files[index])).toBe(true);
    }
  });

  test('a deleted or unknown image reads as null and can be deleted again', async () => {
    const store = await openStore(environment);
    const deletedId = await writeNewImage(store, Buffer.from('deleted'));
    const keptId = await writeNewImage(store, Buffer.from('kept'));
    await store.deleteImage(deletedId);
    for (const imageId of [deletedId, randomUUID()]) {
      expect(await store.readImage(imageId)).toBeNull();
      await store.deleteImage(imageId);
    }
    expect(String(await store.readImage(keptId))).toBe('kept');
  });

  test('refuses an id that is not a UUID', async () => {
    const store = await openStore(environment);
    await expect(store.writeImage('front', randomBytes(1))).rejects.toThrow();
    await expect(store.readImage('')).rejects.toThrow();
    await expect(store.deleteImage('')).rejects.toThrow();
  });

  test.each(invalidSettings)(
    'fails at start with one line (%#)',
    async overrides => {
      await expect(openStore({...environment, ...overrides})).rejects.toThrow(
        /^Images cannot be stored \(\w+\)\. .*$/,
      );
    },
  );
}

describe('file store', () =>
  defineContractTests({IMAGE_DIRECTORY: imageDirectory}, [
    {IMAGE_DIRECTORY: import.meta.filename},
  ]));

describe.skipIf(!s3Environment.S3_BUCKET)('S3 store', () =>
  defineContractTests(s3Environment, [{S3_SECRET_ACCESS_KEY: 'incorrect'}]),
);

test('an S3 reply that stalls is an error after timeoutMs, not a missing or short image', async () => {
  const server = http.createServer((_request, response) =>
    response.writeHead(200, {'content-length': 100}).write('partial'),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const store = createS3ImageStore({
    endpoint: `http://127.0.0.1:${server.address().port}`,
    region: 'us-east-1',
    bucket: 'images',
    accessKey: 'key',
    secretKey: 'secret',
    timeoutMs: 200,
  });
  await expect(store.readImage(randomUUID())).rejects.toThrow(/aborted/);
});
