import type { UseQueryResult } from '@tanstack/react-query';
import { getSettings, updateSettings } from '../database/settingsRepository';
import type { Settings } from '../types/entities';
import { useRecordQuery, useServiceMutation } from './useRecords';

export function useSettings(): UseQueryResult<Settings> {
  return useRecordQuery(['settings'], getSettings);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  return useServiceMutation(({ database }, changes) => updateSettings(database, changes));
}
