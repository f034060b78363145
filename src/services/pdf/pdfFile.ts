import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from 'pdf-lib';
import { PDF_PAGE } from '../../constants/pdfPage';
import { t } from '../../i18n/i18n';
import type { PlatformServices } from '../../types/platform';
import { decodeBase64, encodeBase64 } from '../../utils/base64';
import { createYielder } from '../../utils/createYielder';
import { runWithFreeStorage } from '../storage/freeStorage';
import { writeShareableFile } from '../storage/shareableFile';

const FOOTER_FONT_SIZE_PT = 7.5;
const FOOTER_BASELINE_PT = 25;
const FOOTER_GRAY_LEVEL = 0.35;

/** Encoding a whole file at once would block the screen and more than double the memory in use. */
const WRITE_CHUNK_BYTE_COUNT = 512 * 1024;

export const PDF_MIME_TYPE = 'application/pdf';

export interface PdfFile {
  path: string;
  sizeBytes: number;
}

/** Parsing the printer's file also proves that it is a complete PDF. */
export async function printDocument(
  { deviceInfo, fileSystem, pdfPrinter }: PlatformServices,
  html: string,
): Promise<PDFDocument> {
  const printedPath = await runWithFreeStorage(deviceInfo, html.length, () =>
    pdfPrinter.printHtml(html),
  );
  const bytes = decodeBase64(await fileSystem.readFile(printedPath, 'base64'));
  await fileSystem.deletePath(printedPath);
  const document = await PDFDocument.load(bytes, {
    // Lets the event loop run after every 100 objects.
    parseSpeed: ParseSpeeds.Slow,
    updateMetadata: false,
  });
  if (document.getPageCount() === 0) {
    throw new Error(`Printed PDF has no pages: htmlLength=${html.length}`);
  }
  return document;
}

/**
 * Draws the notice and the page number on every page, because CSS page footers fail on WebKit.
 * The standard font covers Latin text only, so the footer must never hold user text.
 */
async function stampFooter(document: PDFDocument): Promise<void> {
  const yieldToEventLoop = createYielder();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const style = {
    size: FOOTER_FONT_SIZE_PT,
    y: FOOTER_BASELINE_PT,
    color: grayscale(FOOTER_GRAY_LEVEL),
  };
  const pages = document.getPages();
  for (const [index, page] of pages.entries()) {
    const pageLabel = t('common.pageNumber', { pageNumber: index + 1, pageCount: pages.length });
    const labelWidth = font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE_PT);
    page.setFont(font);
    page.drawText(t('pdf.notice'), { ...style, x: PDF_PAGE.marginPt });
    page.drawText(pageLabel, { ...style, x: page.getWidth() - PDF_PAGE.marginPt - labelWidth });
    await yieldToEventLoop();
  }
}

/** Stamps the footer and writes `document` where it can be shared. */
export async function savePdfFile(
  services: PlatformServices,
  document: PDFDocument,
  baseName: string,
): Promise<PdfFile> {
  await stampFooter(document);
  document.setTitle(baseName);
  document.setCreator(t('common.appName'));
  const bytes = await document.save();
  const path = await writeShareableFile(services, `${baseName}.pdf`, '', 'base64');
  await runWithFreeStorage(services.deviceInfo, bytes.length, async () => {
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTE_COUNT) {
      const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTE_COUNT);
      await services.fileSystem.appendFile(path, encodeBase64(chunk));
    }
  });
  return { path, sizeBytes: bytes.length };
}
