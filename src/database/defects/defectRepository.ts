import type { DefectChanges } from '../../domain/defects/defectChanges';
import type { DefectFormValues } from '../../domain/defects/defectForm';
import { editNotes } from '../../domain/defects/defectNotes';
import type { Defect, DefectStatus, Instant } from '../../types/entities';
import { addPhotos, applyPhotoChanges } from '../photos/photoRepository';
import { createRecords, getRecord, updateRecord, upsertRows } from '../records/records';
import type { WriteContext } from '../records/runWrite';

function getStatusFields(
  status: DefectStatus,
  now: Instant,
): Pick<Defect, 'status' | 'completedAt'> {
  return { status, completedAt: status === 'COMPLETED' ? now : null };
}

/** Creates the defect on `craftId`, and a copy without photos on each of `otherCraftIds`. */
export async function createDefect(
  context: WriteContext,
  { craftId, checkItemId }: Pick<Defect, 'craftId' | 'checkItemId'>,
  { photos, otherCraftIds, ...values }: DefectFormValues,
): Promise<void> {
  const fields = {
    ...values,
    ...getStatusFields(values.status, context.now),
    workOrderNo: values.workOrderNo || null,
    dueAt: null,
    checkItemId,
    notesAncestorStamps: [],
    createdAt: context.now,
  };
  const rows = [craftId, ...otherCraftIds].map(id => ({ ...fields, craftId: id }));
  const [defectId] = await createRecords(context, 'defects', rows);
  await addPhotos(context, defectId, photos);
}

/** Never changes `reportedAt`. */
export async function updateDefect(
  context: WriteContext,
  defectId: string,
  changes: DefectChanges,
): Promise<void> {
  const { title, notes, departmentId, isCritical, workOrderNo, status } = changes.fields;
  if (notes !== undefined) {
    const defect = await getRecord(context.transaction, 'defects', defectId);
    await upsertRows(context.transaction, 'defects', [editNotes(defect, notes, context.now)]);
  }
  await updateRecord(context, 'defects', defectId, {
    title,
    departmentId,
    isCritical,
    workOrderNo: workOrderNo === '' ? null : workOrderNo,
    ...(status && getStatusFields(status, context.now)),
  });
  await applyPhotoChanges(context, defectId, changes);
}

export function linkDefectToCheck(
  context: WriteContext,
  defectId: string,
  checkItemId: string,
): Promise<void> {
  return updateRecord(context, 'defects', defectId, { checkItemId });
}
