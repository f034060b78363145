import { sumBy } from 'es-toolkit';
import { readDeviceData } from '../../database/backup/backupRecords';
import { getBackupState, saveFullExport } from '../../database/backup/backupStateRepository';
import {
  DATA_FILE_NAME,
  MAX_DATA_SIZE_BYTES,
  MAX_ENTRY_COUNT,
} from '../../domain/backup/backupFormat';
import { planExport, type ExportPlan } from '../../domain/backup/planExport';
import { AppError } from '../../domain/errors';
import {
  FILE_TABLE_NAMES,
  getFileDirectoryName,
  type FileTableName,
} from '../../domain/records/tables';
import type { Archiver, DirectoryEntry, FileSystem } from '../../types/platform';
import type { AppServices } from '../appServices';
import { createTemporaryDirectory, getStorageDirectory } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';
import { getDeviceName } from './backupOverview';
import { copyWithProgress, type ProgressListener } from './backupProgress';
import { getStoredFileSizes } from './storedFiles';

export interface ExportOptions {
  /** Null exports every craft. */
  craftIds: readonly string[] | null;
  includesChecklists: boolean;
}

/** `name` is the file's path inside the archive. */
interface ExportedFile extends DirectoryEntry {
  sourcePath: string;
}

interface ArchiveJob {
  stagingDirectory: string;
  archivePath: string;
  dataJson: string;
  files: ExportedFile[];
}

/** A row whose file is missing on this device is exported without it. */
async function listExportedFiles(
  fileSystem: FileSystem,
  { records }: ExportPlan,
  tableName: FileTableName,
): Promise<ExportedFile[]> {
  const fileNames = new Set(records[tableName].map(row => row.fileName));
  return [...(await getStoredFileSizes(fileSystem, tableName))]
    .filter(([fileName]) => fileNames.has(fileName))
    .map(([fileName, sizeBytes]) => ({
      name: `${getFileDirectoryName(tableName)}/${fileName}`,
      sizeBytes,
      sourcePath: `${getStorageDirectory(fileSystem, tableName)}/${fileName}`,
    }));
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
  const dataPath = `${stagingDirectory}/${DATA_FILE_NAME}`;
  await fileSystem.writeFile(dataPath, dataJson, 'utf8');
  const dataEntry = { name: DATA_FILE_NAME, sizeBytes: await fileSystem.getFileSize(dataPath) };
  assertImportable(dataEntry.sizeBytes, files.length + 1);

  await copyWithProgress(files, onProgress, file =>
    fileSystem.copyFile(file.sourcePath, `${stagingDirectory}/${file.name}`),
  );
  onProgress({ step: 'ARCHIVING' });
  await archiver.createArchive(stagingDirectory, archivePath);
  onProgress({ step: 'VERIFYING' });
  await verifyArchive(archiver, archivePath, [dataEntry, ...files]);
}

/** Returns the path of the archive, which stays until the next launch for the share target to read. */
async function createBackupFile(
  services: AppServices,
  plan: ExportPlan,
  includesChecklists: boolean,
  onProgress: ProgressListener,
): Promise<string> {
  const { fileSystem, deviceInfo } = services;
  const files = [
    ...(await listExportedFiles(fileSystem, plan, 'photos')),
    ...(includesChecklists ? await listExportedFiles(fileSystem, plan, 'checklistDocs') : []),
  ];
  const contentBytes = plan.dataJson.length + sumBy(files, file => file.sizeBytes);
  const outputDirectory = await createTemporaryDirectory(fileSystem);
  const paths = {
    stagingDirectory: `${outputDirectory}/staging`,
    archivePath: `${outputDirectory}/${plan.archiveName}`,
  };
  try {
    // The staging copy and the archive exist side by side.
    await runWithFreeStorage(deviceInfo, 2 * contentBytes, () =>
      writeArchive(services, { ...paths, dataJson: plan.dataJson, files }, onProgress),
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

/** Builds and verifies a backup, and opens the share sheet with it. */
export async function exportBackup(
  services: AppServices,
  { craftIds, includesChecklists }: ExportOptions,
  onProgress: ProgressListener,
): Promise<void> {
  const { database, clock, shareSheet } = services;
  onProgress({ step: 'COLLECTING' });
  const exportedAt = clock.getNow();
  const { lastChangeAt, lastFullExportAt } = await getBackupState(database);
  const deviceData = await database.transaction().execute(readDeviceData);
  const plan = planExport(deviceData, {
    craftIds,
    deviceName: await getDeviceName(services),
    exportedAt,
    timeZone: clock.getTimeZone(),
  });
  const archivePath = await createBackupFile(services, plan, includesChecklists, onProgress);
  onProgress({ step: 'SHARING' });
  await shareSheet.shareFile(archivePath, 'application/zip');
  const hasNewChecklist = deviceData.records.checklistDocs.some(
    ({ importedAt }) => lastFullExportAt === null || importedAt > lastFullExportAt,
  );
  if (!plan.isPartial && (includesChecklists || !hasNewChecklist)) {
    await saveFullExport(database, exportedAt, lastChangeAt);
  }
}
