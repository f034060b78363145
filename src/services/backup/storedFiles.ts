import type { FileTableName } from '../../domain/records/tables';
import type { FileSystem } from '../../types/platform';
import { getStorageDirectory } from '../storage/directories';

/**
 * Maps the name of each file in the directory of `tableName` to its size in bytes. An empty file
 * counts as missing, so that it is never exported and an import replaces it.
 */
export async function getStoredFileSizes(
  fileSystem: FileSystem,
  tableName: FileTableName,
): Promise<Map<string, number>> {
  const entries = await fileSystem.listDirectory(getStorageDirectory(fileSystem, tableName));
  return new Map(
    entries.filter(entry => entry.sizeBytes > 0).map(({ name, sizeBytes }) => [name, sizeBytes]),
  );
}
