import type { Clock } from '../types/platform';

export const clock: Clock = {
  getNow: () => new Date().toISOString(),
  // Hermes asks the OS for the time zone only when a formatter is constructed.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
