import { PDFDocument, PDFString } from 'pdf-lib';
import { writeTemporaryFile } from '../../../test/fakes/pickers';
import { getPrintedText } from '../../../test/reports';
import { createTestServices } from '../../../test/testServices';
import { printInParts } from './printInParts';

const PAGE_TOP_PT = 808;
const BLOCKS = Array.from({ length: 201 }, (_, index) => ({ render: () => `Block ${index}` }));

/** The second of `pageCount` pages has the marker of block 190 at `markerTopPt`. */
async function createFirstPart(markerTopPt, pageCount) {
  const document = await PDFDocument.create();
  const pages = Array.from({ length: pageCount }, () => document.addPage([595, 842]));
  const link = document.context.obj({
    Subtype: 'Link',
    Rect: [34, markerTopPt - 1, 35, markerTopPt],
    A: { URI: PDFString.of('davit-block:190') },
  });
  pages[1].node.addAnnot(document.context.register(link));
  return Buffer.from(await document.save());
}

async function printBlocks(markerTopPt, pageCount = 2) {
  const services = await createTestServices();
  const firstPart = await createFirstPart(markerTopPt, pageCount);
  const path = writeTemporaryFile(services.temporaryDirectory, firstPart);
  jest.spyOn(services.pdfPrinter, 'printHtml').mockResolvedValueOnce(path);
  const document = await printInParts(services, BLOCKS, () => {});
  return { pages: document.getPages(), secondPartText: getPrintedText(services) };
}

it('moves the blocks of the last page to the next part', async () => {
  const { pages, secondPartText } = await printBlocks(PAGE_TOP_PT);

  expect(secondPartText).toMatch(/^ Block 190 /);
  expect(pages).toHaveLength(2);
});

it('restarts at an earlier page if the last page starts inside a block', async () => {
  const { pages, secondPartText } = await printBlocks(PAGE_TOP_PT, 3);

  expect(secondPartText).toMatch(/^ Block 190 /);
  expect(pages).toHaveLength(2);
});

it('keeps every page if none starts with a marked block', async () => {
  const { pages, secondPartText } = await printBlocks(PAGE_TOP_PT - 11);

  expect(secondPartText).toBe(' Block 200 ');
  expect(pages).toHaveLength(3);
});

it('leaves no marker in the document', async () => {
  const { pages } = await printBlocks(PAGE_TOP_PT - 11);

  expect(pages[1].node.Annots()).toBeUndefined();
});
