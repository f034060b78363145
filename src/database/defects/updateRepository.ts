import { getCompletedDate } from '../../domain/defects/defectAge';
import { findCloseOut, type UpdateLine } from '../../domain/defects/defectUpdates';
import type { UpdateFormValues } from '../../domain/defects/updateForm';
import { toInstant } from '../../domain/time/localTime';
import { listIds } from '../../utils/collections';
import { addPhotos, listPhotos } from '../photos/photoRepository';
import { createRecords, getRecord, updateRecord } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import { getNextCreationMs } from './creationOrder';
import { listDefectUpdates } from './updateQueries';

/** Midday stays on the same date in the neighbouring time zones. */
const CORRECTED_COMPLETION_TIME = '12:00';

/** Appends a line to the defect's timeline and returns its id. */
export async function createUpdate(
  context: WriteContext,
  defectId: string,
  line: UpdateLine,
  photoId: string | null = null,
): Promise<string> {
  const createdMs = await getNextCreationMs(context, 'defectUpdates', defectId);
  const [updateId] = await createRecords(context, 'defectUpdates', [
    { ...line, defectId, photoId, isVoided: false, createdAt: new Date(createdMs).toISOString() },
  ]);
  return updateId;
}

/** The update's photo stays among the defect's photos. */
export function voidUpdate(context: WriteContext, updateId: string): Promise<void> {
  return updateRecord(context, 'defectUpdates', updateId, { isVoided: true });
}

/** Stores the update, and its photo as the defect's last photo unless the defect has it. */
export async function addUpdate(
  context: WriteContext,
  defectId: string,
  { photo, ...line }: UpdateFormValues,
): Promise<void> {
  if (photo && !listIds(await listPhotos(context.transaction, defectId)).includes(photo.id)) {
    await addPhotos(context, defectId, [photo]);
  }
  await createUpdate(context, defectId, line, photo?.id);
}

/** Replaces the defect's close-out, and completes the defect on `writtenAt` in `timeZone`. */
export async function replaceCloseOut(
  context: WriteContext,
  defectId: string,
  values: UpdateFormValues,
  timeZone: string,
): Promise<void> {
  const defect = await getRecord(context.transaction, 'defects', defectId);
  const previousCloseOut = findCloseOut(await listDefectUpdates(context.transaction, defectId));
  if (previousCloseOut) {
    await voidUpdate(context, previousCloseOut.id);
  }
  await addUpdate(context, defectId, values);
  if (getCompletedDate(defect, timeZone) !== values.writtenAt) {
    await updateRecord(context, 'defects', defectId, {
      status: 'COMPLETED',
      completedAt: toInstant(values.writtenAt, CORRECTED_COMPLETION_TIME, timeZone),
    });
  }
}
