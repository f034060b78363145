import type { ShareResult } from '../../src/types/platform';

const SHARE_RESULTS: Partial<Record<string, ShareResult>> = {
  cancelled: 'CANCELLED',
  unknown: 'UNKNOWN',
};
const parameters = new URLSearchParams(location.search);

/** Simulated states of the device, from a URL such as `/?camera=denied&storage=full`. */
export const DEVICE_CONDITIONS = {
  isCameraDenied: parameters.get('camera') === 'denied',
  isCameraMissing: parameters.get('camera') === 'missing',
  isNotificationDenied: parameters.get('notifications') === 'denied',
  isSchedulerFailing: parameters.get('notifications') === 'failing',
  shareResult: SHARE_RESULTS[parameters.get('share') ?? ''] ?? 'SHARED',
  isStorageFull: parameters.get('storage') === 'full',
};
