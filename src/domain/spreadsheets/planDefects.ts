import { memoize, sortBy } from 'es-toolkit';
import type { Defect, DefectUpdate, Instant } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { MAX_NOTES_LENGTH } from '../defects/defectForm';
import { editNotes } from '../defects/defectNotes';
import { findCloseOut } from '../defects/defectUpdates';
import { normalizeName } from '../text/names';
import { listPairingRules } from './defectPairing';
import {
  excludeRepeatedDefects,
  getDefectRowChanges,
  getStatusChanges,
  toDefectRow,
  type DefectRow,
} from './defectRows';
import { pairRows } from './pairRows';
import type { CraftRow, PlanContext } from './planContext';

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

/** Reopening clears `completedAt`, so the timeline must hold the earlier completion. */
function recordReopening(
  { draft, now, today, toLocalDate }: PlanContext,
  defectId: string,
  completedAt: Instant,
  updates: readonly DefectUpdate[],
): void {
  const fields = { defectId, text: '', authorName: '', photoId: null, isVoided: false };
  if (!findCloseOut(sortBy(updates, ['createdAt']))) {
    const writtenAt = toLocalDate(completedAt);
    draft.createRow('defectUpdates', {
      ...fields,
      kind: 'COMPLETED',
      writtenAt,
      createdAt: completedAt,
    });
  }
  draft.createRow('defectUpdates', {
    ...fields,
    kind: 'REOPENED',
    writtenAt: today,
    createdAt: now,
  });
}

function updateDefect(
  context: PlanContext,
  row: DefectRow,
  defect: Defect,
  updates: readonly DefectUpdate[],
): void {
  const { notes = defect.notes, ...changes } = getDefectRowChanges(context, row, defect);
  context.draft.updateRow('defects', editNotes(defect, notes, context.now), changes);
  if (changes.status === 'ACTIVE' && defect.completedAt !== null) {
    recordReopening(context, defect.id, defect.completedAt, updates);
  }
}

export async function planDefects(
  context: PlanContext,
  craftRows: readonly CraftRow[],
): Promise<void> {
  const getDepartmentId = memoize(createDepartmentResolver(context));
  const rows = excludeRepeatedDefects(context, craftRows).flatMap(craftRow => {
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
  const updatesByDefectId = groupBy(
    context.draft.listRows('defectUpdates').filter(update => !update.isVoided),
    update => update.defectId,
  );
  await context.planEach(rows, row => {
    const defect = defectsByRow.get(row);
    return defect
      ? updateDefect(context, row, defect, updatesByDefectId.get(defect.id) ?? [])
      : createDefect(context, row);
  });
}
