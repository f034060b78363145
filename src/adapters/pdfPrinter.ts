import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import { PDF_PAGE, PDF_PAGE_STYLE } from '../constants/pdfPage';
import type { FileSystem, PdfPrinter } from '../types/platform';
import { createId } from '../utils/ids';

/** iOS never settles if its web view fails. Android rejects after 30 seconds by itself. */
export const PRINT_TIMEOUT_MS = 60_000;

function convertHtml(html: string): Promise<PDFResult> {
  return generatePDF({
    // Android takes the margins from `@page`, and iOS from the padding options.
    html: Platform.OS === 'android' ? html + PDF_PAGE_STYLE : html,
    fileName: createId(),
    width: PDF_PAGE.widthPt,
    height: PDF_PAGE.heightPt,
    paddingTop: PDF_PAGE.marginPt,
    paddingLeft: PDF_PAGE.marginPt,
    paddingRight: PDF_PAGE.marginPt,
    paddingBottom: PDF_PAGE.bottomMarginPt,
    // The default on iOS is beige.
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
}

function convertHtmlWithTimeout(html: string): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF conversion timed out: timeoutMs=${PRINT_TIMEOUT_MS}`)),
      PRINT_TIMEOUT_MS,
    );
    convertHtml(html)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createPdfPrinter(fileSystem: FileSystem): PdfPrinter {
  // During a conversion, a second call rejects on Android and replaces the first on iOS.
  const mutex = new Mutex();
  return {
    async printHtml(html) {
      const { filePath } = await mutex.runExclusive(() => convertHtmlWithTimeout(html));
      // iOS resolves even if it could not write the file.
      if (!(await fileSystem.exists(filePath)) || (await fileSystem.getFileSize(filePath)) === 0) {
        throw new Error(`PDF file is missing or empty: filePath=${filePath}`);
      }
      return filePath;
    },
  };
}
