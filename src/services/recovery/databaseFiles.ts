import { DATABASE_FILE_NAME } from '../../constants/database';
import { FILE_TABLE_NAMES, type FileTableName } from '../../domain/records/tables';
import type { AutomaticCopy } from '../../domain/recovery/recoveryViews';
import type { Instant } from '../../types/entities';
import type { DirectoryEntry, FileSystem, PlatformServices } from '../../types/platform';
import { createId } from '../../utils/ids';
import { getStorageDirectory } from '../storage/directories';

// Beside the database, the data directory holds `copy-<sequence number>-<timestamp>.sqlite` and
// `damaged-<id>.sqlite`. A file gets one of these names, or the database's, only when complete.

const COPY_NAME_PATTERN = /^copy-(\d+)-(\d+)\.sqlite$/;
const DAMAGED_NAME_PREFIX = 'damaged-';
/** SQLite would apply a journal that is left behind to the next file of the same name. */
const FILE_SUFFIXES = ['', '-journal'];

export interface StoredFile extends DirectoryEntry {
  tableName: FileTableName;
}

export function getDatabasePath(fileSystem: FileSystem, fileName: string): string {
  return `${fileSystem.dataDirectory}/${fileName}`;
}

export function formatCopyName(sequenceNumber: number, createdAt: Instant): string {
  return `copy-${sequenceNumber}-${Date.parse(createdAt)}.sqlite`;
}

/** Returns the newest copy first. */
export async function listAutomaticCopies(fileSystem: FileSystem): Promise<AutomaticCopy[]> {
  const entries = await fileSystem.listDirectory(fileSystem.dataDirectory);
  return entries
    .map(({ name }) => COPY_NAME_PATTERN.exec(name))
    .filter(match => match !== null)
    .map(([fileName, sequenceNumber, timestampMs]) => ({
      fileName,
      sequenceNumber: Number(sequenceNumber),
      createdAt: new Date(Number(timestampMs)).toISOString(),
    }))
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Lists the photo and checklist files, whether or not a record refers to them. */
export async function listStoredFiles(fileSystem: FileSystem): Promise<StoredFile[]> {
  const fileLists = FILE_TABLE_NAMES.map(async tableName => {
    const entries = await fileSystem.listDirectory(getStorageDirectory(fileSystem, tableName));
    return entries.map(entry => ({ ...entry, tableName }));
  });
  return (await Promise.all(fileLists)).flat();
}

/** False on the first launch after an installation. */
export async function hasFilesOfEarlierDatabase(fileSystem: FileSystem): Promise<boolean> {
  const entries = await fileSystem.listDirectory(fileSystem.dataDirectory);
  return (
    entries.some(
      ({ name }) => COPY_NAME_PATTERN.test(name) || name.startsWith(DAMAGED_NAME_PREFIX),
    ) || (await listStoredFiles(fileSystem)).length > 0
  );
}

export async function deleteDatabaseFile(
  { fileSystem, closeSqlConnection }: PlatformServices,
  fileName: string,
): Promise<void> {
  await closeSqlConnection(fileName);
  for (const suffix of FILE_SUFFIXES) {
    await fileSystem.deletePath(getDatabasePath(fileSystem, fileName + suffix));
  }
}

/** Resolves if no file has the name `fileName`. */
export async function renameDatabaseFile(
  { fileSystem, closeSqlConnection }: PlatformServices,
  fileName: string,
  targetFileName: string,
): Promise<void> {
  await closeSqlConnection(fileName);
  for (const suffix of FILE_SUFFIXES) {
    const path = getDatabasePath(fileSystem, fileName + suffix);
    if (await fileSystem.exists(path)) {
      await fileSystem.moveFile(path, getDatabasePath(fileSystem, targetFileName + suffix));
    }
  }
}

/** Keeps the damaged file. If the app is killed in between, the next launch offers recovery again. */
export async function replaceDamagedDatabase(
  platform: PlatformServices,
  replacementFileName: string,
): Promise<void> {
  const damagedFileName = `${DAMAGED_NAME_PREFIX}${createId()}.sqlite`;
  await renameDatabaseFile(platform, DATABASE_FILE_NAME, damagedFileName);
  await renameDatabaseFile(platform, replacementFileName, DATABASE_FILE_NAME);
}
