import { hasErrorCode } from '../../domain/errors';
import type { Logger } from '../../types/platform';

/** Logs the failure of one photo so that the others continue. A full disk affects all and is rethrown. */
export function skipDamagedPhoto(logger: Logger, error: unknown): null {
  if (hasErrorCode(error, 'STORAGE_FULL')) {
    throw error;
  }
  logger.logError('resizePhoto', error);
  return null;
}
