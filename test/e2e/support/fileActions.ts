import {readFile} from 'node:fs/promises';
import {expect, type Page} from '@playwright/test';
import {getButton} from './locators';

export const TYPED_CSV = `Shoebox cards;;;;;;;;

Player;Year;Set;Card #;Qty;Paid;Bought;Grade;Value
Darius Whitlock;1986-87;Apex;57;1;$1.250,50;03/04/2024;PSA 8;4000
José Álvarez;1989;Upper Crest;001;2;12,00;05/06/2023;;15
Mateo Calloway;1992;Apex;10-Apr;1;;;;
=Renata Valcourt;2001;Pitch Kings;4/10;1;;;;
`;

/** Taps a button and returns the file that it shares. The preview's share sheet is a download. */
export async function shareFile(page: Page, buttonName: RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  const name = download.suggestedFilename();
  await expect(page.getByRole('dialog')).toBeHidden();
  return {name, text: await readFile(await download.path(), 'utf8')};
}

/** The preview's renderer leaves text uncompressed, as `(text) Tj`. */
export function parsePdf(content: string) {
  expect(content.slice(0, 5)).toBe('%PDF-');
  return {
    pageCount: content.match(/\/Type \/Page\b/g)?.length,
    text: [...content.matchAll(/^(?:T\* )?\((.*)\) Tj$/gm)]
      .map(match => match[1])
      .join(' '),
  };
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'shoebox.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}
