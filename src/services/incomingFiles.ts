import type { PickedDocument, PlatformServices } from '../types/platform';
import { hasPdfSignature } from './checklists/checklistImport';

export type FileKind = 'BACKUP' | 'CHECKLIST' | 'SPREADSHEET';

/** The entries that mark an `.xlsx` and an `.ods` file, which are both ZIP archives. */
const WORKBOOK_ENTRY_NAMES = ['[Content_Types].xml', 'mimetype'];

/**
 * Judges a file by its bytes, because it may have no name. Each kind's own reader validates it, and
 * words the error for a file that is of none.
 */
export async function getFileKind(
  { archiver, fileSystem }: PlatformServices,
  { path, name }: PickedDocument,
): Promise<FileKind> {
  const isZip = String.fromCharCode(...(await fileSystem.readFileHeader(path, 4))) === 'PK\x03\x04';
  if (isZip && !/\.xlsx$/i.test(name)) {
    const entries = await archiver.listEntries(path).catch(() => []);
    return entries.some(entry => WORKBOOK_ENTRY_NAMES.includes(entry.name))
      ? 'SPREADSHEET'
      : 'BACKUP';
  }
  if (!isZip && (/\.pdf$/i.test(name) || (await hasPdfSignature(fileSystem, path)))) {
    return 'CHECKLIST';
  }
  return /\.zip$/i.test(name) ? 'BACKUP' : 'SPREADSHEET';
}
