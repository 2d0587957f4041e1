import path from 'node:path';
import type {Page} from '@playwright/test';

/** Longer than the app's transitions, which JavaScript drives and Playwright cannot await. */
const TRANSITION_DURATION_MS = 400;

const VARIANTS = {
  small: {width: 320, height: 568, colorScheme: 'light', fontScale: 1},
  phone: {width: 390, height: 844, colorScheme: 'dark', fontScale: 1},
  tablet: {width: 768, height: 1024, colorScheme: 'light', fontScale: 1},
  keyboard: {width: 320, height: 320, colorScheme: 'dark', fontScale: 1},
  largeText: {width: 390, height: 844, colorScheme: 'light', fontScale: 1.3},
} as const;

/** Runs in the page, where react-native-web ignores the system's text size. Returns the function that undoes it. */
function scaleText(fontScale: number) {
  const texts = Array.from(
    document.querySelectorAll<HTMLElement>(
      ':is([dir=auto], span):not([aria-hidden])',
    ),
    element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight, cssText: element.style.cssText};
    },
  );
  for (const {element, fontSize, lineHeight} of texts) {
    element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
  }
  return () =>
    texts.forEach(({element, cssText}) => (element.style.cssText = cssText));
}

export async function waitForPaint(page: Page) {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() =>
    Promise.allSettled(Array.from(document.images, image => image.decode())),
  );
}

/**
 * Writes VARIANT/NAME.png under SCREENSHOT_DIRECTORY, and does nothing when that variable is unset.
 * SCREENSHOT_VARIANTS is an optional comma-separated subset of the variants.
 */
export async function saveScreenshots(page: Page, name: string) {
  const {SCREENSHOT_DIRECTORY, SCREENSHOT_VARIANTS} = process.env;
  if (!SCREENSHOT_DIRECTORY) {
    return;
  }
  const originalViewport = page.viewportSize()!;
  for (const variantName of SCREENSHOT_VARIANTS?.split(',') ??
    Object.keys(VARIANTS)) {
    const {colorScheme, fontScale, ...viewport} =
      VARIANTS[variantName as keyof typeof VARIANTS];
    await page.setViewportSize(viewport);
    await page.emulateMedia({colorScheme});
    await waitForPaint(page);
    const restoreText =
      fontScale === 1 ? null : await page.evaluateHandle(scaleText, fontScale);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`),
    });
    await restoreText?.evaluate(restore => restore());
  }
  await page.setViewportSize(originalViewport);
}
