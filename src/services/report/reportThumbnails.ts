import { hasErrorCode } from '../../domain/errors';
import type { ReportSwitches } from '../../domain/reportOptions';
import type { AppServices } from '../appServices';
import { ensureThumbnail } from '../thumbnails';

/** Returns the thumbnail's path, or null for a missing or damaged photo, which must not fail the report. */
export async function findReportThumbnail(
  services: AppServices,
  fileName: string,
  { isSmallestFile }: Pick<ReportSwitches, 'isSmallestFile'>,
): Promise<string | null> {
  try {
    return await ensureThumbnail(services, fileName, isSmallestFile ? 'SMALLEST' : 'STANDARD');
  } catch (error) {
    if (hasErrorCode(error, 'STORAGE_FULL')) {
      throw error;
    }
    services.logger.logError('findReportThumbnail', error);
    return null;
  }
}
