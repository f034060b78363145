import type { Clock } from '../src/types/platform';

export const systemClock: Clock = {
  getNow: () => new Date().toISOString(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
