import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  getBackupState,
  saveFullExport,
  updateBackupState,
} from '../database/backup/backupStateRepository';
import type { ExportStatus, FullExport } from '../domain/backup/exportStatus';
import {
  getBackupOverview,
  getDeviceName,
  type BackupOverview,
} from '../services/backup/backupOverview';
import type { BackupProgress, ProgressListener } from '../services/backup/backupProgress';
import { exportBackup, type ExportOptions } from '../services/backup/exportBackup';
import { undoImport } from '../services/backup/importBackup';
import { useRecordQuery, useServiceMutation } from './useRecords';
import { useServices } from './useServices';

interface ProgressTracker {
  /** Null unless a task is running. */
  progress: BackupProgress | null;
  trackProgress<Result>(task: (onProgress: ProgressListener) => Promise<Result>): Promise<Result>;
}

export function useBackupProgress(): ProgressTracker {
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  return { progress, trackProgress: task => task(setProgress).finally(() => setProgress(null)) };
}

export function useBackupOverview(): UseQueryResult<BackupOverview> {
  const services = useServices();
  return useRecordQuery(['backupOverview'], () => getBackupOverview(services));
}

export function useExportStatus(): UseQueryResult<ExportStatus> {
  return useRecordQuery(['exportStatus'], getBackupState);
}

export function useDeviceName(): UseQueryResult<string> {
  const services = useServices();
  return useRecordQuery(['deviceName'], () => getDeviceName(services));
}

export function useRenameDevice(): (deviceName: string) => Promise<void> {
  return useServiceMutation(
    ({ database }, deviceName) => updateBackupState(database, { deviceName }),
    { affectsReminders: false },
  );
}

export function useExportBackup(): (
  options: ExportOptions,
  onProgress: ProgressListener,
) => Promise<FullExport | null> {
  return useServiceMutation(exportBackup, { affectsReminders: false });
}

export function useSaveFullExport(): (fullExport: FullExport) => Promise<void> {
  return useServiceMutation(({ database }, fullExport) => saveFullExport(database, fullExport), {
    affectsReminders: false,
  });
}

export function useUndoImport(): () => Promise<void> {
  return useServiceMutation(undoImport);
}
