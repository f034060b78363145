import type { DefectChanges } from '../../domain/defects/defectChanges';
import type { DefectFormValues } from '../../domain/defects/defectForm';
import type { Defect, DefectStatus, Instant } from '../../types/entities';
import { addPhotos, applyPhotoChanges } from '../photos/photoRepository';
import { createRecords, updateRecord } from '../records/records';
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
  craftId: string,
  { photos, otherCraftIds, ...values }: DefectFormValues,
): Promise<void> {
  const fields = {
    ...values,
    ...getStatusFields(values.status, context.now),
    workOrderNo: values.workOrderNo || null,
    dueAt: null,
    checkItemId: null,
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
  await updateRecord(context, 'defects', defectId, {
    title,
    notes,
    departmentId,
    isCritical,
    workOrderNo: workOrderNo === '' ? null : workOrderNo,
    ...(status && getStatusFields(status, context.now)),
  });
  await applyPhotoChanges(context, defectId, changes);
}
