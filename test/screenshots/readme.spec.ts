import {randomUUID} from 'node:crypto';
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {systemClock} from '@mintgauge/core';
import type {Locator} from '@playwright/test';
import sharp from 'sharp';
import {createSampleMarketSource} from '../../dev/server/createSampleMarketSource';
import {seedSampleCollection} from '../../dev/server/seed/seedSampleCollection';
import {
  expect,
  getButton,
  getHeading,
  getVisibleText,
  goBack,
  openCollection,
  startAnonymously,
  submitSampleCard,
  test,
} from '../e2e/support';
import {waitForPaint} from '../e2e/support/screenshots';
import {TestClient} from '../support/TestClient';

const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  '../../docs/screenshots',
);
const MAX_FILE_BYTES = 400_000;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const GAP_PIXELS = 40;
const MONTAGE_WIDTH_PIXELS = 2600;

test.use({
  usesRealAnalyzer: true,
  serverOverrides: {marketSource: createSampleMarketSource(systemClock)},
  deviceScaleFactor: 2,
});

/** Joins screenshots of equal size in a row, each with rounded corners and an outline. */
async function createMontage(screenshots: Buffer[]) {
  const {width, height} = await sharp(screenshots[0]).metadata();
  const drawFrame = (attributes: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="44" ${attributes}/></svg>`,
    );
  const framedScreenshots = await Promise.all(
    screenshots.map(screenshot =>
      sharp(screenshot)
        .composite([
          {input: drawFrame(''), blend: 'dest-in'},
          {input: drawFrame('fill="none" stroke="#888" stroke-width="2"')},
        ])
        .toBuffer(),
    ),
  );
  const row = await sharp(framedScreenshots, {
    join: {
      across: screenshots.length,
      shim: GAP_PIXELS,
      background: 'transparent',
    },
  })
    .png()
    .toBuffer();
  return sharp(row).resize(MONTAGE_WIDTH_PIXELS).webp({quality: 85});
}

test("writes the README's screenshots", async ({page, server}) => {
  const screenshots = {light: [] as Buffer[], dark: [] as Buffer[]};
  async function captureScreen(topLocator: Locator) {
    await topLocator.evaluate(element => {
      element.style.scrollMarginTop = '16px';
      element.scrollIntoView();
    });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await waitForPaint(page);
      screenshots[colorScheme].push(await page.screenshot());
    }
  }

  const {token, user} = await startAnonymously(page);
  await new TestClient(server.url, token).sendRequest(
    'POST',
    '/entitlements/verify',
    {store: 'dev', receipt: `basic:${randomUUID()}`},
  );
  await seedSampleCollection(server.dependencies, user.id);
  await page.reload();
  await expect(getVisibleText(page, '20 of 25 left')).toBeVisible();
  await captureScreen(getHeading(page, 'Mintgauge'));

  await submitSampleCard(page, 'grade', 'Renata Valcourt');
  await expect(getVisibleText(page, 'Sample listings')).toBeVisible();
  await page.mouse.move(0, 0);
  await captureScreen(getHeading(page, 'Result'));
  await captureScreen(getHeading(page, 'Centering'));
  await captureScreen(getHeading(page, 'Corners'));

  await goBack(page);
  await openCollection(page);
  await page.getByRole('radio', {name: 'Value'}).click();
  await expect(getButton(page, /Mateo Calloway/).locator('img')).toBeAttached();
  await captureScreen(getHeading(page, 'Collection'));

  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (const colorScheme of COLOR_SCHEMES) {
    const montage = await createMontage(screenshots[colorScheme]);
    const {size} = await montage.toFile(
      path.join(OUTPUT_DIRECTORY, `${colorScheme}.webp`),
    );
    expect(size).toBeLessThan(MAX_FILE_BYTES);
  }
});
