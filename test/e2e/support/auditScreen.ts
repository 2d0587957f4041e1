import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';
import {MIN_TOUCH_TARGET} from '../../../src/theme/tokens';
import {saveScreenshots} from './screenshots';

/** Runs in the page. Lists the controls under `minTargetSize`, and the controls and texts that are cut off at the side. */
function listLayoutViolations(minTargetSize: number) {
  const CONTROL_SELECTOR =
    'button, a, input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=slider]';
  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  return Array.from(
    document.querySelectorAll(`${CONTROL_SELECTOR}, [dir=auto]`),
  )
    .filter(
      element =>
        element.checkVisibility({opacityProperty: true}) &&
        !element.closest('[aria-hidden=true]'),
    )
    .flatMap(element => {
      const {left, right, width, height} = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      return [
        element.matches(CONTROL_SELECTOR) &&
          Math.round(Math.min(width, height)) < minTargetSize &&
          `"${name}" measures ${width} by ${height}`,
        (left < -1 || right > window.innerWidth + 1) &&
          !isInHorizontalScroller(element) &&
          `"${name}" spans ${left} to ${right}`,
        element.matches('[data-testid=button-text]') &&
          element.scrollWidth > element.clientWidth &&
          `"${name}" is truncated`,
      ].filter(Boolean);
    });
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({colorScheme});
  // The media query's change event fires in the first frame, and React has committed by the second.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

async function listAxeViolations(builder: AxeBuilder) {
  // The default mode opens a second page for each run, which only cross-origin frames need.
  const {violations} = await builder.setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Waits for `readyLocator`, then checks the page's layout and runs axe in both themes. A finding does not end the test. */
export async function auditScreen(name: string, readyLocator: Locator) {
  const page = readyLocator.page();
  const createBuilder = () =>
    new AxeBuilder({page}).options({resultTypes: ['violations']});
  await expect(readyLocator).toBeVisible();

  // The themes differ in colour alone, so the dark one needs only the colour rules.
  await setColorScheme(page, 'dark');
  const darkViolations = await listAxeViolations(
    createBuilder().withRules(['color-contrast', 'link-in-text-block']),
  );
  await setColorScheme(page, 'light');
  const lightViolations = await listAxeViolations(createBuilder());
  const layoutViolations = await page.evaluate(
    listLayoutViolations,
    MIN_TOUCH_TARGET,
  );
  expect
    .soft([...darkViolations, ...lightViolations, ...layoutViolations], name)
    .toEqual([]);
  await saveScreenshots(page, name);
}
