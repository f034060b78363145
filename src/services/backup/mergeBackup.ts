import type { StagedBackup } from '../../domain/backup/backupFormat';
import { planMerge } from '../../domain/merge/planMerge';
import type { AppServices } from '../appServices';
import type { ProgressListener } from './backupProgress';
import { runImport } from './importBackup';

export function mergeBackup(
  services: AppServices,
  backup: StagedBackup,
  undeletedIds: readonly string[],
  onProgress: ProgressListener,
): Promise<void> {
  return runImport(services, {
    operation: 'MERGE',
    backup,
    getResult: async localData =>
      (await planMerge(localData, backup.data, { undeletedIds })).result,
    onProgress,
  });
}
