import { version } from '../../package.json';
import { clock } from '../../src/adapters/clock';
import { deferTask } from '../../src/adapters/deferTask';
import { DATABASE_FILE_NAME } from '../../src/constants/database';
import type {
  FileSystem,
  KeyValueStorage,
  PlatformServices,
  ShareResult,
} from '../../src/types/platform';
import { DateTimePicker } from './DateTimePicker';
import { DEVICE_CONDITIONS } from './deviceConditions';
import { PdfView } from './PdfView';
import { documentPicker, incomingFiles, photoPicker } from './pickers';
import { notificationPermission, notificationTaps, reminderScheduler } from './reminders';
import { bindProcedure, getFileUri } from './serverClient';

async function createFileSystem(): Promise<FileSystem> {
  return {
    ...(await bindProcedure('getDirectories')()),
    getFileUri,
    exists: bindProcedure('exists'),
    getFileSize: bindProcedure('getFileSize'),
    hashFile: bindProcedure('hashFile'),
    listDirectory: bindProcedure('listDirectory'),
    createDirectory: bindProcedure('createDirectory'),
    copyFile: bindProcedure('copyFile'),
    moveFile: bindProcedure('moveFile'),
    deletePath: bindProcedure('deletePath'),
    readFile: bindProcedure('readFile'),
    readFileHeader: bindProcedure('readFileHeader'),
    appendFile: bindProcedure('appendFile'),
    writeFile: bindProcedure('writeFile'),
  };
}

function createKeyValueStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
  };
}

async function downloadFile(path: string): Promise<ShareResult> {
  if (DEVICE_CONDITIONS.shareResult !== 'CANCELLED') {
    Object.assign(document.createElement('a'), {
      href: getFileUri(path),
      download: path.split('/').at(-1),
    }).click();
  }
  return DEVICE_CONDITIONS.shareResult;
}

export async function createPreviewServices(): Promise<PlatformServices> {
  const fileSystem = await createFileSystem();
  return {
    prepareStorage: bindProcedure('prepareStorage'),
    async openSqlConnection(fileName = DATABASE_FILE_NAME) {
      await bindProcedure('openSqlConnection')(fileName);
      return {
        execute: (sql, parameters) => bindProcedure('executeSql')(sql, parameters, fileName),
      };
    },
    closeSqlConnection: bindProcedure('closeSqlConnection'),
    deferTask,
    applyAppearance: () => {},
    fileSystem,
    archiver: {
      createArchive: bindProcedure('createArchive'),
      listEntries: bindProcedure('listEntries'),
      extractEntries: bindProcedure('extractEntries'),
    },
    imageResizer: { resizeImage: bindProcedure('resizeImage') },
    pdfPrinter: { printHtml: bindProcedure('printHtml') },
    reminderScheduler,
    notificationPermission,
    notificationTaps,
    incomingFiles,
    photoPicker,
    documentPicker,
    shareSheet: { shareFile: downloadFile },
    preferences: createKeyValueStorage(`${fileSystem.dataDirectory}:preferences:`),
    encryptedStorage: createKeyValueStorage(`${fileSystem.dataDirectory}:encrypted:`),
    clock,
    deviceInfo: {
      getAppVersion: () => version,
      getDeviceName: async () => `Preview ${location.port}`,
      getFreeStorageBytes: async () => (DEVICE_CONDITIONS.isStorageFull ? 1 : null),
    },
    haptics: { triggerFeedback: () => navigator.vibrate?.(10) },
    logger: { logError: (operation, error) => console.error(operation, error) },
    PdfView,
    DateTimePicker,
  };
}
