import type { ArchiveEntry } from '../../types/platform';
import { getFileDirectoryName, type FileTableName } from '../records/tables';
import {
  createInvalidBackupError,
  DATA_FILE_NAME,
  MAX_DATA_SIZE_BYTES,
  MAX_ENTRY_COUNT,
} from './backupFormat';

export interface ArchiveLayout {
  dataEntry: ArchiveEntry;
  findFileEntry(tableName: FileTableName, fileName: string): ArchiveEntry | undefined;
}

/** Windows tools can write backslashes and change a directory's case. macOS decomposes accents. */
function normalizePath(path: string): string {
  return path
    .replaceAll('\\', '/')
    .normalize('NFC')
    .replace(/^.*\//, directory => directory.toLowerCase());
}

/** Returns the path of the outermost `data.json`. Re-packing puts it inside a directory. */
function findDataPath(paths: readonly string[]): string {
  const [segments, nextSegments] = paths
    .filter(path => path === DATA_FILE_NAME || path.endsWith(`/${DATA_FILE_NAME}`))
    .map(path => path.split('/'))
    .sort((first, second) => first.length - second.length);
  if (!segments) {
    throw createInvalidBackupError('NO_DATA');
  }
  if (segments.length === nextSegments?.length) {
    throw createInvalidBackupError('SEVERAL_BACKUPS');
  }
  return segments.join('/');
}

/** Locates a backup in the listing of an archive and checks its limits, or throws BACKUP_INVALID. */
export function getArchiveLayout(entries: readonly ArchiveEntry[]): ArchiveLayout {
  const fileEntries = entries.filter(
    entry => !entry.isDirectory && !entry.name.startsWith('__MACOSX'),
  );
  if (fileEntries.length > MAX_ENTRY_COUNT) {
    throw createInvalidBackupError('TOO_MANY_ENTRIES');
  }
  if (fileEntries.some(entry => entry.isEncrypted)) {
    throw createInvalidBackupError('ENCRYPTED');
  }

  const entriesByPath = new Map(fileEntries.map(entry => [normalizePath(entry.name), entry]));
  const dataPath = findDataPath([...entriesByPath.keys()]);
  const dataEntry = entriesByPath.get(dataPath) as ArchiveEntry;
  if (dataEntry.sizeBytes > MAX_DATA_SIZE_BYTES) {
    throw createInvalidBackupError('DATA_TOO_LARGE');
  }

  const rootPrefix = dataPath.slice(0, -DATA_FILE_NAME.length);
  return {
    dataEntry,
    findFileEntry: (tableName, fileName) =>
      entriesByPath.get(
        normalizePath(`${rootPrefix}${getFileDirectoryName(tableName)}/${fileName}`),
      ),
  };
}
