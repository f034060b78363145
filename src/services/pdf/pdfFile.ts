import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from 'pdf-lib';
import { PDF_PAGE } from '../../constants/pdfPage';
import { t } from '../../i18n/i18n';
import type { PlatformServices } from '../../types/platform';
import { decodeBase64, encodeBase64 } from '../../utils/base64';
import { runWithFreeStorage } from '../storage/freeStorage';
import { writeShareableFile } from '../storage/shareableFile';

const FOOTER_FONT_SIZE_PT = 7.5;
const FOOTER_BASELINE_PT = 25;
const FOOTER_GRAY_LEVEL = 0.35;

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
  const base64 = await fileSystem.readFile(printedPath, 'base64');
  await fileSystem.deletePath(printedPath);
  const document = await PDFDocument.load(decodeBase64(base64), {
    parseSpeed: ParseSpeeds.Fast,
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
  const font = await document.embedFont(StandardFonts.Helvetica);
  const style = {
    font,
    size: FOOTER_FONT_SIZE_PT,
    y: FOOTER_BASELINE_PT,
    color: grayscale(FOOTER_GRAY_LEVEL),
  };
  const pages = document.getPages();
  pages.forEach((page, index) => {
    const pageLabel = t('common.pageNumber', { pageNumber: index + 1, pageCount: pages.length });
    const labelWidth = font.widthOfTextAtSize(pageLabel, FOOTER_FONT_SIZE_PT);
    page.drawText(t('pdf.notice'), { ...style, x: PDF_PAGE.marginPt });
    page.drawText(pageLabel, { ...style, x: page.getWidth() - PDF_PAGE.marginPt - labelWidth });
  });
}

/** Joins printed documents, stamps the footer and writes the result where it can be shared. */
export async function writePdfFile(
  services: PlatformServices,
  [document, ...laterDocuments]: PDFDocument[],
  baseName: string,
): Promise<PdfFile> {
  for (const laterDocument of laterDocuments) {
    const pages = await document.copyPages(laterDocument, laterDocument.getPageIndices());
    pages.forEach(page => document.addPage(page));
  }
  await stampFooter(document);
  document.setTitle(baseName);
  document.setCreator(t('common.appName'));
  const path = await writeShareableFile(
    services,
    `${baseName}.pdf`,
    encodeBase64(await document.save()),
    'base64',
  );
  return { path, sizeBytes: await services.fileSystem.getFileSize(path) };
}
