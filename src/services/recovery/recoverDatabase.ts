import { openDatabase } from '../../database/connection/openDatabase';
import {
  finishReplacement,
  replaceRecoveredFiles,
} from '../../database/recovery/recoveredFileRepository';
import type { BackupData, StagedBackup } from '../../domain/backup/backupFormat';
import type { AutomaticCopy, RecoveryOptions } from '../../domain/recovery/recoveryViews';
import type { PlatformServices } from '../../types/platform';
import { countWhere } from '../../utils/collections';
import { createAppServices, type AppServices } from '../appServices';
import type { ProgressListener } from '../backup/backupProgress';
import { restoreBackup } from '../backup/importBackup';
import { pickBackup } from '../backup/stageBackup';
import { getPhotoPath } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';
import { findUsableCopy } from './automaticCopies';
import {
  deleteDatabaseFile,
  getDatabasePath,
  listStoredFiles,
  replaceDamagedDatabase,
} from './databaseFiles';

// Each recovery builds a complete database in this file and then renames it. Until then it changes
// neither the damaged file nor a copy, so after a failure or a cancel every option remains.
const REPLACEMENT_FILE_NAME = 'replacement.sqlite';

export async function loadRecoveryOptions(platform: PlatformServices): Promise<RecoveryOptions> {
  const storedFiles = await listStoredFiles(platform.fileSystem);
  return {
    copy: await findUsableCopy(platform),
    storedPhotoCount: countWhere(storedFiles, file => file.tableName === 'photos'),
  };
}

/** Starts from `copy`, or else from an empty database. It protects every stored file. */
async function openReplacement(
  platform: PlatformServices,
  copy?: AutomaticCopy,
): Promise<AppServices> {
  const { deviceInfo, fileSystem } = platform;
  await deleteDatabaseFile(platform, REPLACEMENT_FILE_NAME);
  if (copy) {
    const copyPath = getDatabasePath(fileSystem, copy.fileName);
    await runWithFreeStorage(deviceInfo, await fileSystem.getFileSize(copyPath), () =>
      fileSystem.copyFile(copyPath, getDatabasePath(fileSystem, REPLACEMENT_FILE_NAME)),
    );
  }
  const database = await openDatabase(await platform.openSqlConnection(REPLACEMENT_FILE_NAME));
  const storedNames = (await listStoredFiles(fileSystem)).map(file => file.name);
  await replaceRecoveredFiles(database, storedNames);
  return createAppServices(platform, database);
}

async function commitReplacement(replacement: AppServices): Promise<void> {
  await finishReplacement(replacement.database);
  await replaceDamagedDatabase(replacement, REPLACEMENT_FILE_NAME);
}

export async function recoverFromCopy(
  platform: PlatformServices,
  copy: AutomaticCopy,
): Promise<void> {
  await commitReplacement(await openReplacement(platform, copy));
}

export async function recoverWithoutRecords(platform: PlatformServices): Promise<void> {
  await commitReplacement(await openReplacement(platform));
}

/** Lets a photo that the archive omits keep the file that is still on this device. */
async function addStoredPhotos(
  { fileSystem }: PlatformServices,
  backup: StagedBackup,
): Promise<StagedBackup> {
  const photoPaths = new Map(backup.filePaths.photos);
  for (const { id, fileName } of backup.data.records.photos) {
    const storedPath = getPhotoPath(fileSystem, fileName);
    if (!photoPaths.has(id) && (await fileSystem.exists(storedPath))) {
      photoPaths.set(id, storedPath);
    }
  }
  return { ...backup, filePaths: { ...backup.filePaths, photos: photoPaths } };
}

/** Restores the file that the user picks. Returns false if the user cancels or does not confirm. */
export async function recoverFromBackup(
  platform: PlatformServices,
  confirmBackup: (data: BackupData) => Promise<boolean>,
  onProgress: ProgressListener,
): Promise<boolean> {
  const replacement = await openReplacement(platform);
  const backup = await pickBackup(replacement, 'RESTORE', onProgress);
  if (!backup) {
    return false;
  }
  try {
    if (!(await confirmBackup(backup.data))) {
      return false;
    }
    await restoreBackup(replacement, await addStoredPhotos(platform, backup), onProgress);
  } finally {
    await platform.fileSystem.deletePath(backup.directory);
  }
  await commitReplacement(replacement);
  return true;
}
