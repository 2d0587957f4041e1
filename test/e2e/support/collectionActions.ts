import type {Identification} from '@mintgauge/core';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import type {SampleCardId} from '../../../dev/samples/sampleCards';
import {getSamplePhotoPath} from '../../../dev/samples/samplePhotos';
import {buildIdentification} from '../../support/factories';
import type {TestServer} from '../../support/startTestServer';
import {getButton} from './appActions';

const API_URL_PATTERN =
  /^http:\/\/[^/]+\/(analyze|cards|entitlements|folders|health|images|sync)\b/;

/** Makes the server unreachable while the page still loads. Returns the function that restores it. */
export async function blockApi(page: Page) {
  await page.route(API_URL_PATTERN, route => route.abort());
  return () => page.unroute(API_URL_PATTERN);
}

export async function openCollection(page: Page) {
  await page.getByRole('tab', {name: 'Collection'}).click();
}

export function getDialogButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name);
}

/** Starts in a folder choice dialog. */
export async function confirmNewFolder(
  page: Page,
  folderName: string,
  confirmLabel: string,
) {
  await page.getByRole('radio', {name: 'New folder'}).click();
  await page.getByRole('textbox', {name: 'Folder name'}).fill(folderName);
  await getDialogButton(page, confirmLabel).click();
}

/** Sets the fake analyzer's next identification, with a sample photo as its thumbnail. */
export async function enqueueIdentification(
  server: TestServer,
  sampleId: SampleCardId,
  identification: Partial<Identification>,
) {
  const thumbnail = await sharp(getSamplePhotoPath(`${sampleId}-front`))
    .resize(345, 480)
    .toBuffer();
  server.analyzer.enqueueOutcomes(reply => ({
    ...reply,
    identification: buildIdentification(identification),
    images: {...reply.images, thumbnail},
  }));
}
