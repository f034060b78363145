import type { ReportSwitches } from '../../domain/reports/reportOptions';
import type { AppServices } from '../appServices';
import { skipDamagedPhoto } from '../photos/skipDamagedPhoto';
import { ensureThumbnail } from '../photos/thumbnails';

/** Returns the thumbnail's path, or null for a missing or damaged photo, which must not fail the report. */
export function findReportThumbnail(
  services: AppServices,
  fileName: string,
  { isSmallestFile }: Pick<ReportSwitches, 'isSmallestFile'>,
): Promise<string | null> {
  return ensureThumbnail(services, fileName, isSmallestFile ? 'SMALLEST' : 'STANDARD').catch(
    error => skipDamagedPhoto(services.logger, error),
  );
}
