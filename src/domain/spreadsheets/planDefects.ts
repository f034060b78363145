import { compact, memoize } from 'es-toolkit';
import type { Defect } from '../../types/entities';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../defects/defectForm';
import { editNotes } from '../defects/defectNotes';
import { pickChangedFields } from '../records/stamps';
import { isSameName, normalizeName } from '../text/names';
import { getChangedText, pairRows, type PairingRule } from './pairRows';
import type { CraftRow, PlanContext } from './planContext';

/** A row as the fields of a defect. A blank cell is undefined. */
interface DefectRow extends Pick<
  CraftRow['values'],
  'notes' | 'status' | 'reportedAt' | 'dueAt' | 'workOrderNo' | 'isCritical'
> {
  craftId: string;
  title: string;
  departmentId: string | undefined;
  completedDate: string | undefined;
}

function createDepartmentResolver({ draft }: PlanContext): (name: string) => string {
  const departments = draft.listRows('departments');
  const idsByName = new Map(departments.map(({ name, id }) => [normalizeName(name), id]));
  let lastSortOrder = Math.max(-1, ...departments.map(({ sortOrder }) => sortOrder));
  return name => {
    const key = normalizeName(name);
    const id =
      idsByName.get(key) ?? draft.createRow('departments', { name, sortOrder: ++lastSortOrder }).id;
    idsByName.set(key, id);
    return id;
  };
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

function toDefectRow(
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
function getWorkOrderKey(workOrderNo: string | null | undefined): string | undefined {
  return workOrderNo && /\d/.test(workOrderNo)
    ? normalizeName(workOrderNo).replace(/^0+/, '')
    : undefined;
}

function getStatusChanges(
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
function getChanges(context: PlanContext, row: DefectRow, defect: Defect): Partial<Defect> {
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

/** A fault that returns after its repair is a new defect, so the two must have been open together. */
function isSameOccurrence(context: PlanContext, row: DefectRow, defect: Defect): boolean {
  const rowEndDate = row.status === 'COMPLETED' ? (row.completedDate ?? row.reportedAt) : undefined;
  const endsBeforeDefect = rowEndDate !== undefined && rowEndDate < defect.reportedAt;
  const startsAfterDefect =
    row.reportedAt !== undefined &&
    defect.completedAt !== null &&
    row.reportedAt > context.toLocalDate(defect.completedAt);
  return !endsBeforeDefect && !startsAfterDefect;
}

function hasOtherWorkOrder(row: DefectRow, defect: Defect): boolean {
  return new Set(compact([row.workOrderNo, defect.workOrderNo].map(getWorkOrderKey))).size > 1;
}

/** A sheet has no ids, so a row finds its defect by title and date, by title, or by work order. */
function listPairingRules(context: PlanContext): PairingRule<DefectRow, Defect>[] {
  type Keyed = DefectRow | Defect;
  const normalizeTitle = memoize(normalizeName);
  const getTitleKey = ({ craftId, title }: Keyed): string => `${craftId}/${normalizeTitle(title)}`;
  const getDatedKey = (keyed: Keyed): string => `${keyed.reportedAt}/${getTitleKey(keyed)}`;
  const getOrderKey = ({ craftId, workOrderNo }: Keyed): string | undefined =>
    getWorkOrderKey(workOrderNo)?.concat('/', craftId);
  const isUnchanged = (row: DefectRow, defect: Defect): boolean =>
    Object.keys(getChanges(context, row, defect)).length === 0;
  const isOverlapping = (row: DefectRow, defect: Defect): boolean =>
    isSameOccurrence(context, row, defect);

  return [
    { getKey: getDatedKey, accepts: isUnchanged },
    { getKey: getDatedKey, accepts: (row, defect) => !hasOtherWorkOrder(row, defect) },
    { getKey: getDatedKey, accepts: () => true },
    { getKey: getTitleKey, accepts: (row, defect) => !row.reportedAt && isUnchanged(row, defect) },
    {
      getKey: getTitleKey,
      accepts: (row, defect) => isOverlapping(row, defect) && !hasOtherWorkOrder(row, defect),
    },
    { getKey: getOrderKey, accepts: isOverlapping },
  ];
}

function createDefect(context: PlanContext, row: DefectRow): void {
  context.draft.createRow('defects', {
    craftId: row.craftId,
    title: row.title,
    notes: row.notes ?? '',
    departmentId: row.departmentId ?? null,
    workOrderNo: row.workOrderNo ?? null,
    isCritical: row.isCritical ?? false,
    reportedAt: row.reportedAt ?? row.completedDate ?? context.today,
    dueAt: row.dueAt ?? null,
    status: 'ACTIVE',
    completedAt: null,
    ...getStatusChanges(context, row, { completedAt: null }),
    checkItemId: null,
    notesAncestorStamps: [],
    createdAt: context.now,
  });
}

function updateDefect(context: PlanContext, row: DefectRow, defect: Defect): void {
  const { notes = defect.notes, ...changes } = getChanges(context, row, defect);
  context.draft.updateRow('defects', editNotes(defect, notes, context.now), changes);
}

export async function planDefects(
  context: PlanContext,
  craftRows: readonly CraftRow[],
): Promise<void> {
  const getDepartmentId = memoize(createDepartmentResolver(context));
  const rows = craftRows.flatMap(craftRow => {
    const row = toDefectRow(craftRow, getDepartmentId);
    if ((row.notes ?? '').length <= MAX_NOTES_LENGTH) {
      return [row];
    }
    context.reportProblem(craftRow, 'notes', 'TOO_LONG', { maxLength: MAX_NOTES_LENGTH });
    return [];
  });
  const defectsByRow = await pairRows(
    rows,
    context.draft.listRows('defects'),
    listPairingRules(context),
  );
  await context.planEach(rows, row => {
    const defect = defectsByRow.get(row);
    return defect ? updateDefect(context, row, defect) : createDefect(context, row);
  });
}
