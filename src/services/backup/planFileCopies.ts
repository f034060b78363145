import { listRowIds } from '../../domain/records/recordSets';
import type { FileTableName } from '../../domain/records/tables';
import type { ChecklistDoc, Photo } from '../../types/entities';
import type { FileSystem } from '../../types/platform';
import { getRequiredValue, indexById } from '../../utils/collections';
import { createId } from '../../utils/ids';
import { getStorageDirectory } from '../storage/directories';
import { processFiles, type ProgressListener } from './backupProgress';
import { getStoredFileSizes } from './storedFiles';

const FILE_EXTENSIONS: Record<FileTableName, string> = { photos: 'jpg', checklistDocs: 'pdf' };

/** Names that need no escaping in a path, a URI or HTML. */
const SAFE_FILE_NAME_PATTERN = /^\w[\w.-]{0,120}$/;

/** Reaches past the JPEG header, which all photos share, into the picture. */
const COMPARED_HEADER_BYTES = 4096;

interface FileCopy {
  stagedPath: string;
  targetPath: string;
  sizeBytes: number;
}

interface FileRows<Row> {
  localRows: readonly Row[];
  importedRows: readonly Row[];
  /** The path of each staged file by the id of its row in the backup. */
  stagedPaths: ReadonlyMap<string, string>;
  /** True if a stored file stays unless it is truncated, that is, shorter than the staged file. */
  keepsLocalFiles: boolean;
  onProgress: ProgressListener;
}

interface FilePlan<Row> {
  rows: Row[];
  copies: FileCopy[];
  /** True if a row keeps a stored file that the archive did not supply. */
  hasLocalOnlyFile: boolean;
}

async function hasSameContent(
  fileSystem: FileSystem,
  path: string,
  otherPath: string,
): Promise<boolean> {
  return (await fileSystem.hashFile(path)) === (await fileSystem.hashFile(otherPath));
}

/** `copyPath` is the shorter file. */
async function isTruncatedCopy(
  fileSystem: FileSystem,
  copyPath: string,
  originalPath: string,
): Promise<boolean> {
  const copyHeader = await fileSystem.readFileHeader(copyPath, COMPARED_HEADER_BYTES);
  const originalHeader = await fileSystem.readFileHeader(originalPath, COMPARED_HEADER_BYTES);
  return copyHeader.every((byte, index) => byte === originalHeader[index]);
}

/**
 * Decides the stored file of each imported row, and lists the staged files to copy. A name never
 * comes to mean different bytes, because the undo snapshot and the thumbnails rely on it: a row
 * whose file name is in use for another file gets a new name.
 */
export async function planFileCopies<Row extends Photo | ChecklistDoc>(
  fileSystem: FileSystem,
  tableName: FileTableName,
  { localRows, importedRows, stagedPaths, keepsLocalFiles, onProgress }: FileRows<Row>,
): Promise<FilePlan<Row>> {
  const directory = getStorageDirectory(fileSystem, tableName);
  const storedSizes = await getStoredFileSizes(fileSystem, tableName);
  const localRowsById = indexById(localRows);
  const usedNames = new Set([...storedSizes.keys(), ...localRows.map(row => row.fileName)]);
  // Keyed by file name, because several rows can share one file.
  const copies = new Map<string, FileCopy>();
  let hasLocalOnlyFile = false;

  function reserveFileName(preferredName: string): string {
    const isAvailable = SAFE_FILE_NAME_PATTERN.test(preferredName) && !usedNames.has(preferredName);
    const fileName = isAvailable ? preferredName : `${createId()}.${FILE_EXTENSIONS[tableName]}`;
    usedNames.add(fileName);
    return fileName;
  }

  /** True if the staged file is the stored file itself, or only its beginning. */
  async function isPartOfStoredFile(
    storedName: string,
    stagedPath: string,
    stagedSizeBytes: number,
  ): Promise<boolean> {
    const storedPath = `${directory}/${storedName}`;
    const isShorter = stagedSizeBytes < getRequiredValue(storedSizes, storedName);
    return (
      stagedPath === storedPath ||
      (isShorter && (await isTruncatedCopy(fileSystem, stagedPath, storedPath)))
    );
  }

  async function planFile(row: Row): Promise<string> {
    const ids = listRowIds(row);
    const [stagedPath] = ids.flatMap(id => stagedPaths.get(id) ?? []);
    const localNames = ids.flatMap(id => localRowsById.get(id)?.fileName ?? []);
    const storedName = localNames.find(name => storedSizes.has(name));
    const sizeBytes = stagedPath ? await fileSystem.getFileSize(stagedPath) : 0;

    if (
      storedName &&
      (!stagedPath || (await isPartOfStoredFile(storedName, stagedPath, sizeBytes)))
    ) {
      hasLocalOnlyFile = true;
      return storedName;
    }
    if (storedName && keepsLocalFiles && getRequiredValue(storedSizes, storedName) >= sizeBytes) {
      return storedName;
    }
    const isNameStored = storedSizes.has(row.fileName);
    const path = `${directory}/${row.fileName}`;
    if (stagedPath && isNameStored && (await hasSameContent(fileSystem, stagedPath, path))) {
      return row.fileName;
    }
    const isOwnMissingFile = !isNameStored && localNames.includes(row.fileName);
    const fileName = isOwnMissingFile ? row.fileName : reserveFileName(row.fileName);
    if (stagedPath) {
      copies.set(fileName, { stagedPath, targetPath: `${directory}/${fileName}`, sizeBytes });
    }
    return fileName;
  }

  const rows: Row[] = [];
  await processFiles('COMPARING', importedRows, onProgress, async row => {
    const fileName = await planFile(row);
    rows.push(fileName === row.fileName ? row : { ...row, fileName });
  });
  return { rows, copies: [...copies.values()], hasLocalOnlyFile };
}
