import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  correctStoredStamps,
  findStoredFutureStamp,
} from '../database/recovery/futureStampRepository';
import { listRecoveredFileNames } from '../database/recovery/recoveredFileRepository';
import { hasErrorCode } from '../domain/errors';
import type { RecoveryOptions } from '../domain/recovery/recoveryViews';
import { logUnexpectedError } from '../services/logUnexpectedError';
import { loadRecoveryOptions } from '../services/recovery/recoverDatabase';
import { deleteRecoveredFiles } from '../services/recovery/recoveredFiles';
import { runMaintenance } from '../services/storage/maintenance';
import type { Instant } from '../types/entities';
import type { PlatformServices } from '../types/platform';
import { useLocalDay } from './useLocalDay';
import { createWriteHook, useRecordQuery, useServiceMutation } from './useRecords';
import { useServices } from './useServices';

/** Runs `task` behind the first screen's queries: after mounting, and after each change of date. */
function useDailyTask(operation: string, task: () => Promise<void>): void {
  const { deferTask, logger } = useServices();
  const { today } = useLocalDay();
  const runTask = useEffectEvent(() =>
    task().catch(error => logUnexpectedError(logger, operation, error)),
  );
  useEffect(() => deferTask(() => runTask()), [deferTask, today]);
}

export function useMaintenance(onDatabaseDamaged: () => void): void {
  const services = useServices();
  useDailyTask('runMaintenance', async () => {
    try {
      await runMaintenance(services);
    } catch (error) {
      if (!hasErrorCode(error, 'DATABASE_DAMAGED')) {
        throw error;
      }
      onDatabaseDamaged();
    }
  });
}

export function useRecoveryOptions(platform: PlatformServices): UseQueryResult<RecoveryOptions> {
  return useQuery({ queryKey: ['recoveryOptions'], queryFn: () => loadRecoveryOptions(platform) });
}

export function useRecoveredFileCount(): number {
  return useRecordQuery(['recoveredFiles'], listRecoveredFileNames).data?.length ?? 0;
}

export function useDeleteRecoveredFiles(): () => Promise<void> {
  return useServiceMutation(deleteRecoveredFiles, { affectsReminders: false });
}

/**
 * Returns the latest stored stamp that is over a day ahead, or null. The search reads every table,
 * so it repeats after a write only while it finds one. An import asks about its own stamps.
 */
export function useFutureStamp(): Instant | null {
  const { clock, database } = useServices();
  const { today } = useLocalDay();
  const [hasFutureStamp, setHasFutureStamp] = useState(false);
  const findStamp = (): Promise<Instant | null> => findStoredFutureStamp(database, clock.getNow());

  useDailyTask('findFutureStamp', async () => setHasFutureStamp((await findStamp()) !== null));
  const query = useRecordQuery(['futureStamp', today, hasFutureStamp], async () =>
    hasFutureStamp ? findStamp() : null,
  );
  return query.data ?? null;
}

export const useCorrectStoredStamps = createWriteHook(correctStoredStamps);
