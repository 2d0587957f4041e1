import type {Locator, Page} from '@playwright/test';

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

export function getDialogButton(page: Page, name: string) {
  return getButton(page.getByRole('dialog'), name);
}

export function getField(page: Page, label: string) {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

export function getChart(page: Page, title: string) {
  return page.getByRole('img', {name: title});
}
