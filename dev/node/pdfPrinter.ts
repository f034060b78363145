import { chromium, type Browser } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { PDF_PAGE_STYLE } from '../../src/constants/pdfPage';
import type { PdfPrinter } from '../../src/types/platform';
import { findChromiumPath } from './chromium';

export interface ChromiumPdfPrinter extends PdfPrinter {
  close(): Promise<void>;
}

/** Starts Chromium for the first document and reuses it until `close`. */
export function createChromiumPdfPrinter(outputDirectory: string): ChromiumPdfPrinter {
  let browserPromise: Promise<Browser> | undefined;
  return {
    async printHtml(html) {
      browserPromise ??= chromium.launch({
        executablePath: findChromiumPath(),
        // Hinting for the screen spaces letters unevenly in print.
        args: ['--font-render-hinting=none'],
      });
      const page = await (await browserPromise).newPage();
      const path = `${outputDirectory}/${randomUUID()}.pdf`;
      try {
        await page.setContent(html + PDF_PAGE_STYLE);
        await page.pdf({ path, preferCSSPageSize: true, printBackground: true });
      } finally {
        await page.close();
      }
      return path;
    },
    async close() {
      await (await browserPromise)?.close();
    },
  };
}
