import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createCardDesign} from '../card/createCardDesign';
import {createPhotoScene} from './PhotoScene';
import {renderCardPhoto} from './renderPhoto';

async function renderSmallPhoto(sceneSeed) {
  const scene = createPhotoScene(sceneSeed, {
    widthPixels: 300,
    heightPixels: 400,
  });
  return (await renderCardPhoto(createCardDesign(1), 'front', scene)).jpeg;
}

test('renders a JPEG of the requested size that depends only on the seeds', async () => {
  const jpeg = await renderSmallPhoto(1);
  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    width: 300,
    height: 400,
  });
  expect(jpeg.equals(await renderSmallPhoto(1))).toBe(true);
  expect(jpeg.equals(await renderSmallPhoto(2))).toBe(false);
});
