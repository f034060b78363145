import { PDFDocument, PDFString } from 'pdf-lib';
import { writeTemporaryFile } from '../../../test/fakes/pickers';
import { getPrintedText } from '../../../test/reports';
import { createTestServices } from '../../../test/testServices';
import { printInParts } from './printInParts';

const PAGE_TOP_PT = 808;
const BLOCKS = Array.from({ length: 201 }, (_, index) => ({ render: () => `Block ${index}` }));

/** Two pages. The second has the marker of block 190 at `markerTopPt`. */
async function createFirstPart(markerTopPt) {
  const document = await PDFDocument.create();
  document.addPage([595, 842]);
  const link = document.context.obj({
    Subtype: 'Link',
    Rect: [34, markerTopPt - 1, 35, markerTopPt],
    A: { URI: PDFString.of('davit-block:190') },
  });
  document.addPage([595, 842]).node.addAnnot(document.context.register(link));
  return Buffer.from(await document.save());
}

async function printBlocks(markerTopPt) {
  const services = await createTestServices();
  const path = writeTemporaryFile(services.temporaryDirectory, await createFirstPart(markerTopPt));
  jest.spyOn(services.pdfPrinter, 'printHtml').mockResolvedValueOnce(path);
  const document = await printInParts(services, BLOCKS, () => {});
  return { pages: document.getPages(), secondPartText: getPrintedText(services) };
}

it('moves the blocks of the last page to the next part', async () => {
  const { pages, secondPartText } = await printBlocks(PAGE_TOP_PT);

  expect(secondPartText).toMatch(/^ Block 190 /);
  expect(pages).toHaveLength(2);
});

it('keeps a last page that starts inside a block', async () => {
  const { pages, secondPartText } = await printBlocks(PAGE_TOP_PT - 11);

  expect(secondPartText).toBe(' Block 200 ');
  expect(pages).toHaveLength(3);
});

it('leaves no marker in the document', async () => {
  const { pages } = await printBlocks(PAGE_TOP_PT - 11);

  expect(pages[1].node.Annots()).toBeUndefined();
});
