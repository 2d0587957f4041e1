import {fileURLToPath} from 'node:url';
import type {CardSide} from '@mintgauge/core';
import type {SampleCardId} from './sampleCards';

export type SamplePhotoName = `${SampleCardId}-${CardSide}` | 'empty-table';

/** Returns the absolute path of a committed sample photo. */
export function getSamplePhotoPath(name: SamplePhotoName): string {
  return fileURLToPath(new URL(`photos/${name}.jpg`, import.meta.url));
}
