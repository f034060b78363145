import { createStore, type StoreApi } from 'zustand';
import type { CraftSide } from '../types/entities';
import type { PlatformServices } from '../types/platform';
import { createImportReviewStore, type ImportReview } from './importReviewStore';
import { createPhotoViewerStore, type PhotoViewerStore } from './photoViewerStore';
import { loadPreferencesStore, type Preferences } from './preferencesStore';
import { createSavedDefectStore, type SavedDefectStore } from './savedDefectStore';
import {
  createSpreadsheetImportStore,
  type SpreadsheetImportState,
} from './spreadsheetImportStore';

/** UI state that several screens share. It holds no records. */
export interface Stores {
  importReview: StoreApi<ImportReview>;
  photoViewer: PhotoViewerStore;
  preferences: StoreApi<Preferences>;
  savedDefect: SavedDefectStore;
  spreadsheetImport: StoreApi<SpreadsheetImportState>;
  homeFilter: StoreApi<{ side: CraftSide | null }>;
}

export async function loadStores(platform: PlatformServices): Promise<Stores> {
  return {
    importReview: createImportReviewStore(),
    photoViewer: createPhotoViewerStore(),
    preferences: await loadPreferencesStore(platform),
    savedDefect: createSavedDefectStore(),
    spreadsheetImport: createSpreadsheetImportStore(),
    homeFilter: createStore<{ side: CraftSide | null }>(() => ({ side: null })),
  };
}
