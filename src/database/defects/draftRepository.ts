import type { DefectDraft } from '../../domain/defects/defectChanges';
import type { Instant } from '../../types/entities';
import type { Database } from '../schema';

// A draft is not a record: it is never exported, and writing it keeps the undo snapshot.

/** Returns the most recently changed draft first. */
export async function listDrafts(database: Database): Promise<DefectDraft[]> {
  const rows = await database
    .selectFrom('defectDrafts')
    .select('contentJson')
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map(row => JSON.parse(row.contentJson));
}

export async function findDraft(
  database: Database,
  draftId: string | undefined,
): Promise<DefectDraft | undefined> {
  return (await listDrafts(database)).find(({ id }) => id === draftId);
}

export async function saveDraft(
  database: Database,
  draft: DefectDraft,
  updatedAt: Instant,
): Promise<void> {
  const fileNames = draft.changes.addedPhotos.map(photo => photo.fileName);
  await database
    .replaceInto('defectDrafts')
    .values({ id: draft.id, updatedAt, fileNames, contentJson: JSON.stringify(draft) })
    .execute();
}

export async function deleteDraft(database: Database, draftId: string): Promise<void> {
  await database.deleteFrom('defectDrafts').where('id', '=', draftId).execute();
}
