import { chunk, sumBy } from 'es-toolkit';
import { getArchiveLayout, type ArchiveLayout } from '../../domain/backup/archiveLayout';
import {
  createInvalidBackupError,
  type BackupData,
  type StagedBackup,
} from '../../domain/backup/backupFormat';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { ImportOperation } from '../../types/entities';
import type { ArchiveEntry } from '../../types/platform';
import { countWhere, getRequiredValue } from '../../utils/collections';
import type { AppServices } from '../appServices';
import { createTemporaryDirectory } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';
import type { ProgressListener } from './backupProgress';
import { compareFiles, isSupplied, isUnavailable, type FileComparison } from './compareFiles';

/** Progress is reported after each batch. */
const EXTRACT_BATCH_SIZE = 100;

interface OpenArchive extends ArchiveLayout {
  path: string;
  outputDirectory: string;
}

/** Returns the path of each extracted file by the name of its entry. */
async function extractEntries(
  { archiver, deviceInfo, fileSystem }: AppServices,
  archive: OpenArchive,
  entries: readonly ArchiveEntry[],
): Promise<Map<string, string>> {
  const names = entries.map(entry => entry.name);
  const requiredBytes = sumBy(entries, entry => entry.sizeBytes);
  return runWithFreeStorage(deviceInfo, requiredBytes, async () => {
    const paths = await archiver
      .extractEntries(archive.path, names, archive.outputDirectory)
      .catch(cause => Promise.reject(createInvalidBackupError('DAMAGED_ARCHIVE', { cause })));
    // The limits were checked against the declared sizes, which can be false.
    for (const [index, path] of paths.entries()) {
      if ((await fileSystem.getFileSize(path)) !== entries[index].sizeBytes) {
        throw createInvalidBackupError('DAMAGED_ARCHIVE');
      }
    }
    return new Map(names.map((name, index) => [name, paths[index]]));
  });
}

async function readBackupData(services: AppServices, archive: OpenArchive): Promise<BackupData> {
  const paths = await extractEntries(services, archive, [archive.dataEntry]);
  return services.fileSystem
    .readFile(getRequiredValue(paths, archive.dataEntry.name), 'utf8')
    .then(parseBackup, cause =>
      Promise.reject(createInvalidBackupError('CORRUPT_JSON', { cause })),
    );
}

/** Returns the path of each row's file by the row's id. It lacks rows without an archive entry. */
async function extractRowFiles(
  services: AppServices,
  archive: OpenArchive,
  files: readonly FileComparison[],
  onProgress: ProgressListener,
): Promise<Map<string, string>> {
  const entries = [...new Set(files.flatMap(file => file.entry ?? []))];
  const paths = new Map<string, string>();
  const requiredBytes = sumBy(entries, entry => entry.sizeBytes);
  await runWithFreeStorage(services.deviceInfo, requiredBytes, async () => {
    for (const batch of chunk(entries, EXTRACT_BATCH_SIZE)) {
      onProgress({
        step: 'EXTRACTING',
        files: { doneCount: paths.size, totalCount: entries.length },
      });
      (await extractEntries(services, archive, batch)).forEach((path, name) =>
        paths.set(name, path),
      );
    }
  });
  return new Map(
    files.flatMap(({ id, entry }) => (entry ? [[id, getRequiredValue(paths, entry.name)]] : [])),
  );
}

async function stageArchive(
  services: AppServices,
  archive: OpenArchive,
  operation: ImportOperation,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  onProgress({ step: 'VALIDATING' });
  const data = await readBackupData(services, archive);

  onProgress({ step: 'EXTRACTING' });
  const { photos, checklistDocs } = await compareFiles(services, archive, data.records);
  const isMerge = operation === 'MERGE';
  // A merge keeps intact photos, so a weekly exchange extracts only that week's photos.
  const neededPhotos = isMerge ? photos.filter(isSupplied) : photos;
  const filePaths = {
    photos: await extractRowFiles(services, archive, neededPhotos, onProgress),
    checklistDocs: await extractRowFiles(services, archive, checklistDocs, onProgress),
  };

  // A merge leaves out what was deleted on this device, so its file is not missed.
  const isMissed = (file: FileComparison): boolean =>
    isUnavailable(file) && !(isMerge && file.isDeletedLocally);
  const availableChecklists = data.records.checklistDocs.filter(
    (_row, index) => !isUnavailable(checklistDocs[index]),
  );
  return {
    data: { ...data, records: { ...data.records, checklistDocs: availableChecklists } },
    directory: archive.outputDirectory,
    filePaths,
    archiveSizeBytes: await services.fileSystem.getFileSize(archive.path),
    missingPhotoCount: countWhere(photos, isMissed),
    recoveredFileCount: countWhere(
      [...photos, ...checklistDocs],
      file => file.hasLocalRow && isSupplied(file),
    ),
    skippedChecklistCount: countWhere(checklistDocs, isMissed),
  };
}

/**
 * Validates the archive at `archivePath`, extracts the files that `operation` needs, and deletes
 * the archive. It changes no record. A backup that was staged for a restore can also be merged.
 * Rejects with BACKUP_INVALID or STORAGE_FULL.
 */
export async function stageBackup(
  services: AppServices,
  archivePath: string,
  operation: ImportOperation,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const { archiver, fileSystem } = services;
  onProgress({ step: 'OPENING' });
  const outputDirectory = await createTemporaryDirectory(fileSystem);
  try {
    const entries = await archiver
      .listEntries(archivePath)
      .catch(cause => Promise.reject(createInvalidBackupError('NOT_ZIP', { cause })));
    const archive = { ...getArchiveLayout(entries), path: archivePath, outputDirectory };
    return await stageArchive(services, archive, operation, onProgress);
  } catch (error) {
    await fileSystem.deletePath(outputDirectory);
    throw error;
  } finally {
    await fileSystem.deletePath(archivePath);
  }
}

/** Stages the file that the user picks. Returns null on cancel. */
export async function pickBackup(
  services: AppServices,
  operation: ImportOperation,
  onProgress: ProgressListener,
): Promise<StagedBackup | null> {
  // The picker resolves only after it has copied the file, which is slow for a large backup.
  onProgress({ step: 'OPENING' });
  const document = await services.documentPicker.pickDocument({ fileType: 'zip' });
  return document && stageBackup(services, document.path, operation, onProgress);
}
