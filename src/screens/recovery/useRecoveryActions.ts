import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/feedback/ConfirmProvider';
import type { BackupData } from '../../domain/backup/backupFormat';
import type { AutomaticCopy } from '../../domain/recovery/recoveryViews';
import { getLocalDay } from '../../domain/time/localTime';
import { useLoggedAction } from '../../hooks/useAction';
import type { BackupProgress } from '../../services/backup/backupProgress';
import {
  recoverFromBackup,
  recoverFromCopy,
  recoverWithoutRecords,
} from '../../services/recovery/recoverDatabase';
import type { PlatformServices } from '../../types/platform';
import { formatInstant } from '../backup/backupText';

interface RecoveryActions {
  /** Null unless an action is working. */
  progress: BackupProgress | null;
  /** Null unless the last action failed. */
  error: unknown;
  applyCopy(copy: AutomaticCopy): void;
  restoreFile(): void;
  startEmpty(hasCopy: boolean): void;
}

export function useRecoveryActions(
  platform: PlatformServices,
  onRecovered: () => void,
): RecoveryActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const [progress, setProgress] = useState<BackupProgress | null>(null);
  const [error, setError] = useState<unknown>(null);
  const { runTask } = useLoggedAction(platform.logger, setError);

  /** `recover` resolves with false if the user cancels. */
  function runRecovery(recover: () => Promise<boolean>): void {
    void runTask(async () => {
      setError(null);
      const isRecovered = await recover().finally(() => setProgress(null));
      if (isRecovered) {
        onRecovered();
      }
    });
  }

  function confirmBackup({ exportedAt, records, isPartial }: BackupData): Promise<boolean> {
    setProgress(null);
    return requestConfirmation({
      title: t('recovery.restoreQuestion'),
      body: t(isPartial ? 'recovery.restorePartialBody' : 'recovery.restoreBody', {
        time: formatInstant(exportedAt, getLocalDay(platform.clock)),
        craft: t('common.craftCount', { count: records.craft.length }),
        defects: t('common.defectCount', { count: records.defects.length }),
      }),
      confirmLabel: t('recovery.restore'),
    });
  }

  return {
    progress,
    error,
    applyCopy: copy =>
      runRecovery(async () => {
        setProgress({ step: 'SAVING' });
        await recoverFromCopy(platform, copy);
        return true;
      }),
    restoreFile: () => runRecovery(() => recoverFromBackup(platform, confirmBackup, setProgress)),
    startEmpty: hasCopy =>
      runRecovery(async () => {
        const isConfirmed = await requestConfirmation({
          title: t('recovery.startEmptyQuestion'),
          body: t(hasCopy ? 'recovery.startEmptyCopyBody' : 'recovery.startEmptyBody'),
          confirmLabel: t('recovery.startEmpty'),
        });
        if (isConfirmed) {
          setProgress({ step: 'SAVING' });
          await recoverWithoutRecords(platform);
        }
        return isConfirmed;
      }),
  };
}
