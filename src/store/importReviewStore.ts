import { createStore, type StoreApi } from 'zustand';
import type { StagedBackup } from '../domain/backup/backupFormat';

export type DeletionDecision = 'UNDELETE' | 'EXCLUDE';

/** The picked backup file and the user's answers about it, shared by the review screens. */
export interface ImportReview {
  backup: StagedBackup | null;
  /** By the id of each record that was deleted on this device. An absent key is unanswered. */
  decisions: Partial<Record<string, DeletionDecision>>;
}

export function createImportReviewStore(): StoreApi<ImportReview> {
  return createStore<ImportReview>(() => ({ backup: null, decisions: {} }));
}
