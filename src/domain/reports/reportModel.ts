import {
  SCHEDULE_KINDS,
  type CalendarDate,
  type Department,
  type Photo,
  type ScheduleKind,
} from '../../types/entities';
import { groupBy, groupByCraftId } from '../../utils/collections';
import type { CraftOverview } from '../craft/craftOverview';
import {
  createDefectPredicate,
  isFilterActive,
  type DefectFilter,
  type DefectRow,
} from '../defects/defectFilter';
import { listGearCells, type GearCell } from '../gear/gearMatrix';
import type { GearEntryWithItem } from '../gear/gearStatus';
import { getLastInspectionDate, type InspectionLogEntry } from '../inspections/dueInspections';
import { selectReportPhotos, type PhotoEdits, type PhotoImage } from '../photos/formPhotos';
import type { LocalDay } from '../time/localTime';
import {
  createPeriodPredicate,
  isInPeriod,
  type Period,
  type ReportSwitches,
} from './reportOptions';

export interface ReportRequest extends ReportSwitches {
  craftIds: string[];
  inspectorName: string;
  /** Limits completed defects and the inspection log. Active defects are always included. */
  period: Period;
  defectFilter: DefectFilter;
}

export type ReportPhoto = PhotoImage & PhotoEdits & Pick<Photo, 'defectId'>;
/** The input rows of a report. Defects and log records are in date order. */
export interface ReportData {
  localDay: LocalDay;
  expiryWarnDays: number;
  departments: Department[];
  overviews: CraftOverview[];
  activeDefects: DefectRow[];
  completedDefects: DefectRow[];
  photos: ReportPhoto[];
  gearEntries: GearEntryWithItem[];
  logEntries: InspectionLogEntry[];
}

export interface ReportDefect {
  defect: DefectRow;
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
  /** In no defined order. */
  gearRows: GearCell[] | null;
  untrackedInspections: UntrackedInspection[];
  logEntries: InspectionLogEntry[] | null;
}

export interface ReportModel {
  request: ReportRequest;
  localDay: LocalDay;
  departments: Department[];
  sections: CraftSection[];
}

/** A report that is filtered by more than the side is a work list, which holds only defects. */
export function isWorkList({ defectFilter }: Pick<ReportRequest, 'defectFilter'>): boolean {
  return isFilterActive({ ...defectFilter, side: null });
}

function listUntrackedInspections(
  { scheduledInspections }: CraftOverview,
  records: readonly InspectionLogEntry[],
): UntrackedInspection[] {
  return SCHEDULE_KINDS.flatMap(kind => {
    const isTracked = scheduledInspections.some(inspection => inspection.kind === kind);
    const lastInspectedAt = isTracked ? null : getLastInspectionDate(records, kind);
    return lastInspectedAt ? [{ kind, state: 'UNTRACKED', lastInspectedAt }] : [];
  });
}

/** Returns the completed defects that `request` selects, whether or not it includes them. */
export function selectCompletedDefects(data: ReportData, request: ReportRequest): DefectRow[] {
  const craftIds = new Set(request.craftIds);
  const matchesPeriod = createPeriodPredicate(request.period, data.localDay.timeZone);
  return data.completedDefects
    .filter(
      ({ craftId, completedAt }) =>
        craftIds.has(craftId) && completedAt && matchesPeriod(completedAt),
    )
    .filter(createDefectPredicate(request.defectFilter));
}

/** Returns the log records that `request` selects, whether or not it includes them. */
export function selectLogEntries(data: ReportData, request: ReportRequest): InspectionLogEntry[] {
  const craftIds = new Set(request.craftIds);
  return data.logEntries.filter(
    ({ craftId, inspectedAt }) => craftIds.has(craftId) && isInPeriod(inspectedAt, request.period),
  );
}

export function buildReportModel(data: ReportData, request: ReportRequest): ReportModel {
  const { localDay, expiryWarnDays } = data;
  const isFullReport = !isWorkList(request);
  const photosByDefectId = groupBy(data.photos, photo => photo.defectId);
  const activeByCraftId = groupByCraftId(
    data.activeDefects.filter(createDefectPredicate(request.defectFilter)),
  );
  const completedByCraftId = groupByCraftId(selectCompletedDefects(data, request));
  const gearByCraftId = groupByCraftId(data.gearEntries);
  const allRecordsByCraftId = groupByCraftId(data.logEntries);
  const periodRecordsByCraftId = groupByCraftId(selectLogEntries(data, request));

  function buildReportDefect(defect: DefectRow): ReportDefect {
    const photos = photosByDefectId.get(defect.id) ?? [];
    return {
      defect,
      printedPhotos: request.includesPhotos ? selectReportPhotos(photos) : [],
      photoCount: photos.length,
    };
  }

  function buildSection(overview: CraftOverview): CraftSection {
    const craftId = overview.craft.id;
    const completedDefects = completedByCraftId.get(craftId) ?? [];
    const gearEntries = gearByCraftId.get(craftId) ?? [];
    const logEntries = periodRecordsByCraftId.get(craftId) ?? [];
    return {
      overview,
      activeDefects: (activeByCraftId.get(craftId) ?? []).map(buildReportDefect),
      completedDefects: request.includesCompleted ? completedDefects.map(buildReportDefect) : null,
      gearRows: isFullReport ? listGearCells(gearEntries, localDay.today, expiryWarnDays) : null,
      untrackedInspections: listUntrackedInspections(
        overview,
        allRecordsByCraftId.get(craftId) ?? [],
      ),
      logEntries: isFullReport && request.includesInspectionLog ? logEntries : null,
    };
  }

  const overviews = data.overviews.filter(({ craft }) => request.craftIds.includes(craft.id));
  return {
    request,
    localDay,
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
