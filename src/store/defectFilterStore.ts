import { createStore, type StoreApi } from 'zustand';
import { EMPTY_DEFECT_FILTER, type DefectFilter } from '../domain/defects/defectFilter';

export type DefectFilterStore = StoreApi<DefectFilter>;

/** Each screen creates its own store, so that a search never outlives the screen. */
export function createDefectFilterStore(): DefectFilterStore {
  return createStore(() => EMPTY_DEFECT_FILTER);
}
