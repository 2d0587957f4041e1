import type {Page} from '@playwright/test';
import path from 'node:path';

/** Longer than the app's transitions, which JavaScript drives and Playwright cannot await. */
const TRANSITION_DURATION_MS = 400;

/** Writes NAME-light.png and NAME-dark.png to SCREENSHOT_DIRECTORY. Does nothing when that variable is unset. */
export async function saveScreenshots(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) {
    return;
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({colorScheme});
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
    });
  }
}
