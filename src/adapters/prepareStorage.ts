import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Logger } from '../types/platform';
import { fileSystem } from './fileSystem';

const TEMPORARY_NAME_PATTERNS = [
  // The resizer, the printer, the document picker and the iOS photo picker start names with a UUID.
  /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i,
  // The Android photo picker.
  /^rn_image_picker_lib_temp_/,
];

async function deleteTemporaryFiles(directory: string): Promise<void> {
  for (const name of await BlobUtil.fs.ls(directory)) {
    if (TEMPORARY_NAME_PATTERNS.some(pattern => pattern.test(name))) {
      await fileSystem.deletePath(`${directory}/${name}`);
    }
  }
}

async function prepareCacheDirectories(): Promise<void> {
  if (Platform.OS === 'ios') {
    // blob-util has no constant for tmp, which is a sibling of Documents.
    await deleteTemporaryFiles(BlobUtil.fs.dirs.DocumentDir.replace(/[^/]+$/, 'tmp'));
  }
  await fileSystem.createDirectory(fileSystem.cacheDirectory);
  await deleteTemporaryFiles(fileSystem.cacheDirectory);
}

/**
 * Rejects only if the data directory is missing and cannot be created. Other failures are logged,
 * so that the records can still be read on a full disk.
 */
export async function prepareStorage(logger: Logger): Promise<void> {
  await prepareCacheDirectories().catch(error => logger.logError('prepareCacheDirectories', error));
  await fileSystem.createDirectory(fileSystem.dataDirectory);
  // On Android the manifest excludes all app data from backups.
  if (Platform.OS === 'ios') {
    await BlobUtil.ios
      .excludeFromBackupKey(fileSystem.dataDirectory)
      .catch(error => logger.logError('excludeFromBackup', error));
  }
}
