/** Returns the text of each page without white space, which depends on the line breaks. */
export async function readPageTexts(content) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(content), verbosity: 0 }).promise;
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
