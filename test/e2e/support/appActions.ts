import type {AnalysisKind} from '@mintgauge/core';
import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import {
  getSamplePhotoPath,
  type SamplePhotoName,
} from '../../../dev/samples/samplePhotos';
import type {FakeCamera} from './FakeCamera';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', {name, exact: true});
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', {name, exact: true});
}

/** Screens below the top of the stack stay in the document, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({visible: true});
}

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

/** Starts on Capture. `label` is as "Mateo Calloway, front", "Mateo Calloway, both sides" or "Empty table". */
export async function pickSample(page: Page, label: string) {
  await getButton(page, 'Library').click();
  await getButton(page, label).click();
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
  await pickSample(page, `${subjectName}, both sides`);
  await acceptCrop(page, 'front');
  await acceptCrop(page, 'back');
}

export async function waitForResult(page: Page) {
  await expect(getHeading(page, 'Result')).toBeVisible();
}

export async function goBack(page: Page) {
  await getButton(page, 'Back').click();
}
