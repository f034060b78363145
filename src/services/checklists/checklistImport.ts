import { createChecklist } from '../../database/checklists/checklistRepository';
import { runWrite } from '../../database/records/runWrite';
import { getChecklistBaseName, MAX_CHECKLIST_BYTES } from '../../domain/checklists/checklistNames';
import { AppError } from '../../domain/errors';
import { t } from '../../i18n/i18n';
import type { FileSystem, PickedDocument } from '../../types/platform';
import { createId } from '../../utils/ids';
import type { AppServices } from '../appServices';
import { getChecklistPath } from '../storage/directories';
import { runWithFreeStorage } from '../storage/freeStorage';
import { deleteOrphanedFiles } from '../storage/orphanedFiles';

/** PDF readers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_BYTE_COUNT = 1024;
const PDF_SIGNATURE = '%PDF-';

export async function hasPdfSignature(fileSystem: FileSystem, path: string): Promise<boolean> {
  const header = await fileSystem.readFileHeader(path, PDF_HEADER_BYTE_COUNT);
  return String.fromCharCode(...header).includes(PDF_SIGNATURE);
}

/** Rejects for a file that cannot be a checklist. Only the viewer can tell whether a PDF opens. */
export async function assertChecklistFile(
  fileSystem: FileSystem,
  { path, sizeBytes }: PickedDocument,
): Promise<void> {
  if (sizeBytes > MAX_CHECKLIST_BYTES) {
    throw new AppError('FILE_TOO_LARGE', `Checklist is too large: sizeBytes=${sizeBytes}`);
  }
  if (!(await hasPdfSignature(fileSystem, path))) {
    throw new AppError('PDF_UNREADABLE', `File has no PDF signature: sizeBytes=${sizeBytes}`, {
      reason: 'NOT_PDF',
    });
  }
}

/** Stores a copy, because the viewer has the file open. Returns the checklist's name. */
export async function storeChecklist(
  services: AppServices,
  { path, name, sizeBytes }: PickedDocument,
): Promise<string> {
  const { deviceInfo, fileSystem, storedFileMutex } = services;
  // The viewer percent-decodes its path, so the stored file never carries the user's name.
  const fileName = `${createId()}.pdf`;
  const baseName = getChecklistBaseName(name) || t('checklists.defaultName');
  try {
    return await storedFileMutex.runExclusive(async () => {
      await runWithFreeStorage(deviceInfo, sizeBytes, () =>
        fileSystem.copyFile(path, getChecklistPath(fileSystem, fileName)),
      );
      return runWrite(services, context =>
        createChecklist(context, baseName, { fileName, sizeBytes }),
      );
    });
  } catch (error) {
    await deleteOrphanedFiles(services);
    throw error;
  }
}
