import {
  FILE_TABLE_NAMES,
  getFileDirectoryName,
  type FileTableName,
} from '../../domain/records/tables';
import type { FileSystem } from '../../types/platform';
import { createId } from '../../utils/ids';

// The database stores file names only, because the iOS container path changes with app updates.

export function getStorageDirectory(fileSystem: FileSystem, tableName: FileTableName): string {
  return `${fileSystem.dataDirectory}/${getFileDirectoryName(tableName)}`;
}

export function getPhotoPath(fileSystem: FileSystem, fileName: string): string {
  return `${getStorageDirectory(fileSystem, 'photos')}/${fileName}`;
}

export function getChecklistPath(fileSystem: FileSystem, fileName: string): string {
  return `${getStorageDirectory(fileSystem, 'checklistDocs')}/${fileName}`;
}

/** Holds one directory of thumbnails for each photo, named after the photo's file. */
export function getThumbnailDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/thumbnails`;
}

export function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

/** Creates an empty directory from which files can be shared. The next launch deletes it. */
export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem)}/${createId()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

/** Deletes the temporary directories of earlier launches and creates the permanent directories. */
export async function prepareDirectories(fileSystem: FileSystem): Promise<void> {
  await fileSystem.deletePath(getTemporaryRoot(fileSystem));
  for (const tableName of FILE_TABLE_NAMES) {
    await fileSystem.createDirectory(getStorageDirectory(fileSystem, tableName));
  }
}
