import { BackupScreen } from '../screens/backup/BackupScreen';
import { DeviceNameFormScreen } from '../screens/backup/DeviceNameFormScreen';
import { MergeReviewScreen } from '../screens/backup/MergeReviewScreen';
import { RestoreReviewScreen } from '../screens/backup/RestoreReviewScreen';
import { Stack } from './stack';

export const BACKUP_SCREENS = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="DeviceNameForm" component={DeviceNameFormScreen} />
    <Stack.Screen name="MergeReview" component={MergeReviewScreen} />
    <Stack.Screen name="RestoreReview" component={RestoreReviewScreen} />
  </>
);
