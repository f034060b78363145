import { createDefect, updateDefect } from '../../database/defects/defectRepository';
import { deleteDraft } from '../../database/defects/draftRepository';
import { runWrite } from '../../database/records/runWrite';
import { getDefectChanges } from '../../domain/defects/defectChanges';
import type { DefectFormValues } from '../../domain/defects/defectForm';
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
}

/** Saves a defect form and deletes its draft in one transaction. */
export async function saveDefect(
  services: AppServices,
  { craftId, defectId, checkItemId = null, draftId, baseValues, values }: DefectSubmission,
): Promise<void> {
  const changes = getDefectChanges(baseValues, values);
  await runWrite(services, async context => {
    await deleteDraft(context.transaction, draftId);
    await (defectId
      ? updateDefect(context, defectId, changes)
      : createDefect(context, { craftId, checkItemId }, values));
  });
  if (changes.removedPhotoIds.length > 0) {
    void deleteOrphanedFiles(services);
  }
}

/** Deletes a draft and the photos that only it referred to. */
export async function discardDraft(services: AppServices, draftId: string): Promise<void> {
  await deleteDraft(services.database, draftId);
  void deleteOrphanedFiles(services);
}
