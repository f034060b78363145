import { sql } from 'kysely';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { insertRecordSet } from '../dev/datasets/insertRecordSet';
import { createNodeStorage } from '../dev/node/nodeStorage';
import { createEventQueue } from '../src/adapters/eventQueue';
import { DATABASE_FILE_NAME } from '../src/constants/database';
import { updateSettings } from '../src/database/settingsRepository';
import { startAppServices } from '../src/services/startAppServices';
import { getChecklistPath, getPhotoPath } from '../src/services/storage/directories';
import { createFakeClock } from './fakes/clock';
import { createFakePdfPrinter, createFakeShareSheet } from './fakes/output';
import {
  createFakeDocumentPicker,
  createFakeIncomingFiles,
  createFakePhotoPicker,
} from './fakes/pickers';
import { createFakeNotificationPermission, createFakeReminderScheduler } from './fakes/reminders';
import { createFakeTaskQueue } from './fakes/taskQueue';
import { FakeDateTimePicker, FakePdfView } from './fakes/views';
import { trackFileOperations, waitForFileOperations } from './fileOperations';
import { createJpeg, createPdf } from './files';
import { registerTeardown } from './teardown';

export const TODAY = '2027-03-10';
export const NOW = `${TODAY}T12:00:00.000Z`;

function createFakeKeyValueStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** A new device: a real SQLite file and real files in a temporary directory, and fakes for the rest. */
export function createTestPlatform({ now = NOW, timeZone = 'UTC' } = {}) {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'davit-test-'));
  const storage = createNodeStorage(rootDirectory);
  const clock = createFakeClock(now, timeZone);
  const notificationPermission = createFakeNotificationPermission();
  const logger = { logError: (operation, error) => console.error(operation, error) };
  const sqlConnections = new Map();

  registerTeardown(async () => {
    // Background database work, such as a reminder rebuild, fails once the connection is closed.
    logger.logError = () => {};
    await waitForFileOperations();
    await Promise.all([...sqlConnections.keys()].map(storage.closeSqlConnection));
    rmSync(rootDirectory, { recursive: true });
  });

  return {
    ...storage,
    fileSystem: trackFileOperations(storage.fileSystem),
    archiver: trackFileOperations(storage.archiver),
    imageResizer: trackFileOperations(storage.imageResizer),
    // The test and each launch of the app share one connection to each file.
    async openSqlConnection(fileName = DATABASE_FILE_NAME) {
      if (!sqlConnections.has(fileName)) {
        const sqlConnection = await storage.openSqlConnection(fileName);
        sqlConnections.set(fileName, sqlConnection);
        // The pragma fails on a damaged file, which only the app's own statements may report.
        await sqlConnection.execute('PRAGMA synchronous = OFF', []).catch(() => {});
      }
      return sqlConnections.get(fileName);
    },
    closeSqlConnection(fileName = DATABASE_FILE_NAME) {
      sqlConnections.delete(fileName);
      return storage.closeSqlConnection(fileName);
    },
    ...createFakeTaskQueue(),
    applyAppearance: jest.fn(),
    clock,
    logger,
    notificationPermission,
    notificationTaps: createEventQueue(),
    incomingFiles: createFakeIncomingFiles(storage.temporaryDirectory),
    reminderScheduler: createFakeReminderScheduler(clock, notificationPermission),
    pdfPrinter: createFakePdfPrinter(storage.temporaryDirectory),
    photoPicker: createFakePhotoPicker(storage.temporaryDirectory),
    documentPicker: createFakeDocumentPicker(storage.temporaryDirectory),
    shareSheet: createFakeShareSheet(storage.fileSystem.cacheDirectory),
    preferences: createFakeKeyValueStorage(),
    encryptedStorage: createFakeKeyValueStorage(),
    deviceInfo: {
      getAppVersion: () => '1.0.0',
      getDeviceName: jest.fn(async () => 'Test phone'),
      getFreeStorageBytes: jest.fn(async () => 8 * 1024 ** 3),
    },
    haptics: { triggerFeedback: jest.fn() },
    PdfView: FakePdfView,
    DateTimePicker: FakeDateTimePicker,
  };
}

/** A device past the disclaimer that holds `records`, with a file for each photo and checklist. */
export async function createTestServices({ now, timeZone, settings, ...records } = {}) {
  const services = await startAppServices(createTestPlatform({ now, timeZone }));
  await updateSettings(services.database, { disclaimerAccepted: true, ...settings });
  await services.storedFileMutex.runExclusive(async () => {
    await insertRecordSet(services.database, records);
    for (const photo of records.photos ?? []) {
      writeFileSync(getPhotoPath(services.fileSystem, photo.fileName), await createJpeg());
    }
    for (const checklist of records.checklistDocs ?? []) {
      writeFileSync(getChecklistPath(services.fileSystem, checklist.fileName), await createPdf());
    }
  });
  return services;
}

export function listRows(services, tableName) {
  return services.database.selectFrom(tableName).selectAll().execute();
}

/** Makes each write that needs a new database page fail with SQLITE_FULL. */
export async function limitDatabaseSize(services) {
  // SQLite raises a limit below the current size to the current size.
  await sql`PRAGMA max_page_count = 1`.execute(services.database);
}

export async function removeDatabaseSizeLimit(services) {
  await sql`PRAGMA max_page_count = 1000000`.execute(services.database);
}

/** Returns a spy that records logged errors. Without it, a logged error fails the test. */
export function captureLoggedErrors(services) {
  return jest.spyOn(services.logger, 'logError').mockImplementation();
}
