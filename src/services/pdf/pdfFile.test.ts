import { PDFDocument } from 'pdf-lib';
import { parseWithoutImages } from './pdfFile';

/** With object streams, pdf-lib writes the image as the first object of the file. */
async function parseImagePage(useObjectStreams) {
  const source = await PDFDocument.create();
  source.addPage();
  const image = source.context.stream('pixels', { Type: 'XObject', Subtype: 'Image' });
  const imageReference = source.context.register(image);
  const document = await parseWithoutImages(await source.saveAsBase64({ useObjectStreams }));
  return { document, imageReference };
}

it('leaves out an image object', async () => {
  const { document, imageReference } = await parseImagePage(false);

  expect(document.context.lookup(imageReference)).toBeUndefined();
});

it('parses the pages of a file that starts with an image', async () => {
  const { document } = await parseImagePage(true);

  expect(document.getPageCount()).toBe(1);
});
