export type BackupRoutes = {
  Backup: undefined;
  DeviceNameForm: undefined;
  MergeReview: undefined;
  MergeDetails: { listName: 'replacedValues' | 'joinedRecords' | 'deletedRecords' };
  RestoreReview: undefined;
};
