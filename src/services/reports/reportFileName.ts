import type { ReportModel } from '../../domain/reports/reportModel';
import { toFileNameSegment } from '../../domain/text/fileNames';
import { toLocalDateTime } from '../../domain/time/localTime';
import { t } from '../../i18n/i18n';
import type { Instant } from '../../types/entities';
import { describeWorkList } from './renderFrame';
import { createReportContext } from './reportContext';

/** Keeps the whole name within 255 bytes in any script. */
const MAX_CRITERIA_LENGTH = 26;

/** Returns a name without extension, such as "Work-list-MV-Aurora-Critical-2027-03-10-0930". */
export function getReportFileName(model: ReportModel, now: Instant): string {
  const { kind, request, departments, localDay, craftList, getCraftLabel } =
    createReportContext(model);
  const [{ id, vesselName }] = craftList;
  const subject = craftList.length === 1 ? `${vesselName} ${getCraftLabel(id)}` : vesselName;
  const criteria = request.workList && describeWorkList(request.workList, departments);
  return [
    t(`pdf.fileNames.${kind}`),
    toFileNameSegment(subject),
    criteria &&
      toFileNameSegment(
        criteria.replace(t('pdf.filter', { criteria: '' }), ''),
        MAX_CRITERIA_LENGTH,
      ),
    toLocalDateTime(now, localDay.timeZone).replace('T', '-').replace(':', ''),
  ]
    .filter(Boolean)
    .join('-');
}
