import {
  assignUniqueNames,
  getUniqueChecklistName,
  type NamedChecklist,
} from '../../domain/checklists/checklistNames';
import type { ChecklistDoc } from '../../types/entities';
import { createRecords } from '../records/records';
import type { WriteContext } from '../records/runWrite';
import type { Database } from '../schema';

export async function listChecklists(database: Database): Promise<NamedChecklist[]> {
  return assignUniqueNames(await database.selectFrom('checklistDocs').selectAll().execute());
}

/** Returns the unique name that the checklist gets. */
export async function createChecklist(
  context: WriteContext,
  baseName: string,
  file: Pick<ChecklistDoc, 'fileName' | 'sizeBytes'>,
): Promise<string> {
  const checklists = await listChecklists(context.transaction);
  const displayName = getUniqueChecklistName(
    baseName,
    checklists.map(({ name }) => name),
  );
  await createRecords(context, 'checklistDocs', [
    { ...file, displayName, importedAt: context.now },
  ]);
  return displayName;
}
