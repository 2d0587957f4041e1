import type {AnalysisKind} from '@mintgauge/core';
import {expect, type FileChooser, type Page} from '@playwright/test';
import {
  getSamplePhotoPath,
  type SamplePhotoName,
} from '../../../dev/samples/samplePhotos';
import type {FakeCamera} from './FakeCamera';
import {
  getButton,
  getDialogButton,
  getHeading,
  getVisibleText,
} from './locators';

/** Opens the app as a new anonymous user, on the Scan tab. Returns the session for API calls as that user. */
export async function startAnonymously(
  page: Page,
): Promise<{token: string; user: {id: string}}> {
  await page.goto('/');
  const sessionResponse = page.waitForResponse('/auth/anonymous');
  await getButton(page, 'Start without an account').click();
  await expect(getVisibleText(page, '2 of 2 left')).toBeVisible();
  return (await sessionResponse).json();
}

/** Starts on the Scan tab. */
export async function openCapture(page: Page, kind: AnalysisKind) {
  await getButton(
    page,
    kind === 'grade' ? /^Full grade/ : /^Identify & price/,
  ).click();
}

export async function acceptCrop(page: Page, side: 'front' | 'back') {
  await expect(getHeading(page, `Crop the ${side}`)).toBeVisible();
  await getButton(page, 'Use photo').click();
}

/** Starts on Capture and ends on the crop step. */
export async function takePhoto(
  page: Page,
  camera: FakeCamera,
  photoName: SamplePhotoName,
) {
  await camera.showPhoto(getSamplePhotoPath(photoName));
  await getButton(page, 'Take photo').click();
}

/** Starts on Capture, and photographs and accepts the front and the back. */
export async function takePhotoPair(
  page: Page,
  camera: FakeCamera,
  frontName: SamplePhotoName,
  backName: SamplePhotoName,
) {
  await takePhoto(page, camera, frontName);
  await acceptCrop(page, 'front');
  await takePhoto(page, camera, backName);
  await acceptCrop(page, 'back');
}

/** Starts on Capture. `label` is as "Mateo Calloway, front", "Mateo Calloway, both sides" or "Empty table". */
export async function pickSample(page: Page, label: string) {
  await getButton(page, 'Library').click();
  await getButton(page, label).click();
}

/** Starts on Capture, and picks and accepts both sides of a sample card. */
export async function pickSamplePair(page: Page, subjectName: string) {
  await pickSample(page, `${subjectName}, both sides`);
  await acceptCrop(page, 'front');
  await acceptCrop(page, 'back');
}

/** Starts on Capture. */
export async function pickOwnPhotos(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Library').click();
  await getButton(page, 'Choose your own photos').click();
  await (await fileChooser).setFiles(files);
}

/** Starts on the Scan tab, submits both sides of a sample card, and does not wait for the result. */
export async function submitSampleCard(
  page: Page,
  kind: AnalysisKind,
  subjectName = 'Mateo Calloway',
) {
  await openCapture(page, kind);
  await pickSamplePair(page, subjectName);
}

export async function waitForResult(page: Page) {
  await expect(getHeading(page, 'Result')).toBeVisible();
}

export async function goBack(page: Page) {
  await getButton(page, 'Back').click();
}

/** Starts on the Scan tab. */
export async function startBatch(page: Page, mode: string) {
  await getButton(page, 'Scan many cards').click();
  await page.getByRole('radio', {name: mode}).click();
  await getDialogButton(page, 'Start scanning').click();
}

/** Returns the number of presses that the page receives during `performActions`. */
export async function countTaps(
  page: Page,
  performActions: () => Promise<void>,
) {
  const counter = await page.evaluateHandle(() => {
    const state = {tapCount: 0};
    window.addEventListener('pointerdown', () => state.tapCount++, true);
    return state;
  });
  await performActions();
  return (await counter.jsonValue()).tapCount;
}
