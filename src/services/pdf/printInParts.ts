import { PDFDocument } from 'pdf-lib';
import type { PlatformServices } from '../../types/platform';
import { createYielder } from '../../utils/createYielder';
import { renderDocument } from './blocks';
import type { HtmlContent } from './html';
import { findStartingBlockIndex, removeMarkers, wrapBlock } from './pageMarkers';
import { parseDocument, parseWithoutImages, printHtml } from './pdfFile';

// These bound the memory and the time of one conversion.
const MAX_PART_IMAGE_COUNT = 100;
const MAX_PART_BLOCK_COUNT = 200;
/** The number of blocks at the end of a part that get a marker. A page holds fewer. */
const MARKED_BLOCK_COUNT = 30;

/** A piece of a document that is never split between parts. */
export interface PrintBlock {
  imagePaths?: string[];
  /** `images` holds the base64 data of each of `imagePaths`, in the same order. */
  render(images: string[]): HtmlContent;
}

/** The page and the block of a part from which the next part prints again. */
interface RestartPoint {
  pageIndex: number;
  blockIndex: number;
}

interface PrintedPart {
  base64: string;
  restartPoint: RestartPoint | null;
}

type BlockContents = Map<PrintBlock, HtmlContent>;

/** Returns as many blocks from `startIndex` as one conversion may hold. */
function takePart(blocks: readonly PrintBlock[], startIndex: number): PrintBlock[] {
  const part: PrintBlock[] = [];
  let imageCount = 0;
  for (const block of blocks.slice(startIndex, startIndex + MAX_PART_BLOCK_COUNT)) {
    imageCount += block.imagePaths?.length ?? 0;
    if (imageCount > MAX_PART_IMAGE_COUNT) {
      break;
    }
    part.push(block);
  }
  return part;
}

/** Adds each block of `part` that `contents` lacks. */
async function renderBlocks(
  { fileSystem }: PlatformServices,
  part: readonly PrintBlock[],
  contents: BlockContents,
): Promise<void> {
  const yieldToEventLoop = createYielder();
  for (const block of part.filter(candidate => !contents.has(candidate))) {
    const images = await Promise.all(
      (block.imagePaths ?? []).map(path => fileSystem.readFile(path, 'base64')),
    );
    contents.set(block, block.render(images));
    await yieldToEventLoop();
  }
}

/** The first block has no marker, because restarting there would make no progress. */
function renderPart(part: readonly PrintBlock[], contents: BlockContents): string {
  const firstMarkedIndex = Math.max(1, part.length - MARKED_BLOCK_COUNT);
  return renderDocument(
    part.map((block, index) =>
      wrapBlock(contents.get(block) ?? null, index >= firstMarkedIndex ? index : null),
    ),
  );
}

/** Returns the last page that starts with a marked block, or null if there is none. */
async function findRestartPoint(base64: string): Promise<RestartPoint | null> {
  const pages = (await parseWithoutImages(base64)).getPages();
  for (let pageIndex = pages.length - 1; pageIndex >= 0; pageIndex -= 1) {
    const blockIndex = findStartingBlockIndex(pages[pageIndex]);
    if (blockIndex !== null) {
      return { pageIndex, blockIndex };
    }
  }
  return null;
}

async function appendPages(
  document: PDFDocument,
  { base64, restartPoint }: PrintedPart,
): Promise<void> {
  const partDocument = await parseDocument(base64);
  const keptIndices = partDocument.getPageIndices().slice(0, restartPoint?.pageIndex);
  partDocument.getPages().forEach(removeMarkers);
  for (const page of await document.copyPages(partDocument, keptIndices)) {
    document.addPage(page);
  }
}

/**
 * Prints `blocks` in as many conversions as the limits require, and joins the pages. The last page of
 * a part is rarely full, so its blocks are printed again at the start of the next part.
 * `onPartStart` receives the fraction of `blocks` that is done, and can throw to stop the work.
 */
export async function printInParts(
  services: PlatformServices,
  blocks: readonly PrintBlock[],
  onPartStart: (fraction: number) => void,
): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const contents: BlockContents = new Map();
  const printedParts: PrintedPart[] = [];

  async function appendPrintedParts(): Promise<void> {
    for (const printedPart of printedParts.splice(0)) {
      await appendPages(document, printedPart);
    }
  }

  let startIndex = 0;
  while (startIndex < blocks.length) {
    onPartStart(startIndex / blocks.length);
    const part = takePart(blocks, startIndex);
    const endIndex = startIndex + part.length;
    await renderBlocks(services, part, contents);
    const [base64] = await Promise.all([
      printHtml(services, renderPart(part, contents)),
      // The printer works in another process. Meanwhile, the next part is rendered and the
      // previous one is appended.
      renderBlocks(services, takePart(blocks, endIndex), contents).then(appendPrintedParts),
    ]);
    const restartPoint = endIndex < blocks.length ? await findRestartPoint(base64) : null;
    printedParts.push({ base64, restartPoint });
    const printedBlocks = part.slice(0, restartPoint?.blockIndex);
    printedBlocks.forEach(block => contents.delete(block));
    startIndex += printedBlocks.length;
  }
  await appendPrintedParts();
  return document;
}
