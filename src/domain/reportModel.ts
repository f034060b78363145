import {
  SCHEDULE_KINDS,
  type CalendarDate,
  type Department,
  type InspectionRecord,
  type Photo,
  type ScheduleKind,
} from '../types/entities';
import { groupBy } from '../utils/collections';
import type { CraftOverview } from './craftOverview';
import { getDefectAgeDays } from './defectAge';
import {
  createDefectPredicate,
  isFilterActive,
  type DefectFilter,
  type DefectRow,
} from './defectFilter';
import { getLastInspectionDate } from './dueInspections';
import { listGearCells, type GearCell } from './gearMatrix';
import type { GearLine } from './gearStatus';
import { toLocalDate, type LocalDay } from './localTime';
import { sortByName } from './names';
import { selectReportPhotos, type PhotoEdits, type PhotoImage } from './photos';
import { isInPeriod, type Period, type ReportSwitches } from './reportOptions';

export interface ReportRequest extends ReportSwitches {
  craftIds: string[];
  inspectorName: string;
  /** Limits completed defects and the inspection log. Active defects are always included. */
  period: Period;
  defectFilter: DefectFilter;
}

export type ReportPhoto = PhotoImage & PhotoEdits & Pick<Photo, 'defectId'>;
export type LogRecord = Omit<InspectionRecord, 'updatedAt' | 'fieldUpdatedAt'>;

/** The input rows of a report. Defects and log records are in date order. */
export interface ReportData {
  localDay: LocalDay;
  expiryWarnDays: number;
  departments: Department[];
  overviews: CraftOverview[];
  activeDefects: DefectRow[];
  completedDefects: DefectRow[];
  photos: ReportPhoto[];
  gearLines: GearLine[];
  logRecords: LogRecord[];
}

export interface ReportDefect {
  defect: DefectRow;
  ageDays: number;
  completedDate: CalendarDate | null;
  printedPhotos: ReportPhoto[];
  photoCount: number;
}

/** A kind of inspection that has been recorded although its schedule is switched off. */
export interface UntrackedInspection {
  kind: ScheduleKind;
  state: 'UNTRACKED';
  lastInspectedAt: CalendarDate;
}

/** A part that is null is left out of the report. */
export interface CraftSection {
  overview: CraftOverview;
  activeDefects: ReportDefect[];
  completedDefects: ReportDefect[] | null;
  gearRows: GearCell[] | null;
  untrackedInspections: UntrackedInspection[];
  logRecords: LogRecord[] | null;
}

export interface ReportModel {
  request: ReportRequest;
  today: CalendarDate;
  departments: Department[];
  sections: CraftSection[];
}

/** A report that is filtered by more than the side is a work list, which holds only defects. */
export function isWorkList({ defectFilter }: Pick<ReportRequest, 'defectFilter'>): boolean {
  return isFilterActive({ ...defectFilter, side: null });
}

function listUntrackedInspections(
  { scheduledInspections }: CraftOverview,
  records: readonly LogRecord[],
): UntrackedInspection[] {
  return SCHEDULE_KINDS.flatMap(kind => {
    const isTracked = scheduledInspections.some(inspection => inspection.kind === kind);
    const lastInspectedAt = isTracked ? null : getLastInspectionDate(records, kind);
    return lastInspectedAt ? [{ kind, state: 'UNTRACKED', lastInspectedAt }] : [];
  });
}

export function buildReportModel(data: ReportData, request: ReportRequest): ReportModel {
  const { localDay, expiryWarnDays } = data;
  const { period } = request;
  const matchesFilter = createDefectPredicate(request.defectFilter);
  const photosByDefectId = groupBy(data.photos, photo => photo.defectId);
  const activeByCraftId = groupBy(data.activeDefects.filter(matchesFilter), row => row.craftId);
  const completedByCraftId = groupBy(
    data.completedDefects.filter(matchesFilter),
    row => row.craftId,
  );
  const gearByCraftId = groupBy(data.gearLines, row => row.craftId);
  const logByCraftId = groupBy(data.logRecords, row => row.craftId);

  function buildReportDefect(defect: DefectRow): ReportDefect {
    const photos = photosByDefectId.get(defect.id) ?? [];
    return {
      defect,
      ageDays: getDefectAgeDays(defect, localDay),
      completedDate: defect.completedAt && toLocalDate(defect.completedAt, localDay.timeZone),
      printedPhotos: request.includesPhotos ? selectReportPhotos(photos) : [],
      photoCount: photos.length,
    };
  }

  function listCompletedDefects(craftId: string): ReportDefect[] {
    return (completedByCraftId.get(craftId) ?? [])
      .filter(
        ({ completedAt }) =>
          completedAt && isInPeriod(toLocalDate(completedAt, localDay.timeZone), period),
      )
      .map(buildReportDefect);
  }

  function listGearRows(craftId: string): GearCell[] {
    return listGearCells(
      sortByName(gearByCraftId.get(craftId) ?? []),
      localDay.today,
      expiryWarnDays,
    );
  }

  function listPeriodRecords(craftId: string): LogRecord[] {
    return (logByCraftId.get(craftId) ?? []).filter(record =>
      isInPeriod(record.inspectedAt, period),
    );
  }

  function buildSection(overview: CraftOverview): CraftSection {
    const craftId = overview.craft.id;
    const isFullReport = !isWorkList(request);
    return {
      overview,
      activeDefects: (activeByCraftId.get(craftId) ?? []).map(buildReportDefect),
      completedDefects: request.includesCompleted ? listCompletedDefects(craftId) : null,
      gearRows: isFullReport ? listGearRows(craftId) : null,
      untrackedInspections: listUntrackedInspections(overview, logByCraftId.get(craftId) ?? []),
      logRecords: isFullReport && request.includesInspectionLog ? listPeriodRecords(craftId) : null,
    };
  }

  const overviews = data.overviews.filter(({ craft }) => request.craftIds.includes(craft.id));
  return {
    request,
    today: localDay.today,
    departments: data.departments,
    sections: overviews.map(buildSection),
  };
}

export function listSectionDefects(section: CraftSection): ReportDefect[] {
  return [...section.activeDefects, ...(section.completedDefects ?? [])];
}

export function listSectionPhotos(section: CraftSection): ReportPhoto[] {
  return listSectionDefects(section).flatMap(defect => defect.printedPhotos);
}
