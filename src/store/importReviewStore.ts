import { createStore, type StoreApi } from 'zustand';
import type { StagedBackup } from '../domain/backup/backupFormat';

/** Passes the picked backup file to its review screen. */
export interface ImportReview {
  backup: StagedBackup | null;
}

export function createImportReviewStore(): StoreApi<ImportReview> {
  return createStore<ImportReview>(() => ({ backup: null }));
}
