import {
  matchMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import {
  rebuildReminders,
  requestReminderPermission,
} from '../services/reminders/rebuildReminders';
import type { PermissionStatus } from '../types/platform';
import { useForegroundEffect } from './useAppStateEffect';
import { refreshQueries, REMINDER_MUTATION_KEY } from './useRecords';
import { useServices } from './useServices';
import { useToday } from './useToday';

const REMINDERS_KEY = 'reminders';

/** Lets the screen update after a save before the rebuild competes for the database. */
const REBUILD_DELAY_MS = 300;

/** The outcome of the latest rebuild. Fetching this query is what rebuilds the reminders. */
export function useReminderStatus(): UseQueryResult<PermissionStatus> {
  const services = useServices();
  return useQuery({
    queryKey: [REMINDERS_KEY, useToday()],
    queryFn: ({ signal }) => rebuildReminders(services, signal),
  });
}

/** Rebuilds reminders at launch, on a new day or time zone, in the foreground and after mutations. */
export function useReminderSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();

  useReminderStatus();
  useForegroundEffect(() => refreshQueries(queryClient, REMINDERS_KEY));

  const handleMutation = useEffectEvent(async () => {
    await requestReminderPermission(services).catch(error =>
      services.logger.logError('requestReminderPermission', error),
    );
    await refreshQueries(queryClient, REMINDERS_KEY);
  });

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    const unsubscribe = queryClient.getMutationCache().subscribe(event => {
      const isSuccess = event.type === 'updated' && event.action.type === 'success';
      if (isSuccess && matchMutation({ mutationKey: REMINDER_MUTATION_KEY }, event.mutation)) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(handleMutation, REBUILD_DELAY_MS);
      }
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [queryClient]);
}
