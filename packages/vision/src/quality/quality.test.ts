import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {
  createCardDesign,
  createPhotoScene,
  renderCardPhoto,
} from '../../../../dev/samples';
import {detectCard} from '../detection';
import {decodePhoto, rectifyCardImage} from '../image';
import {
  computePhotoFingerprint,
  findRejectionReason,
  isDuplicatePhoto,
} from '.';

/** The card spans x = 150 to 750 and y = 180 to 1020, at 9.4 pixels per millimetre. */
const SCENE = {
  widthPixels: 900,
  heightPixels: 1200,
  cardHeightFraction: 0.7,
  offsetFractions: [0, 0],
  tiltDegrees: 0,
  rotationDegrees: 0,
  surface: 'oak',
};

async function renderSide(side, overrides = {}) {
  return (
    await renderCardPhoto(
      createCardDesign(2),
      side,
      createPhotoScene(1, {...SCENE, ...overrides}),
    )
  ).jpeg;
}

async function locateSide(bytes) {
  const photo = await decodePhoto(bytes);
  const detection = await detectCard(photo);
  return {
    side: 'front',
    photo,
    detection,
    cardImage: rectifyCardImage(photo, detection.outline, {
      pixelsPerMm: 12,
      marginMm: 3,
    }),
  };
}

function addReflection(pipeline, radius) {
  const gradient =
    '<radialGradient id="g"><stop offset="0.55" stop-color="white"/><stop offset="1" stop-color="white" stop-opacity="0"/></radialGradient>';
  return pipeline.composite([
    {
      input: Buffer.from(
        `<svg width="900" height="1200">${gradient}<circle cx="450" cy="550" r="${radius}" fill="url(#g)"/></svg>`,
      ),
    },
  ]);
}

const front = await renderSide('front');
const back = await renderSide('back');

describe('findRejectionReason', () => {
  test.each([
    ['a sharp photo', null, pipeline => pipeline],
    ['a 400 px listing', null, pipeline => pipeline.resize(400)],
    ['slight softness', null, pipeline => pipeline.blur(1.5)],
    ['dim light', null, pipeline => pipeline.linear(0.4)],
    ['a small reflection', null, pipeline => addReflection(pipeline, 90)],
    [
      'a crop on the edges',
      null,
      pipeline =>
        pipeline.extract({left: 150, top: 180, width: 600, height: 840}),
    ],
    ['defocus', 'blurred', pipeline => pipeline.blur(8)],
    [
      'camera shake',
      'blurred',
      pipeline =>
        pipeline.convolve({width: 35, height: 3, kernel: Array(105).fill(1)}),
    ],
    ['underexposure', 'too_dark', pipeline => pipeline.linear(0.12)],
    ['a large reflection', 'glare', pipeline => addReflection(pipeline, 360)],
    [
      'a crop through the card',
      'edge_cut_off',
      pipeline => pipeline.extract({left: 0, top: 0, width: 900, height: 890}),
    ],
  ])('for %s returns %s', async (_name, expectedReason, degradePhoto) => {
    const side = await locateSide(await degradePhoto(sharp(front)).toBuffer());
    expect(findRejectionReason(side)).toBe(expectedReason);
  });

  test('does not take card stock that a scanner clips to white for glare', async () => {
    expect(
      findRejectionReason(
        await locateSide(await sharp(back).linear(1.5).toBuffer()),
      ),
    ).toBeNull();
  });
});

describe('isDuplicatePhoto', () => {
  async function isDuplicateOfFront(bytes) {
    return isDuplicatePhoto(
      computePhotoFingerprint(await locateSide(front)),
      computePhotoFingerprint(await locateSide(bytes)),
    );
  }

  test('recognizes one file twice and one side photographed twice', async () => {
    const secondPhoto = await renderSide('front', {
      rotationDegrees: 95,
      tiltDegrees: 10,
      cardHeightFraction: 0.55,
      surface: 'felt',
    });
    expect(await isDuplicateOfFront(front)).toBe(true);
    expect(await isDuplicateOfFront(secondPhoto)).toBe(true);
  });

  test('accepts the back in the same position on the same table', async () => {
    expect(await isDuplicateOfFront(back)).toBe(false);
  });
});
