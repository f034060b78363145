import { sumBy } from 'es-toolkit';
import {
  DATA_FILE_NAME,
  MAX_DATA_SIZE_BYTES,
  MAX_ENTRY_COUNT,
} from '../../domain/backup/backupFormat';
import { AppError } from '../../domain/errors';
import { FILE_TABLE_NAMES, getFileDirectoryName } from '../../domain/records/tables';
import type { Archiver, DirectoryEntry } from '../../types/platform';
import type { AppServices } from '../appServices';
import { getTemporaryRoot } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';
import { processFiles, type ProgressListener } from './backupProgress';

/** `name` is the file's path inside the archive. */
export interface ExportedFile extends DirectoryEntry {
  sourcePath: string;
}

export interface BackupContent {
  archiveName: string;
  /** Null for an archive of files only. */
  dataJson: string | null;
  files: ExportedFile[];
}

interface ArchiveJob extends BackupContent {
  stagingDirectory: string;
  archivePath: string;
}

function assertImportable(dataSizeBytes: number, entryCount: number): void {
  if (dataSizeBytes > MAX_DATA_SIZE_BYTES || entryCount > MAX_ENTRY_COUNT) {
    throw new AppError(
      'EXPORT_FAILED',
      `Export exceeds the import limits: dataSizeBytes=${dataSizeBytes}, entryCount=${entryCount}`,
      { reason: 'TOO_LARGE' },
    );
  }
}

/** The iOS archiver ignores write errors, so its success does not prove a complete archive. */
async function verifyArchive(
  archiver: Archiver,
  archivePath: string,
  expectedEntries: readonly DirectoryEntry[],
): Promise<void> {
  const entries = await archiver.listEntries(archivePath);
  const sizesByName = new Map(entries.map(({ name, sizeBytes }) => [name, sizeBytes]));
  const entry = expectedEntries.find(({ name, sizeBytes }) => sizesByName.get(name) !== sizeBytes);
  if (entry) {
    throw new Error(`Archive entry is missing or incomplete: name=${entry.name}`);
  }
}

/** The archiver packs one directory, so the files are first copied into a staging directory. */
async function writeArchive(
  { fileSystem, archiver }: AppServices,
  { stagingDirectory, archivePath, dataJson, files }: ArchiveJob,
  onProgress: ProgressListener,
): Promise<void> {
  for (const tableName of FILE_TABLE_NAMES) {
    await fileSystem.createDirectory(`${stagingDirectory}/${getFileDirectoryName(tableName)}`);
  }
  const entries: DirectoryEntry[] = [...files];
  if (dataJson !== null) {
    const dataPath = `${stagingDirectory}/${DATA_FILE_NAME}`;
    await fileSystem.writeFile(dataPath, dataJson, 'utf8');
    const sizeBytes = await fileSystem.getFileSize(dataPath);
    entries.push({ name: DATA_FILE_NAME, sizeBytes });
    assertImportable(sizeBytes, entries.length);
  }

  await processFiles('COPYING', files, onProgress, file =>
    fileSystem.copyFile(file.sourcePath, `${stagingDirectory}/${file.name}`),
  );
  onProgress({ step: 'ARCHIVING' });
  await archiver.createArchive(stagingDirectory, archivePath);
  onProgress({ step: 'VERIFYING' });
  await verifyArchive(archiver, archivePath, entries);
}

/**
 * Returns the path of the archive. A share target can read it at any later time, so it stays until
 * the next export or launch.
 */
export async function createBackupFile(
  services: AppServices,
  content: BackupContent,
  onProgress: ProgressListener,
): Promise<string> {
  const { fileSystem, deviceInfo } = services;
  const contentBytes =
    (content.dataJson?.length ?? 0) + sumBy(content.files, file => file.sizeBytes);
  const outputDirectory = `${getTemporaryRoot(fileSystem)}/export`;
  const paths = {
    stagingDirectory: `${outputDirectory}/staging`,
    archivePath: `${outputDirectory}/${content.archiveName}`,
  };
  await fileSystem.deletePath(outputDirectory);
  try {
    // The staging copy and the archive exist side by side.
    await runWithFreeStorage(deviceInfo, 2 * contentBytes, () =>
      writeArchive(services, { ...content, ...paths }, onProgress),
    );
  } catch (error) {
    await fileSystem.deletePath(outputDirectory);
    throw error instanceof AppError
      ? error
      : new AppError('EXPORT_FAILED', 'Writing the backup archive failed', { cause: error });
  }
  await fileSystem.deletePath(paths.stagingDirectory);
  return paths.archivePath;
}
