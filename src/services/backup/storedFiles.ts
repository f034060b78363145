import { listFileReferences } from '../../database/records/fileReferenceQueries';
import type { FileTableName } from '../../domain/records/tables';
import type { FileSystem } from '../../types/platform';
import type { AppServices } from '../appServices';
import { getStorageDirectory } from '../storage/directories';

/** Maps the name of each file in the directory of `tableName` to its size in bytes. */
export async function getStoredFileSizes(
  fileSystem: FileSystem,
  tableName: FileTableName,
): Promise<Map<string, number>> {
  const entries = await fileSystem.listDirectory(getStorageDirectory(fileSystem, tableName));
  return new Map(entries.map(({ name, sizeBytes }) => [name, sizeBytes]));
}

/** Maps the id of each row of `tableName` to whether its file is on this device. */
export async function getFilePresence(
  { database, fileSystem }: AppServices,
  tableName: FileTableName,
): Promise<Map<string, boolean>> {
  const fileSizes = await getStoredFileSizes(fileSystem, tableName);
  const rows = await listFileReferences(database, tableName);
  return new Map(rows.map(({ id, fileName }) => [id, fileSizes.has(fileName)]));
}
