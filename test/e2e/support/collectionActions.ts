import {type Identification, MESSAGES} from '@mintgauge/core';
import {expect, type Page} from '@playwright/test';
import sharp from 'sharp';
import type {SampleCardId} from '../../../dev/samples/sampleCards';
import {getSamplePhotoPath} from '../../../dev/samples/samplePhotos';
import {buildIdentification, buildListings} from '../../support/factories';
import {insertCards} from '../../support/insertCards';
import type {TestServer} from '../../support/startTestServer';
import {TestClient} from '../../support/TestClient';
import {goBack, startAnonymously, waitForResult} from './appActions';
import {getButton, getDialogButton, getVisibleText} from './locators';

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

/** Returns three listings whose median is `dollars`. */
export function buildMarket(dollars: number) {
  return buildListings([90, 100, 110].map(percentage => dollars * percentage));
}

/** Opens a collection of one graded Michael Jordan worth $145 and the given number of `insertCards` cards. */
export async function openSeededCollection(
  page: Page,
  server: TestServer,
  insertedCount: number,
) {
  const {token, user} = await startAnonymously(page);
  const client = new TestClient(server.url, token, user.id);
  await insertCards(server.pool, user.id, insertedCount);
  await enqueueIdentification(server, 'basketball', {});
  const {card} = await client.scanCard('grade');
  await client.sendRequest('GET', `/cards/${card.id}/price`);
  await client.sendRequest('POST', '/cards/save', {
    cardIds: [card.id],
    folderId: null,
  });
  await page.reload();
  await openCollection(page);
  await expect(getButton(page, /Michael Jordan/)).toBeVisible();
}

/** The list recycles its rows, so their order on screen differs from that in the document. */
export async function expectCardNames(page: Page, expectedNames: string[]) {
  await expect
    .poll(() =>
      getVisibleText(page, /^(Player \d+|Michael Jordan)$/).evaluateAll(
        elements =>
          elements
            .sort(
              (first, second) =>
                first.getBoundingClientRect().top -
                second.getBoundingClientRect().top,
            )
            .map(element => element.textContent),
      ),
    )
    .toEqual(expectedNames);
}

export async function expectOneGradedCard(page: Page, {pool}: TestServer) {
  await waitForResult(page);
  await expect(getVisibleText(page, MESSAGES.offline)).toBeHidden();
  await goBack(page);
  await expect(getVisibleText(page, '1 of 2 left')).toBeVisible();
  await expect(getButton(page, /Michael Jordan/)).toHaveCount(1);
  expect((await pool.query('SELECT FROM cards')).rowCount).toBe(1);
}
