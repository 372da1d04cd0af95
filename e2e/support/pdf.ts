import { expect, type Locator, type Page, test } from '@playwright/test';
import range from 'lodash/range';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

import { tapButton } from './wizard';

// pdf.js needs this method of Node 21 to list the images of a page that has text.
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, byteLength) {
  return this.slice(0, byteLength);
};

/** Decoded pixels, as sharp's `raw` input takes them. */
export type PdfImage = Awaited<ReturnType<typeof extractImages>>[number] & { pageNumber: number };

export interface SharedPdf {
  fileName: string;
  bytes: Buffer;
  /** Each run of white space is one space. */
  pageTexts: string[];
  text: string;
  images: PdfImage[];
  pageSizePt: number[];
}

/** Locates the browser's stand-in for the system share sheet. */
export function locateShareSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Share', exact: true });
}

async function printHtml(page: Page, html: string): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ preferCSSPageSize: true, path: test.info().outputPath('export.pdf') });
  await printPage.close();
  return bytes;
}

/** Prints the document in the share sheet with Chromium, as Android does, and closes the sheet. */
export async function readSharedPdf(page: Page): Promise<SharedPdf> {
  const shareSheet = locateShareSheet(page);
  const fileName = await shareSheet.getByRole('heading').innerText();
  const html = await shareSheet.locator('iframe').evaluate((frame: HTMLIFrameElement) => frame.srcdoc);
  await shareSheet.getByRole('button', { name: 'Close' }).click();
  await expect(shareSheet).toBeHidden();

  const bytes = await printHtml(page, html);
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const images: PdfImage[] = [];
  for (const pageNumber of range(1, pdf.numPages + 1)) {
    images.push(...(await extractImages(pdf, pageNumber)).map((image) => ({ ...image, pageNumber })));
  }
  const pageSizePt = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { fileName, bytes, pageTexts, text: pageTexts.join('\n'), images, pageSizePt };
}

/** Taps "Export PDF" on the Summary or in an open project menu. */
export async function exportPdf(page: Page): Promise<SharedPdf> {
  await tapButton(page, 'Export PDF');
  return readSharedPdf(page);
}
