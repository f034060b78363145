import type { Instant } from '../../types/entities';

/** A file in the data directory that holds an earlier state of the database. */
export interface AutomaticCopy {
  fileName: string;
  /** Orders the copies, because the clock behind `createdAt` can be wrong. */
  sequenceNumber: number;
  createdAt: Instant;
}

export interface RecordCounts {
  craftCount: number;
  defectCount: number;
  checklistCount: number;
}

export interface RecoveryOptions {
  /** The newest copy that passes the integrity check. */
  copy: (AutomaticCopy & RecordCounts) | null;
  storedPhotoCount: number;
}
