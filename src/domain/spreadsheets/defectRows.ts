import { compact, memoize } from 'es-toolkit';
import type { CalendarDate, Defect } from '../../types/entities';
import { MAX_TITLE_LENGTH } from '../defects/defectForm';
import { pickChangedFields } from '../records/stamps';
import { isSameName, normalizeName } from '../text/names';
import { getChangedText } from './pairRows';
import type { CraftRow, PlanContext } from './planContext';

/** A row as the fields of a defect. A blank cell is undefined. */
export interface DefectRow extends Pick<
  CraftRow['values'],
  'notes' | 'status' | 'reportedAt' | 'dueAt' | 'workOrderNo' | 'isCritical'
> {
  craftId: string;
  title: string;
  departmentId: string | undefined;
  completedDate: CalendarDate | undefined;
}

/** A description that is too long for a title is shortened, and starts the notes in full. */
function splitDescription(
  description: string,
  notes: string | undefined,
): Pick<DefectRow, 'title' | 'notes'> {
  if (description.length <= MAX_TITLE_LENGTH) {
    return { title: description, notes };
  }
  // The pattern removes the first half of a surrogate pair.
  const start = description.slice(0, MAX_TITLE_LENGTH - 1).replace(/[\uD800-\uDBFF]$/, '');
  return { title: `${start.trimEnd()}…`, notes: compact([description, notes]).join('\n') };
}

export function toDefectRow(
  { craftId, values }: CraftRow,
  getDepartmentId: (name: string) => string,
): DefectRow {
  const {
    title = '',
    notes,
    department,
    completedAt,
    reportedAt,
    dueAt,
    workOrderNo,
    isCritical,
  } = values;
  const status = values.status ?? (completedAt ? 'COMPLETED' : undefined);
  return {
    craftId,
    ...splitDescription(title, notes),
    status,
    reportedAt,
    dueAt,
    workOrderNo,
    isCritical,
    departmentId: department && getDepartmentId(department),
    completedDate: status === 'COMPLETED' ? completedAt : undefined,
  };
}

/** Ignores leading zeros, which a spreadsheet removes from a number. Text such as "TBA" gives no key. */
export function getWorkOrderKey(workOrderNo: string | null | undefined): string | undefined {
  return workOrderNo && /\d/.test(workOrderNo)
    ? normalizeName(workOrderNo).replace(/^0+/, '')
    : undefined;
}

/** Without a reported date, a row with another status can be another occurrence of the fault. */
export function getOccurrenceKey({ reportedAt, status }: CraftRow['values']): string {
  return reportedAt ?? status ?? '';
}

/**
 * Leaves out, with a problem, a defect that an earlier sheet lists, as when a year's open defects are
 * carried over.
 */
export function excludeRepeatedDefects(
  context: PlanContext,
  rows: readonly CraftRow[],
): CraftRow[] {
  const normalizeTitle = memoize(normalizeName);
  const sheetNamesByKey = new Map<string, string>();
  return rows.filter(row => {
    const key = `${row.craftId}/${getOccurrenceKey(row.values)}/${normalizeTitle(row.values.title ?? '')}`;
    const sheetName = sheetNamesByKey.get(key) ?? row.source.sheetName;
    sheetNamesByKey.set(key, sheetName);
    if (sheetName !== row.source.sheetName) {
      context.reportProblem(row, 'title', 'ON_OTHER_SHEET', { sheetName });
    }
    return sheetName === row.source.sheetName;
  });
}

export function getStatusChanges(
  context: PlanContext,
  { status, completedDate }: DefectRow,
  { completedAt }: Pick<Defect, 'completedAt'>,
): Partial<Pick<Defect, 'status' | 'completedAt'>> {
  if (status !== 'COMPLETED') {
    return status ? { status, completedAt: null } : {};
  }
  if (completedDate && !(completedAt && context.toLocalDate(completedAt) === completedDate)) {
    return { status, completedAt: context.toInstant(completedDate) };
  }
  return { status, completedAt: completedAt ?? context.now };
}

/** Never holds `reportedAt`. */
export function getDefectRowChanges(
  context: PlanContext,
  row: DefectRow,
  defect: Defect,
): Partial<Defect> {
  const { title, departmentId, isCritical, dueAt } = row;
  const workOrderKey = getWorkOrderKey(row.workOrderNo);
  const hasSameWorkOrder =
    workOrderKey !== undefined && workOrderKey === getWorkOrderKey(defect.workOrderNo);
  return pickChangedFields(
    {
      title: title === defect.title || isSameName(title, defect.title) ? undefined : title,
      notes: getChangedText(row.notes, defect.notes),
      workOrderNo: hasSameWorkOrder ? undefined : row.workOrderNo,
      departmentId,
      isCritical,
      dueAt,
      ...getStatusChanges(context, row, defect),
    },
    defect,
  );
}
