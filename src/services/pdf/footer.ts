import {
  degrees,
  drawText,
  grayscale,
  PDFContentStream,
  StandardFonts,
  type PDFDocument,
} from 'pdf-lib';
import { PDF_PAGE } from '../../constants/pdfPage';
import { t } from '../../i18n/i18n';
import { createYielder } from '../../utils/createYielder';

const TEXT_STYLE = {
  size: 7.5,
  y: 25,
  color: grayscale(0.35),
  rotate: degrees(0),
  xSkew: degrees(0),
  ySkew: degrees(0),
};

/** `page.drawText` would compress each page's few bytes, which takes longer than parsing the page. */
const IS_COMPRESSED = false;

/**
 * Draws the notice and the page number on every page, because CSS page footers fail on WebKit.
 * The standard font covers Latin text only, so the footer must never hold user text.
 */
export async function stampFooter(document: PDFDocument): Promise<void> {
  const { context } = document;
  const yieldToEventLoop = createYielder();
  const font = await document.embedFont(StandardFonts.Helvetica);
  const notice = font.encodeText(t('pdf.notice'));
  const pages = document.getPages();
  for (const [index, page] of pages.entries()) {
    const style = { ...TEXT_STYLE, font: page.node.newFontDictionary(font.name, font.ref) };
    const label = t('common.pageNumber', { pageNumber: index + 1, pageCount: pages.length });
    const labelX = page.getWidth() - PDF_PAGE.marginPt - font.widthOfTextAtSize(label, style.size);
    const operators = [
      ...drawText(notice, { ...style, x: PDF_PAGE.marginPt }),
      ...drawText(font.encodeText(label), { ...style, x: labelX }),
    ];
    const stream = PDFContentStream.of(context.obj({}), operators, IS_COMPRESSED);
    page.node.addContentStream(context.register(stream));
    await yieldToEventLoop();
  }
}
