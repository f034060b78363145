import type { Craft, DefectStatus, Department, Photo } from '../../types/entities';
import { groupBy, groupByCraftId } from '../../utils/collections';
import type { CraftOverview } from '../craft/craftOverview';
import { createDefectPredicate, type DefectRow } from '../defects/defectFilter';
import type { UpdateRow } from '../defects/defectUpdates';
import { listGearCells, type GearCell } from '../gear/gearMatrix';
import type { GearEntryWithItem } from '../gear/gearStatus';
import type { InspectionLogEntry } from '../inspections/dueInspections';
import { joinSameDayRecords, type JoinedLogEntry } from '../inspections/sameDayRecords';
import { selectReportPhotos, type PhotoEdits, type PhotoImage } from '../photos/formPhotos';
import type { LocalDay } from '../time/localTime';
import {
  createPeriodPredicate,
  isInPeriod,
  type Period,
  type ReportSwitches,
  type WorkList,
} from './reportOptions';
import type { Signatures } from './signatures';

/** Bounds the memory in use: the whole PDF is held twice while it is saved. */
export const MAX_REPORT_PHOTO_COUNT = 2000;

export interface ReportRequest extends ReportSwitches {
  craftIds: string[];
  inspectorName: string;
  /** Limits completed defects and the inspection log. Active defects are always included. */
  period: Period;
  isRecordsOnly: boolean;
  /** Replaces `period`, `includesCompleted` and `includesInspectionLog`. */
  workList: WorkList | null;
  signatures: Signatures;
}

export type ReportKind = 'FULL' | 'RECORDS_ONLY' | 'WORK_LIST';

export type ReportPhoto = PhotoImage & PhotoEdits & Pick<Photo, 'id' | 'defectId'>;

/** The input rows of a report. Defects, updates and log records are in date order. */
export interface ReportData {
  localDay: LocalDay;
  expiryWarnDays: number;
  departments: Department[];
  /** Every craft of the vessel, also those that the other fields leave out. */
  vesselCraft: Craft[];
  overviews: CraftOverview[];
  activeDefects: DefectRow[];
  completedDefects: DefectRow[];
  updates: UpdateRow[];
  photos: ReportPhoto[];
  gearEntries: GearEntryWithItem[];
  logEntries: InspectionLogEntry[];
}

export interface ReportDefect {
  defect: DefectRow;
  updates: UpdateRow[];
  /** All photos of the defect, printed or not. */
  photos: ReportPhoto[];
}

export interface ReportInspection extends JoinedLogEntry {
  /** The defects that were reported on that craft and day. */
  reportedDefects: DefectRow[];
}

export interface CraftSection {
  overview: CraftOverview;
  /** A list that is null is left out of the report. */
  activeDefects: ReportDefect[] | null;
  completedDefects: ReportDefect[] | null;
  /** In no defined order. */
  gearCells: GearCell[];
  /** Of any date, in date order. */
  inspections: ReportInspection[];
}

export interface ReportModel {
  kind: ReportKind;
  request: ReportRequest;
  includesPhotos: boolean;
  localDay: LocalDay;
  departments: Department[];
  vesselCraft: Craft[];
  sections: CraftSection[];
  /** The inspections of the period, in date order. Null if the log is left out. */
  log: ReportInspection[] | null;
}

function getReportKind({ workList, isRecordsOnly }: ReportRequest): ReportKind {
  if (workList) {
    return 'WORK_LIST';
  }
  return isRecordsOnly ? 'RECORDS_ONLY' : 'FULL';
}

/** Returns the completed defects of the craft and period, whether or not `request` includes them. */
export function selectCompletedDefects(data: ReportData, request: ReportRequest): DefectRow[] {
  const craftIds = new Set(request.craftIds);
  const matchesPeriod = createPeriodPredicate(request.period, data.localDay);
  return data.completedDefects.filter(
    ({ craftId, completedAt }) =>
      craftIds.has(craftId) && completedAt && matchesPeriod(completedAt),
  );
}

/** Returns the inspections of the craft and period, whether or not `request` includes them. */
export function selectLogEntries(data: ReportData, request: ReportRequest): JoinedLogEntry[] {
  const craftIds = new Set(request.craftIds);
  return joinSameDayRecords(
    data.logEntries.filter(
      ({ craftId, inspectedAt }) =>
        craftIds.has(craftId) && isInPeriod(inspectedAt, request.period, data.localDay.today),
    ),
  );
}

