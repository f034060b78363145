import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../store/preferencesStore';
import type { Stores } from '../store/stores';
import { useRequiredContext } from '../utils/useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useStores().preferences, preferences => preferences[key]);
}
