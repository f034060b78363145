import { listReferencedFileNames } from '../../database/records/fileReferenceQueries';
import { FILE_TABLE_NAMES } from '../../domain/records/tables';
import type { FileSystem } from '../../types/platform';
import type { AppServices } from '../appServices';
import { logUnexpectedError } from '../logUnexpectedError';
import { getStorageDirectory, getThumbnailDirectory } from './directories';

async function deleteUnreferencedEntries(
  fileSystem: FileSystem,
  directory: string,
  referencedNames: Set<string>,
): Promise<void> {
  if (!(await fileSystem.exists(directory))) {
    return;
  }
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (!referencedNames.has(name)) {
      await fileSystem.deletePath(`${directory}/${name}`);
    }
  }
}

/**
 * The only code that deletes stored files. It skips those that `listReferencedFileNames`
 * returns. It acquires `storedFileMutex`, so the caller must not hold it. A failure is logged and
 * not thrown, because the next launch repeats the work.
 */
export async function deleteOrphanedFiles({
  database,
  fileSystem,
  logger,
  storedFileMutex,
}: AppServices): Promise<void> {
  try {
    await storedFileMutex.runExclusive(async () => {
      const referencedNames = await listReferencedFileNames(database);
      const directories = FILE_TABLE_NAMES.map(name => getStorageDirectory(fileSystem, name));
      for (const directory of [...directories, getThumbnailDirectory(fileSystem)]) {
        await deleteUnreferencedEntries(fileSystem, directory, referencedNames);
      }
    });
  } catch (error) {
    logUnexpectedError(logger, 'deleteOrphanedFiles', error);
  }
}