export function listPrintedStatuses(request: ReportRequest): DefectStatus[] {
  if (request.workList) {
    return [request.workList.status];
  }
  return request.includesCompleted && !request.isRecordsOnly ? ['ACTIVE', 'COMPLETED'] : ['ACTIVE'];
}

function selectDefects(
  data: ReportData,
  request: ReportRequest,
): { active: DefectRow[] | null; completed: DefectRow[] | null } {
  if (request.workList) {
    const matchesFilter = createDefectPredicate(request.workList.filter);
    return request.workList.status === 'ACTIVE'
      ? { active: data.activeDefects.filter(matchesFilter), completed: null }
      : { active: null, completed: data.completedDefects.filter(matchesFilter) };
  }
  const includesCompleted = listPrintedStatuses(request).includes('COMPLETED');
  return {
    active: data.activeDefects,
    completed: includesCompleted ? selectCompletedDefects(data, request) : null,
  };
}

function listInspections(data: ReportData, craftIds: readonly string[]): ReportInspection[] {
  const defectsByCraftDay = groupBy(
    [...data.activeDefects, ...data.completedDefects],
    ({ craftId, reportedAt }) => `${craftId}/${reportedAt}`,
  );
  const records = data.logEntries.filter(({ craftId }) => craftIds.includes(craftId));
  return joinSameDayRecords(records).map(entry => ({
    ...entry,
    reportedDefects: defectsByCraftDay.get(`${entry.craftId}/${entry.inspectedAt}`) ?? [],
  }));
}

export function buildReportModel(data: ReportData, request: ReportRequest): ReportModel {
  const { localDay, expiryWarnDays, departments, vesselCraft } = data;
  const kind = getReportKind(request);
  const defects = selectDefects(data, request);
  const inspections = listInspections(data, request.craftIds);
  const photosByDefectId = groupBy(data.photos, photo => photo.defectId);
  const updatesByDefectId = groupBy(data.updates, update => update.defectId);
  const gearByCraftId = groupByCraftId(data.gearEntries);
  const inspectionsByCraftId = groupByCraftId(inspections);

  function buildReportDefect(defect: DefectRow): ReportDefect {
    return {
      defect,
      updates: updatesByDefectId.get(defect.id) ?? [],
      photos: photosByDefectId.get(defect.id) ?? [],
    };
  }

  function buildSection(overview: CraftOverview): CraftSection {
    const craftId = overview.craft.id;
    const selectCraftDefects = (rows: DefectRow[] | null): ReportDefect[] | null =>
      rows && rows.filter(defect => defect.craftId === craftId).map(buildReportDefect);
    return {
      overview,
      activeDefects: selectCraftDefects(defects.active),
      completedDefects: selectCraftDefects(defects.completed),
      gearCells: listGearCells(gearByCraftId.get(craftId) ?? [], localDay.today, expiryWarnDays),
      inspections: inspectionsByCraftId.get(craftId) ?? [],
    };
  }

  const includesLog = kind === 'RECORDS_ONLY' || (kind === 'FULL' && request.includesInspectionLog);
  return {
    kind,
    request,
    includesPhotos: request.includesPhotos && kind !== 'RECORDS_ONLY',
    localDay,
    departments,
    vesselCraft,
    sections: data.overviews
      .filter(({ craft }) => request.craftIds.includes(craft.id))
      .map(buildSection),
    log: includesLog
      ? inspections.filter(entry => isInPeriod(entry.inspectedAt, request.period, localDay.today))
      : null,
  };
}

export function listSectionDefects(section: CraftSection): ReportDefect[] {
  return [...(section.activeDefects ?? []), ...(section.completedDefects ?? [])];
}

/** Another photo of the defect takes the place of one that `isAvailable` rejects. */
export function selectPrintedPhotos(
  { defect, photos }: ReportDefect,
  isAvailable: (photo: ReportPhoto) => boolean = () => true,
): ReportPhoto[] {
  return selectReportPhotos(
    photos.filter(isAvailable),
    defect.completedAt ? 'COMPLETED' : 'ACTIVE',
  );
}

export function listPrintedPhotos(
  { includesPhotos, sections }: ReportModel,
  isAvailable?: (photo: ReportPhoto) => boolean,
): ReportPhoto[] {
  const defects = includesPhotos ? sections.flatMap(listSectionDefects) : [];
  return defects.flatMap(defect => selectPrintedPhotos(defect, isAvailable));
}
