import { formatFixedOffsetZone, toLocalDate } from '../domain/time/localTime';
import type { Clock } from '../types/platform';

export const clock: Clock = {
  getNow: () => new Date().toISOString(),
  getTimeZone() {
    try {
      // Hermes asks the OS for the time zone only when a formatter is constructed.
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      // Throws for a zone that the OS reports and the formatter does not accept.
      toLocalDate(clock.getNow(), timeZone);
      return timeZone;
    } catch {
      // eslint-disable-next-line no-restricted-syntax -- An offset that can be stale is all that is left.
      return formatFixedOffsetZone(-new Date().getTimezoneOffset());
    }
  },
};
