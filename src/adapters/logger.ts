import { AppError } from '../domain/errors';
import type { Logger } from '../types/platform';

/** Omits the message, in which a library can quote a file name or other user text. */
function redactError(error: unknown): string {
  if (error instanceof AppError) {
    return error.code;
  }
  return error instanceof Error ? error.name : typeof error;
}

export const logger: Logger = {
  // In a release build, `console` writes to the system log.
  logError: (operation, error) => console.error(operation, __DEV__ ? error : redactError(error)),
};
