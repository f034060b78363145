import { ParseSpeeds, PDFDocument } from 'pdf-lib';
import { t } from '../../i18n/i18n';
import type { PlatformServices } from '../../types/platform';
import { decodeBase64, editBase64, encodeBase64 } from '../../utils/base64';
import { runWithFreeStorage } from '../storage/freeStorage';
import { writeShareableFile } from '../storage/shareableFile';
import { stampFooter } from './footer';
import { serializeDocument } from './serializeDocument';

/** Encoding a whole file at once would block the screen and more than double the memory in use. */
const WRITE_CHUNK_BYTE_COUNT = 512 * 1024;

export const PDF_MIME_TYPE = 'application/pdf';

export interface PdfFile {
  path: string;
  sizeBytes: number;
}

/** Returns the PDF of `html` as base64. */
export async function printHtml(
  { deviceInfo, fileSystem, pdfPrinter }: PlatformServices,
  html: string,
): Promise<string> {
  const printedPath = await runWithFreeStorage(deviceInfo, html.length, () =>
    pdfPrinter.printHtml(html),
  );
  const base64 = await fileSystem.readFile(printedPath, 'base64');
  await fileSystem.deletePath(printedPath);
  return base64;
}

/** Parsing the printer's file also proves that it is a complete PDF. */
export async function parseDocument(base64: string): Promise<PDFDocument> {
  const document = await PDFDocument.load(decodeBase64(base64), {
    // Lets the event loop run after every 100 objects.
    parseSpeed: ParseSpeeds.Slow,
    updateMetadata: false,
  });
  if (document.getPageCount() === 0) {
    throw new Error(`Printed PDF has no pages: base64Length=${base64.length}`);
  }
  return document;
}

/** Keeps the first object, which holds the file's header. */
function removeImageObjects(pdfText: string): string {
  return pdfText
    .split('endobj')
    .filter((object, index) => index === 0 || !object.includes('/Subtype /Image'))
    .join('endobj');
}

/** Leaves out the image objects, which take most of the time. The result is only for reading. */
export function parseWithoutImages(base64: string): Promise<PDFDocument> {
  return parseDocument(editBase64(base64, removeImageObjects));
}

/** Stamps the footer and writes `document` where it can be shared. */
export async function savePdfFile(
  services: PlatformServices,
  document: PDFDocument,
  baseName: string,
): Promise<PdfFile> {
  await stampFooter(document);
  document.setTitle(baseName);
  document.setCreator(t('common.appName'));
  const bytes = await serializeDocument(document);
  const path = await writeShareableFile(services, `${baseName}.pdf`, '', 'base64');
  await runWithFreeStorage(services.deviceInfo, bytes.length, async () => {
    for (let offset = 0; offset < bytes.length; offset += WRITE_CHUNK_BYTE_COUNT) {
      const chunk = bytes.subarray(offset, offset + WRITE_CHUNK_BYTE_COUNT);
      await services.fileSystem.appendFile(path, encodeBase64(chunk));
    }
  });
  return { path, sizeBytes: bytes.length };
}
