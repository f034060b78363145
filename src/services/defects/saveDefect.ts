import {
  changeStatus,
  createDefect,
  moveDefect,
  updateDefect,
  type DefectMove,
} from '../../database/defects/defectRepository';
import { deleteDraft } from '../../database/defects/draftRepository';
import { addUpdate, replaceCloseOut } from '../../database/defects/updateRepository';
import { runWrite } from '../../database/records/runWrite';
import { getDefectChanges } from '../../domain/defects/defectChanges';
import type { DefectFormValues } from '../../domain/defects/defectForm';
import type { StatusChange } from '../../domain/defects/defectUpdates';
import type { UpdateFormValues } from '../../domain/defects/updateForm';
import { getLocalDay } from '../../domain/time/localTime';
import type { AppServices } from '../appServices';
import { deleteOrphanedFiles } from '../storage/orphanedFiles';

export interface DefectSubmission {
  craftId: string;
  /** Null for a new defect. */
  defectId: string | null;
  /** The check that a new defect is linked to. */
  checkItemId?: string | null;
  draftId: string;
  baseValues: DefectFormValues;
  values: DefectFormValues;
  move?: DefectMove;
  /** Signs the lines that a status change or a move adds to the timeline. */
  authorName?: string;
}

export interface SavedDefect {
  defectId: string;
  /** Present if an existing defect was completed or reopened. */
  statusChange?: StatusChange;
}

/** Saves a defect form and deletes its draft in one transaction. */
export async function saveDefect(
  services: AppServices,
  submission: DefectSubmission,
): Promise<SavedDefect> {
  const { craftId, defectId, checkItemId = null, values, move, authorName = '' } = submission;
  const changes = getDefectChanges(submission.baseValues, values);
  const { today, timeZone } = getLocalDay(services.clock);
  const origin = { authorName, writtenAt: today };

  const savedDefect = await runWrite(services, async (context): Promise<SavedDefect> => {
    await deleteDraft(context.transaction, submission.draftId);
    if (defectId === null) {
      return { defectId: await createDefect(context, { craftId, checkItemId }, values, origin) };
    }
    await updateDefect(context, defectId, changes);
    if (move) {
      await moveDefect(context, defectId, move, origin);
    }
    const { status } = changes.fields;
    return {
      defectId,
      statusChange: status && (await changeStatus(context, defectId, status, origin, timeZone)),
    };
  });
  if (changes.removedPhotoIds.length > 0) {
    void deleteOrphanedFiles(services);
  }
  return savedDefect;
}

export interface UpdateSubmission {
  defectId: string;
  draftId: string;
  values: UpdateFormValues;
}

/** Saves an update or a close-out and deletes its draft in one transaction. */
export function saveUpdate(
  services: AppServices,
  { defectId, draftId, values }: UpdateSubmission,
): Promise<void> {
  return runWrite(services, async context => {
    await deleteDraft(context.transaction, draftId);
    await (values.kind === 'COMPLETED'
      ? replaceCloseOut(context, defectId, values, services.clock.getTimeZone())
      : addUpdate(context, defectId, values));
  });
}

/** Deletes a draft and the photos that only it referred to. */
export async function discardDraft(services: AppServices, draftId: string): Promise<void> {
  await deleteDraft(services.database, draftId);
  void deleteOrphanedFiles(services);
}
