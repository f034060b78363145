import { createStore, type StoreApi } from 'zustand';
import type { Defect } from '../types/entities';

/** Tells the list beneath the defect form which defect the form has just created. */
export type SavedDefectStore = StoreApi<{ defect: Pick<Defect, 'id' | 'status'> | null }>;

export function createSavedDefectStore(): SavedDefectStore {
  return createStore<ReturnType<SavedDefectStore['getState']>>(() => ({ defect: null }));
}
