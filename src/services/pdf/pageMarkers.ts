import { PDFArray, PDFDict, PDFName, PDFString, type PDFPage } from 'pdf-lib';
import { PDF_PAGE } from '../../constants/pdfPage';
import { safeHtml, type Html, type HtmlContent } from './html';

// The printer does not report where it breaks pages, but it keeps links. An invisible link at the top
// of a block therefore shows which block starts a page.

const MARKER_URI_PREFIX = 'davit-block:';

/** Less than a line of text, so nothing can be printed above a marker within this distance. */
const MAX_TOP_OFFSET_PT = 3;

/** A block whose `markerIndex` is null gets no marker. */
export function wrapBlock(content: HtmlContent, markerIndex: number | null): Html {
  const marker =
    markerIndex !== null && safeHtml`<a href="${MARKER_URI_PREFIX}${markerIndex}"></a>`;
  return safeHtml`<div class="block">${marker}${content}</div>`;
}

/** Returns null if `page` does not start with a marked block, or if the printer has dropped the links. */
export function findStartingBlockIndex(page: PDFPage): number | null {
  const minTopPt = page.getHeight() - PDF_PAGE.marginPt - MAX_TOP_OFFSET_PT;
  for (const reference of page.node.Annots()?.asArray() ?? []) {
    const link = page.doc.context.lookup(reference, PDFDict);
    const { y, height } = link.lookup(PDFName.of('Rect'), PDFArray).asRectangle();
    const uri = link.lookupMaybe(PDFName.of('A'), PDFDict)?.lookup(PDFName.of('URI'));
    const text = uri instanceof PDFString ? uri.asString() : '';
    if (text.startsWith(MARKER_URI_PREFIX) && y + height >= minTopPt) {
      return Number(text.slice(MARKER_URI_PREFIX.length));
    }
  }
  return null;
}

export function removeMarkers(page: PDFPage): void {
  page.node.delete(PDFName.Annots);
}
