import {
  deleteDefectRecords,
  reinsertDefectRecords,
  type DefectRecords,
} from '../../database/defects/deletedDefects';
import { deleteDraft } from '../../database/defects/draftRepository';
import { listReferencedFileNames } from '../../database/records/fileReferenceQueries';
import { runWrite } from '../../database/records/runWrite';
import type { Photo } from '../../types/entities';
import type { FileSystem } from '../../types/platform';
import type { AppServices } from '../appServices';
import { createTemporaryDirectory, getStorageDirectory } from '../storage/directories';
import { deleteOrphanedFiles } from '../storage/orphanedFiles';

export interface DeletedDefect {
  records: DefectRecords;
  /** Holds the photo files, where `deleteOrphanedFiles` does not look, until the next launch. */
  undoDirectory: string;
}

/** Skips a file that is missing from `sourceDirectory` or is already in `targetDirectory`. */
async function movePhotoFiles(
  fileSystem: FileSystem,
  photos: readonly Photo[],
  sourceDirectory: string,
  targetDirectory: string,
): Promise<void> {
  for (const { fileName } of photos) {
    const sourcePath = `${sourceDirectory}/${fileName}`;
    const targetPath = `${targetDirectory}/${fileName}`;
    if ((await fileSystem.exists(sourcePath)) && !(await fileSystem.exists(targetPath))) {
      await fileSystem.moveFile(sourcePath, targetPath);
    }
  }
}

/** Deletes a defect and its form's draft. `undeleteDefect` accepts the result. */
export async function deleteDefect(
  services: AppServices,
  defectId: string,
): Promise<DeletedDefect> {
  const { fileSystem } = services;
  const undoDirectory = await createTemporaryDirectory(fileSystem);
  const deletedRecords = await services.storedFileMutex.runExclusive(async () => {
    const records = await runWrite(services, async context => {
      await deleteDraft(context.transaction, defectId);
      return deleteDefectRecords(context, defectId);
    });
    // A file that another row shares must stay where it is.
    const referencedNames = await listReferencedFileNames(services.database);
    const photos = records.photos.filter(({ fileName }) => !referencedNames.has(fileName));
    await movePhotoFiles(
      fileSystem,
      photos,
      getStorageDirectory(fileSystem, 'photos'),
      undoDirectory,
    );
    return records;
  });
  void deleteOrphanedFiles(services);
  return { records: deletedRecords, undoDirectory };
}

export function undeleteDefect(
  services: AppServices,
  { records, undoDirectory }: DeletedDefect,
): Promise<void> {
  const { fileSystem } = services;
  return services.storedFileMutex.runExclusive(async () => {
    await movePhotoFiles(
      fileSystem,
      records.photos,
      undoDirectory,
      getStorageDirectory(fileSystem, 'photos'),
    );
    await runWrite(services, context => reinsertDefectRecords(context, records));
  });
}
