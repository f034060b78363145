import { AppError } from '../domain/errors';
import type { Logger } from '../types/platform';

/** An `AppError` is expected and is shown to the user, so it is not logged. */
export function logUnexpectedError(logger: Logger, operation: string, error: unknown): void {
  if (!(error instanceof AppError)) {
    logger.logError(operation, error);
  }
}
