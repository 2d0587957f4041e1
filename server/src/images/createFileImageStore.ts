import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {idSchema} from '@mintgauge/core';
import {getErrorCode} from '../database/errorCodes';
import type {ImageStore} from './ImageStore';

/** Two hexadecimal digits spread the files over 256 subdirectories. */
const SHARD_PREFIX_LENGTH = 2;

/** Returns a store whose files only the server's operating system user can read. */
export function createFileImageStore(directory: string): ImageStore {
  function getFilePath(imageId: string): string {
    const fileName = idSchema.parse(imageId);
    return path.join(
      directory,
      fileName.slice(0, SHARD_PREFIX_LENGTH),
      fileName,
    );
  }

  return {
    async writeImage(imageId, bytes) {
      const filePath = getFilePath(imageId);
      await mkdir(path.dirname(filePath), {recursive: true, mode: 0o700});
      await writeFile(filePath, bytes, {flush: true, mode: 0o600});
    },
    async readImage(imageId) {
      try {
        return await readFile(getFilePath(imageId));
      } catch (error) {
        if (getErrorCode(error) === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },
    async deleteImage(imageId) {
      await rm(getFilePath(imageId), {force: true});
    },
  };
}
