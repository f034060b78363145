import { chromium, type Page } from '@playwright/test';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'node:crypto';
import { PDF_PAGE_STYLE } from '../../src/constants/pdfPage';
import type { PdfPrinter } from '../../src/types/platform';
import { findChromiumPath } from './chromium';

export interface ChromiumPdfPrinter extends PdfPrinter {
  close(): Promise<void>;
}

async function openPage(): Promise<Page> {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    // Hinting for the screen spaces letters unevenly in print.
    args: ['--font-render-hinting=none'],
  });
  return browser.newPage();
}

/** Starts Chromium for the first document, and prints one document at a time, as the adapter does. */
export function createChromiumPdfPrinter(outputDirectory: string): ChromiumPdfPrinter {
  const mutex = new Mutex();
  let page: Page | undefined;
  return {
    printHtml: html =>
      mutex.runExclusive(async () => {
        page ??= await openPage();
        const path = `${outputDirectory}/${randomUUID()}.pdf`;
        await page.setContent(html + PDF_PAGE_STYLE);
        await page.pdf({ path, preferCSSPageSize: true, printBackground: true });
        return path;
      }),
    async close() {
      await page?.context().browser()?.close();
    },
  };
}
