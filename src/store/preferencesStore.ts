import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEFAULT_REPORT_OPTIONS, type ReportOptions } from '../domain/reports/reportOptions';
import type { Appearance, PlatformServices } from '../types/platform';

/** Choices that survive a restart and are not part of a backup. */
export interface Preferences {
  appearance: Appearance;
  /** The vessel that Home shows. It may no longer exist. */
  vesselKey: string | null;
  inspectorName: string;
  reportOptions: ReportOptions;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'SYSTEM',
  vesselKey: null,
  inspectorName: '',
  reportOptions: DEFAULT_REPORT_OPTIONS,
};

/** A storage failure is logged, and the store then works from memory. */
export async function loadPreferencesStore({
  preferences,
  logger,
}: PlatformServices): Promise<StoreApi<Preferences>> {
  const store = createStore<Preferences>()(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: key => preferences.getItem(key),
        setItem: (key, value) =>
          preferences.setItem(key, value).catch(error => logger.logError('savePreferences', error)),
        removeItem: key => preferences.setItem(key, 'null'),
      })),
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          logger.logError('loadPreferences', error);
        }
      },
    }),
  );
  await store.persist.rehydrate();
  return store;
}
