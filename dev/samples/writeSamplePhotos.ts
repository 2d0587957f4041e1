// Regenerates photos/. Usage: npx tsx dev/samples/writeSamplePhotos.ts
import {writeFile} from 'node:fs/promises';
import {cardSideSchema} from '@mintgauge/core';
import {createPhotoScene, type PhotoScene} from './photo/PhotoScene';
import {renderCardPhoto, renderEmptyTablePhoto} from './photo/renderPhoto';
import type {TableSurfaceName} from './photo/renderTable';
import {SAMPLE_CARDS, type SampleCardId} from './sampleCards';
import {getSampleDesign} from './sampleDesigns';
import {getSamplePhotoPath} from './samplePhotos';

const SURFACES: Record<SampleCardId, TableSurfaceName> = {
  baseball: 'walnut',
  basketball: 'slate',
  fantasy: 'oak',
  soccer: 'slate',
  hockey: 'felt',
};

/** Returns a close, nearly square-on scene whose JPEG stays under 350 kB. */
function createSampleScene(
  seed: number,
  surface: TableSurfaceName,
): PhotoScene {
  const scene = createPhotoScene(seed);
  return {
    ...scene,
    surface,
    cardHeightFraction: 0.82,
    rotationDegrees: scene.rotationDegrees / 2.5,
    tiltDegrees: scene.tiltDegrees / 3,
    lightFalloff: 0.07,
    warmth: 0.005,
    blurSigmaPixels: 0.5,
    noiseSigma: 1.2,
    jpegQuality: 86,
  };
}

let sceneSeed = 0;
for (const {id} of SAMPLE_CARDS) {
  for (const side of cardSideSchema.options) {
    const {jpeg} = await renderCardPhoto(
      getSampleDesign(id),
      side,
      createSampleScene(sceneSeed++, SURFACES[id]),
    );
    await writeFile(getSamplePhotoPath(`${id}-${side}`), jpeg);
  }
}
await writeFile(
  getSamplePhotoPath('empty-table'),
  await renderEmptyTablePhoto(createSampleScene(sceneSeed, 'walnut')),
);
