import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { AppError, hasErrorCode } from '../domain/errors';
import { createTemporaryDirectory } from '../services/storage/directories';
import { runWithFreeStorage } from '../services/storage/freeStorage';
import type {
  DeviceInfo,
  DocumentPicker,
  FileSystem,
  PickDocumentOptions,
} from '../types/platform';
import { createId } from '../utils/ids';
import { toFilePath } from './fileUri';

type FileType = PickDocumentOptions['fileType'];

/** `.xls` can be picked, so that the user learns why it cannot be read. */
const PICKER_TYPES: Record<FileType, string[]> = {
  pdf: [types.pdf],
  zip: [types.zip],
  spreadsheet: [types.xlsx, types.csv, types.xls, types.plainText].flat(),
};

/** Mail apps and Windows give files these MIME types. iOS uses type identifiers instead. */
const OTHER_MIME_TYPES: Record<FileType, string[]> = {
  pdf: [],
  zip: ['application/x-zip-compressed', 'application/octet-stream'],
  spreadsheet: ['application/csv', 'application/octet-stream'],
};

async function pickFile(fileType: FileType): Promise<DocumentPickerResponse | null> {
  const otherTypes = Platform.OS === 'android' ? OTHER_MIME_TYPES[fileType] : [];
  try {
    const [file] = await pick({ type: [...PICKER_TYPES[fileType], ...otherTypes] });
    return file;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw new AppError('FILE_UNREADABLE', `Document picker failed: fileType=${fileType}`, {
      cause: error,
    });
  }
}

export async function copyToCache(uri: string, fileName: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new AppError('FILE_UNREADABLE', `keepLocalCopy failed: fileName=${fileName}`, {
      cause: copy.copyError,
    });
  }
  return toFilePath(copy.localUri);
}

async function deleteCopies(fileSystem: FileSystem, uri: string, fileName: string): Promise<void> {
  // On iOS `uri` is a copy that the picker made. On Android it is the user's own file.
  if (Platform.OS === 'ios') {
    await fileSystem.deletePath(toFilePath(uri));
  }
  // A failed `keepLocalCopy` does not report which cache subdirectory holds its partial file.
  for (const { name } of await fileSystem.listDirectory(fileSystem.cacheDirectory)) {
    await fileSystem.deletePath(`${fileSystem.cacheDirectory}/${name}/${fileName}`);
  }
}

function assertFileSize(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new AppError(
      'FILE_TOO_LARGE',
      `File is too large: sizeBytes=${sizeBytes}, maxSizeBytes=${maxSizeBytes}`,
    );
  }
}

export function createDocumentPicker(
  fileSystem: FileSystem,
  deviceInfo: DeviceInfo,
): DocumentPicker {
  return {
    async pickDocument({ fileType, maxSizeBytes = Infinity }) {
      const file = await pickFile(fileType);
      if (!file) {
        return null;
      }
      const fileName = `${createId()}.${fileType}`;
      // An Android provider can omit or misstate the size, so the copy is checked as well.
      const declaredSizeBytes = file.size ?? 0;
      try {
        assertFileSize(declaredSizeBytes, maxSizeBytes);
        const path = await runWithFreeStorage(deviceInfo, declaredSizeBytes, () =>
          copyToCache(file.uri, fileName),
        );
        const sizeBytes = await fileSystem.getFileSize(path);
        assertFileSize(sizeBytes, maxSizeBytes);
        return { path, name: file.name ?? '', sizeBytes };
      } catch (error) {
        await deleteCopies(fileSystem, file.uri, fileName);
        // Android reports the copy of an empty file as a failure; iOS returns the empty copy.
        if (file.size === 0 && hasErrorCode(error, 'FILE_UNREADABLE')) {
          const path = `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
          await fileSystem.writeFile(path, '', 'utf8');
          return { path, name: file.name ?? '', sizeBytes: 0 };
        }
        throw error;
      }
    },
  };
}
