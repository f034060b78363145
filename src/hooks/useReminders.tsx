import { debounce } from 'es-toolkit';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../services/appServices';
import { logUnexpectedError } from '../services/logUnexpectedError';
import {
  rebuildReminders,
  requestReminderPermission,
} from '../services/reminders/rebuildReminders';
import type { PermissionStatus } from '../types/platform';
import { useRequiredContext } from '../utils/useRequiredContext';
import { useForegroundEffect } from './useAppStateEffect';
import { useLocalDay } from './useLocalDay';
import { useServices } from './useServices';

/** Lets the screen update after a save before the rebuild competes for the database. */
const REBUILD_DELAY_MS = 300;

interface RebuildOutcome {
  status?: PermissionStatus;
  error?: unknown;
}

interface Reminders {
  outcomeStore: StoreApi<RebuildOutcome>;
  /** Never rejects: a failure goes to `outcomeStore`. */
  rebuildNow(): Promise<void>;
  /** Also asks for the notification permission, once. */
  rebuildAfterWrite: { (): void; cancel(): void };
}

function createReminders(services: AppServices): Reminders {
  const outcomeStore = createStore<RebuildOutcome>(() => ({}));

  async function rebuildNow(): Promise<void> {
    try {
      outcomeStore.setState({ status: await rebuildReminders(services) }, true);
    } catch (error) {
      logUnexpectedError(services.logger, 'rebuildReminders', error);
      outcomeStore.setState({ error }, true);
    }
  }

  const rebuildAfterWrite = debounce(async () => {
    await requestReminderPermission(services).catch(error =>
      services.logger.logError('requestReminderPermission', error),
    );
    await rebuildNow();
  }, REBUILD_DELAY_MS);

  return { outcomeStore, rebuildNow, rebuildAfterWrite };
}

const RemindersContext = createContext<Reminders | null>(null);

export function useReminders(): Reminders {
  return useRequiredContext(RemindersContext, 'RemindersContext');
}

/** Rebuilds reminders at launch, on a new day or time zone, and on return to the foreground. */
export function RemindersProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const localDay = useLocalDay();
  const [reminders] = useState(() => createReminders(services));

  useEffect(() => void reminders.rebuildNow(), [reminders, localDay]);
  useEffect(() => reminders.rebuildAfterWrite.cancel, [reminders]);
  useForegroundEffect(reminders.rebuildNow);

  return <RemindersContext value={reminders}>{children}</RemindersContext>;
}
