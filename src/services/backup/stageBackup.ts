import { sumBy } from 'es-toolkit';
import { getArchiveLayout, type ArchiveLayout } from '../../domain/backup/archiveLayout';
import {
  createInvalidBackupError,
  type BackupData,
  type StagedBackup,
} from '../../domain/backup/backupFormat';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { FileTableName } from '../../domain/records/tables';
import type { ImportOperation } from '../../types/entities';
import type { ArchiveEntry } from '../../types/platform';
import { countWhere, getRequiredValue } from '../../utils/collections';
import type { AppServices } from '../appServices';
import { createTemporaryDirectory } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';
import type { ProgressListener } from './backupProgress';
import { getFilePresence } from './storedFiles';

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
  if (entries.length === 0) {
    return new Map();
  }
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
  const text = await services.fileSystem
    .readFile(getRequiredValue(paths, archive.dataEntry.name), 'utf8')
    .catch(cause => Promise.reject(createInvalidBackupError('CORRUPT_JSON', { cause })));
  return parseBackup(text);
}

/** Returns the path of each row's file by the row's id. It lacks rows without an archive entry. */
async function extractRowFiles(
  services: AppServices,
  archive: OpenArchive,
  tableName: FileTableName,
  rows: readonly { id: string; fileName: string }[],
): Promise<Map<string, string>> {
  const files = rows.flatMap(({ id, fileName }) => {
    const entry = archive.findFileEntry(tableName, fileName);
    return entry ? [{ id, entry }] : [];
  });
  const entries = [...new Set(files.map(file => file.entry))];
  const paths = await extractEntries(services, archive, entries);
  return new Map(files.map(({ id, entry }) => [id, getRequiredValue(paths, entry.name)]));
}

async function stageArchive(
  services: AppServices,
  archive: OpenArchive,
  operation: ImportOperation,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  onProgress({ step: 'VALIDATING' });
  const data = await readBackupData(services, archive);
  const { photos, checklistDocs } = data.records;

  onProgress({ step: 'EXTRACTING' });
  const photoPresence = await getFilePresence(services, 'photos');
  const checklistPresence = await getFilePresence(services, 'checklistDocs');
  const absentPhotos = photos.filter(photo => !photoPresence.get(photo.id));
  // A merge never replaces a stored photo, so a weekly exchange extracts only that week's photos.
  const neededPhotos = operation === 'MERGE' ? absentPhotos : photos;
  const filePaths = {
    photos: await extractRowFiles(services, archive, 'photos', neededPhotos),
    checklistDocs: await extractRowFiles(services, archive, 'checklistDocs', checklistDocs),
  };

  const includedChecklists = checklistDocs.filter(({ id }) => filePaths.checklistDocs.has(id));
  return {
    data: { ...data, records: { ...data.records, checklistDocs: includedChecklists } },
    directory: archive.outputDirectory,
    filePaths,
    archiveSizeBytes: await services.fileSystem.getFileSize(archive.path),
    missingPhotoCount: countWhere(absentPhotos, ({ id }) => !filePaths.photos.has(id)),
    recoveredFileCount:
      countWhere([...filePaths.photos.keys()], id => photoPresence.get(id) === false) +
      countWhere(includedChecklists, ({ id }) => checklistPresence.get(id) === false),
    skippedChecklistCount: checklistDocs.length - includedChecklists.length,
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
