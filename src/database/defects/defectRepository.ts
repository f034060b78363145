import { omit } from 'es-toolkit';
import { getCompletedDate } from '../../domain/defects/defectAge';
import type { DefectChanges } from '../../domain/defects/defectChanges';
import type { DefectFormValues } from '../../domain/defects/defectForm';
import { editNotes } from '../../domain/defects/defectNotes';
import {
  findCloseOut,
  type StatusChange,
  type UpdateOrigin,
} from '../../domain/defects/defectUpdates';
import type { Defect, DefectStatus, Instant } from '../../types/entities';
import { addPhotos, applyPhotoChanges } from '../photos/photoRepository';
import { createRecords, getRecord, updateRecord, upsertRows } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import { listDefectUpdates } from './updateQueries';
import { createUpdate, voidUpdate } from './updateRepository';

export interface DefectMove {
  craftId: string;
  /** The timeline names the previous craft by this text. */
  previousCraftLabel: string;
}

function getStatusFields(
  status: DefectStatus,
  now: Instant,
): Pick<Defect, 'status' | 'completedAt'> {
  return { status, completedAt: status === 'COMPLETED' ? now : null };
}

/**
 * Creates the defect on `craftId` and returns its id. Each of `otherCraftIds` gets a copy without
 * photos.
 */
export async function createDefect(
  context: WriteContext,
  { craftId, checkItemId }: Pick<Defect, 'craftId' | 'checkItemId'>,
  values: DefectFormValues,
  origin: UpdateOrigin,
): Promise<string> {
  const { title, notes, departmentId, isCritical, status, reportedAt, dueAt } = values;
  const rows = [craftId, ...values.otherCraftIds].map(id => ({
    craftId: id,
    title,
    notes,
    notesAncestorStamps: [],
    departmentId,
    workOrderNo: values.workOrderNo || null,
    isCritical,
    reportedAt,
    dueAt,
    checkItemId,
    createdAt: context.now,
    ...getStatusFields(status, context.now),
  }));
  const defectIds = await createRecords(context, 'defects', rows);
  await addPhotos(context, defectIds[0], values.photos);
  if (status === 'COMPLETED') {
    for (const defectId of defectIds) {
      await createUpdate(context, defectId, { ...origin, kind: 'COMPLETED', text: '' });
    }
  }
  return defectIds[0];
}

/** Never changes `reportedAt`, and leaves the status to `changeStatus`. */
export async function updateDefect(
  context: WriteContext,
  defectId: string,
  changes: DefectChanges,
): Promise<void> {
  const { notes, workOrderNo, ...fields } = omit(changes.fields, [
    'status',
    'reportedAt',
    'isOnOtherCraft',
    'otherCraftIds',
  ]);
  if (notes !== undefined) {
    const defect = await getRecord(context.transaction, 'defects', defectId);
    await upsertRows(context.transaction, 'defects', [editNotes(defect, notes, context.now)]);
  }
  await updateRecord(context, 'defects', defectId, {
    ...fields,
    workOrderNo: workOrderNo === '' ? null : workOrderNo,
  });
  await applyPhotoChanges(context, defectId, changes);
}

/** A defect from format 1 or from a spreadsheet has its completion date only in `completedAt`. */
async function preserveCompletionDate(
  context: WriteContext,
  defect: Defect,
  timeZone: string,
): Promise<void> {
  const writtenAt = getCompletedDate(defect, timeZone);
  if (writtenAt && !findCloseOut(await listDefectUpdates(context.transaction, defect.id))) {
    await createUpdate(context, defect.id, {
      kind: 'COMPLETED',
      text: '',
      authorName: '',
      writtenAt,
    });
  }
}

/** Completes or reopens the defect, and adds the line that says so to its timeline. */
export async function changeStatus(
  context: WriteContext,
  defectId: string,
  status: DefectStatus,
  origin: UpdateOrigin,
  timeZone: string,
): Promise<StatusChange> {
  const defect = await getRecord(context.transaction, 'defects', defectId);
  await preserveCompletionDate(context, defect, timeZone);
  await updateRecord(context, 'defects', defectId, getStatusFields(status, context.now));
  const kind = status === 'COMPLETED' ? 'COMPLETED' : 'REOPENED';
  return {
    defectId,
    previousFields: { status: defect.status, completedAt: defect.completedAt },
    updateId: await createUpdate(context, defectId, { ...origin, kind, text: '' }),
  };
}

export async function revertStatusChange(
  context: WriteContext,
  { defectId, previousFields, updateId }: StatusChange,
): Promise<void> {
  await updateRecord(context, 'defects', defectId, previousFields);
  await voidUpdate(context, updateId);
}

export async function moveDefect(
  context: WriteContext,
  defectId: string,
  { craftId, previousCraftLabel }: DefectMove,
  origin: UpdateOrigin,
): Promise<void> {
  await updateRecord(context, 'defects', defectId, { craftId });
  await createUpdate(context, defectId, { ...origin, kind: 'MOVED', text: previousCraftLabel });
}
