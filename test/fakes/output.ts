import { existsSync } from 'node:fs';
import { createPdf } from '../files';
import { writeTemporaryFile } from './pickers';

/** Records the HTML and writes a blank PDF of one page. */
export function createFakePdfPrinter(temporaryDirectory) {
  const printedHtml = [];
  return {
    printedHtml,
    async printHtml(html) {
      printedHtml.push(html);
      return writeTemporaryFile(temporaryDirectory, await createPdf());
    },
  };
}

/** Like Android's file provider, it serves only existing files inside the cache directory. */
export function createFakeShareSheet(cacheDirectory) {
  const sharedFiles = [];
  const shareSheet = {
    sharedFiles,
    /** What the user does in the sheet. */
    result: 'SHARED',
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${cacheDirectory}/`) || !existsSync(path)) {
        throw new Error(`File cannot be shared: path=${path}`);
      }
      sharedFiles.push({ path, mimeType });
      return shareSheet.result;
    },
  };
  return shareSheet;
}
