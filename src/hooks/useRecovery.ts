import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { assertIntegrity } from '../database/recovery/databaseChecks';
import {
  correctStoredStamps,
  findStoredFutureStamp,
} from '../database/recovery/futureStampRepository';
import { listRecoveredFileNames } from '../database/recovery/recoveredFileRepository';
import { AppError, hasErrorCode } from '../domain/errors';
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
function useDailyTask(task: () => Promise<void>): void {
  const { deferTask } = useServices();
  const { today } = useLocalDay();
  const runTask = useEffectEvent(task);
  useEffect(() => deferTask(() => runTask()), [deferTask, today]);
}

/** Runs `task` after a query fails unexpectedly. Failures in quick succession run it once. */
function useQueryFailureTask(task: () => Promise<void>): void {
  const { deferTask } = useServices();
  const queryCache = useQueryClient().getQueryCache();
  const runTask = useEffectEvent(task);

  useEffect(() => {
    let cancelTask = noop;
    const unsubscribe = queryCache.subscribe(event => {
      const action = event.type === 'updated' ? event.action : null;
      if (action?.type === 'error' && !(action.error instanceof AppError)) {
        cancelTask();
        cancelTask = deferTask(() => runTask());
      }
    });
    return () => {
      unsubscribe();
      cancelTask();
    };
  }, [deferTask, queryCache]);
}

/** Calls `onDatabaseDamaged` for damage that only an integrity check finds. */
export function useMaintenance(onDatabaseDamaged: () => void): void {
  const services = useServices();

  function handleFailure(error: unknown): void {
    if (hasErrorCode(error, 'DATABASE_DAMAGED')) {
      onDatabaseDamaged();
    }
    logUnexpectedError(services.logger, 'maintenance', error);
  }

  useDailyTask(() => runMaintenance(services).catch(handleFailure));
  // SQLite returns zeroed text without an error, so the code that reads it fails instead.
  useQueryFailureTask(() => assertIntegrity(services.database).catch(handleFailure));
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
  const { clock, database, logger } = useServices();
  const { today } = useLocalDay();
  const [hasFutureStamp, setHasFutureStamp] = useState(false);
  const findStamp = (): Promise<Instant | null> => findStoredFutureStamp(database, clock.getNow());

  useDailyTask(() =>
    findStamp().then(
      stamp => setHasFutureStamp(stamp !== null),
      error => logUnexpectedError(logger, 'findFutureStamp', error),
    ),
  );
  const query = useRecordQuery(['futureStamp', today, hasFutureStamp], async () =>
    hasFutureStamp ? findStamp() : null,
  );
  return query.data ?? null;
}

export const useCorrectStoredStamps = createWriteHook(correctStoredStamps);
