import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareSheet } from '../types/platform';
import { toFileUri } from './fileUri';

export function createShareSheet(cacheDirectory: string): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      // The library's Android file provider serves only the cache, and its error does not say so.
      if (!path.startsWith(`${cacheDirectory}/`)) {
        throw new Error(`path must be inside cacheDirectory: cacheDirectory=${cacheDirectory}`);
      }
      const { success } = await Share.open({
        url: toFileUri(path),
        type: mimeType,
        failOnCancel: false,
      });
      if (success) {
        return 'SHARED';
      }
      // Android also reports a cancel after many successful shares.
      return Platform.OS === 'ios' ? 'CANCELLED' : 'UNKNOWN';
    },
  };
}
