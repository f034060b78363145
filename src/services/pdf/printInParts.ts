import { PDFDocument } from 'pdf-lib';
import type { PlatformServices } from '../../types/platform';
import { createYielder } from '../../utils/createYielder';
import { renderDocument } from './blocks';
import type { HtmlContent } from './html';
import { findStartingBlockIndex, removeMarkers, renderMarkedBlock } from './pageMarkers';
import { printDocument } from './pdfFile';

// These bound the memory and the time of one conversion.
const MAX_PART_IMAGE_COUNT = 100;
const MAX_PART_BLOCK_COUNT = 200;

/** A piece of a document that is never split between parts. */
export interface PrintBlock {
  imagePaths?: string[];
  /** `images` holds the base64 data of each of `imagePaths`, in the same order. */
  render(images: string[]): HtmlContent;
}

function takePart(blocks: readonly PrintBlock[]): PrintBlock[] {
  const part: PrintBlock[] = [];
  let imageCount = 0;
  for (const block of blocks.slice(0, MAX_PART_BLOCK_COUNT)) {
    imageCount += block.imagePaths?.length ?? 0;
    if (imageCount > MAX_PART_IMAGE_COUNT) {
      break;
    }
    part.push(block);
  }
  return part;
}

async function renderPart(
  { fileSystem }: PlatformServices,
  part: readonly PrintBlock[],
): Promise<string> {
  const yieldToEventLoop = createYielder();
  const imagesByBlock = await Promise.all(
    part.map(({ imagePaths = [] }) =>
      Promise.all(imagePaths.map(path => fileSystem.readFile(path, 'base64'))),
    ),
  );
  const contents: HtmlContent[] = [];
  for (const [index, block] of part.entries()) {
    contents.push(renderMarkedBlock(block.render(imagesByBlock[index]), index));
    await yieldToEventLoop();
  }
  return renderDocument(contents);
}

/**
 * Prints `blocks` in as many conversions as the limits require, and joins the pages. The last page of
 * a part is rarely full, so it is dropped and its blocks start the next part.
 * `onPartStart` receives the fraction of `blocks` that is done, and can throw to stop the work.
 */
export async function printInParts(
  services: PlatformServices,
  blocks: readonly PrintBlock[],
  onPartStart: (fraction: number) => void,
): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  let startIndex = 0;
  while (startIndex < blocks.length) {
    onPartStart(startIndex / blocks.length);
    const part = takePart(blocks.slice(startIndex));
    const partDocument = await printDocument(services, await renderPart(services, part));
    const pages = partDocument.getPages();
    const isLastPart = startIndex + part.length === blocks.length;
    const carriedIndex =
      isLastPart || pages.length === 1 ? null : findStartingBlockIndex(pages[pages.length - 1]);
    const pageIndices = partDocument.getPageIndices();

    pages.forEach(removeMarkers);
    const keptIndices = carriedIndex === null ? pageIndices : pageIndices.slice(0, -1);
    for (const page of await document.copyPages(partDocument, keptIndices)) {
      document.addPage(page);
    }
    startIndex += carriedIndex ?? part.length;
  }
  return document;
}
