import type { AppServices } from '../appServices';
import { hasCopyFromToday, saveAutomaticCopy } from '../recovery/automaticCopies';
import { deleteOrphanedFiles } from './orphanedFiles';

/**
 * The slow work that follows each launch and each change of date. The copy comes first, because it
 * rejects with DATABASE_DAMAGED for a database that must not decide which files are deleted.
 */
export async function runMaintenance(services: AppServices): Promise<void> {
  if (!(await hasCopyFromToday(services))) {
    await saveAutomaticCopy(services);
  }
  await deleteOrphanedFiles(services);
}
