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

async function assertPdfSignature(
  fileSystem: FileSystem,
  { path, sizeBytes }: PickedDocument,
): Promise<void> {
  const header = String.fromCharCode(
    ...(await fileSystem.readFileHeader(path, PDF_HEADER_BYTE_COUNT)),
  );
  if (!header.includes(PDF_SIGNATURE)) {
    throw new AppError('PDF_UNREADABLE', `File has no PDF signature: sizeBytes=${sizeBytes}`, {
      reason: 'NOT_PDF',
    });
  }
}

function storeChecklist(
  services: AppServices,
  { path, name, sizeBytes }: PickedDocument,
): Promise<string> {
  const { deviceInfo, fileSystem, storedFileMutex } = services;
  // The viewer percent-decodes its path, so the stored file never carries the user's name.
  const fileName = `${createId()}.pdf`;
  const baseName = getChecklistBaseName(name) || t('checklists.defaultName');
  return storedFileMutex.runExclusive(async () => {
    await runWithFreeStorage(deviceInfo, 0, () =>
      fileSystem.moveFile(path, getChecklistPath(fileSystem, fileName)),
    );
    return runWrite(services, context =>
      createChecklist(context, baseName, { fileName, sizeBytes }),
    );
  });
}

/** Lets the user pick a PDF and stores it. Returns the checklist's name, or null on cancel. */
export async function importChecklist(services: AppServices): Promise<string | null> {
  const document = await services.documentPicker.pickDocument({
    fileType: 'pdf',
    maxSizeBytes: MAX_CHECKLIST_BYTES,
  });
  if (document === null) {
    return null;
  }
  try {
    await assertPdfSignature(services.fileSystem, document);
    return await storeChecklist(services, document);
  } catch (error) {
    await services.fileSystem.deletePath(document.path);
    await deleteOrphanedFiles(services);
    throw error;
  }
}
