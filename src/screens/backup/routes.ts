import type { PickedDocument } from '../../types/platform';

interface BackupParams {
  /** A file to open in the merge review, or in the restore review on a device without craft. */
  incomingFile?: PickedDocument;
  /** True if the user chose `incomingFile` for a restore, which then needs no confirmation. */
  isRestoreRequested?: boolean;
}

export type BackupRoutes = {
  Backup: BackupParams | undefined;
  DeviceNameForm: undefined;
  MergeReview: undefined;
  RestoreReview: undefined;
};
