async function loadPdf(content) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  return getDocument({ data: new Uint8Array(content), verbosity: 0 }).promise;
}

/** Returns the text of each page without white space, which depends on the line breaks. */
export async function readPageTexts(content) {
  const pdf = await loadPdf(content);
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const { items } = await (await pdf.getPage(index + 1)).getTextContent();
      return items
        .map(item => item.str)
        .join('')
        .normalize('NFKC')
        .replace(/\s/g, '');
    }),
  );
}

/** Returns the distance from the top of the last page to the baseline of its first text. */
export async function readLastPageTextOffsetPt(content) {
  const pdf = await loadPdf(content);
  const page = await pdf.getPage(pdf.numPages);
  const { items } = await page.getTextContent();
  return page.getViewport({ scale: 1 }).height - items[0].transform[5];
}
