import sharp from 'sharp';
import {createJpeg} from '../support/factories';
import {
  acceptCrop,
  expect,
  getButton,
  getHeading,
  getVisibleText,
  openCapture,
  pickOwnPhotos,
  startAnonymously,
  takePhoto,
  test,
  waitForResult,
} from './support';

const TOO_SMALL_MESSAGE = 'Photo too small — move closer.';

async function createPhotoFile(name: string, width: number, height: number) {
  return {
    name,
    mimeType: 'image/jpeg',
    buffer: await createJpeg({width, height}),
  };
}

async function readPixelSize(photoBytes: Uint8Array | null) {
  const {width, height} = await sharp(photoBytes!).metadata();
  return [width, height];
}

test('uploads camera photos at full resolution, after a retake of the front', async ({
  page,
  camera,
  server,
}) => {
  await startAnonymously(page);
  await openCapture(page, 'grade');
  await pickOwnPhotos(page, await createPhotoFile('first.jpg', 1000, 1400));
  await acceptCrop(page, 'front');
  await getButton(page, 'Retake front').click();

  await takePhoto(page, camera, 'fantasy-front');
  await expect(getHeading(page, 'Crop the front')).toBeVisible();
  await getButton(page, 'Retake').click();
  await takePhoto(page, camera, 'fantasy-front');
  await acceptCrop(page, 'front');
  await expect(getHeading(page, 'Back of card')).toBeVisible();
  await expect(getButton(page, 'Identify now')).toBeHidden();
  await takePhoto(page, camera, 'fantasy-back');
  await acceptCrop(page, 'back');

  await waitForResult(page);
  const [{front, back}] = server.analyzer.requests;
  expect(await readPixelSize(front)).toEqual([1500, 2000]);
  expect(await readPixelSize(back)).toEqual([1500, 2000]);
});

test('refuses a short side under 1000 px, before and after the crop', async ({
  page,
}) => {
  await startAnonymously(page);
  await openCapture(page, 'grade');
  await pickOwnPhotos(page, await createPhotoFile('small.jpg', 999, 1400));
  await expect(getVisibleText(page, TOO_SMALL_MESSAGE)).toBeVisible();

  await getButton(page, 'Library').click();
  await getButton(page, 'Mateo Calloway, front').click();
  await page.getByRole('slider', {name: 'Zoom'}).fill('2');
  await expect(getVisibleText(page, TOO_SMALL_MESSAGE)).toBeHidden();
  await acceptCrop(page, 'front');
  await expect(getVisibleText(page, TOO_SMALL_MESSAGE)).toBeVisible();
  await expect(getHeading(page, 'Front of card')).toBeVisible();
});

test('crops and straightens without downscaling or empty corners', async ({
  page,
  server,
}) => {
  await startAnonymously(page);
  await openCapture(page, 'identify');
  await pickOwnPhotos(page, await createPhotoFile('card.jpg', 1500, 2000));
  await page.getByRole('slider', {name: 'Straighten'}).fill('4');
  await page.getByRole('slider', {name: 'Zoom'}).fill('1.25');
  await acceptCrop(page, 'front');
  await getButton(page, 'Identify now').click();

  await waitForResult(page);
  const [{front}] = server.analyzer.requests;
  const [width] = await readPixelSize(front);
  expect(width).toBeCloseTo(1500 / 1.25, -1);
  const [, , blueChannel] = (await sharp(front).stats()).channels;
  expect(blueChannel.max - blueChannel.min).toBeLessThan(10);
});

test('takes files named back and front in the right order', async ({
  page,
  server,
}) => {
  await startAnonymously(page);
  await openCapture(page, 'grade');
  await pickOwnPhotos(page, [
    await createPhotoFile('card-back.jpg', 1100, 1400),
    await createPhotoFile('card-front.jpg', 1000, 1400),
  ]);
  await acceptCrop(page, 'front');
  await acceptCrop(page, 'back');

  await waitForResult(page);
  expect(await readPixelSize(server.analyzer.requests[0].front)).toEqual([
    1000, 1400,
  ]);
});

test('sends a HEIC file, which the browser cannot draw, to the server', async ({
  page,
  server,
}) => {
  await startAnonymously(page);
  await openCapture(page, 'identify');
  await pickOwnPhotos(page, `${import.meta.dirname}/photos/plain.heic`);
  await getButton(page, 'Identify now').click();

  await waitForResult(page);
  expect(server.analyzer.requests).toHaveLength(1);
});
