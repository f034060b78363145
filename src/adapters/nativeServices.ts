import { Platform } from 'react-native';
import type { PlatformServices } from '../types/platform';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { applyAppearance } from './appearance';
import { createArchiver } from './archiver';
import { clock } from './clock';
import { deferTask } from './deferTask';
import { deviceInfo } from './deviceInfo';
import { createDocumentPicker } from './documentPicker';
import { encryptedStorage } from './encryptedStorage';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { imageResizer } from './imageResizer';
import { createIncomingFiles } from './incomingFiles';
import { IosDateTimePicker } from './IosDateTimePicker';
import { logger } from './logger';
import { createNotificationPermission } from './notificationPermission';
import { createNotificationTaps } from './notificationTaps';
import { createPdfPrinter } from './pdfPrinter';
import { PdfView } from './PdfView';
import { photoPicker } from './photoPicker';
import { preferences } from './preferences';
import { prepareStorage } from './prepareStorage';
import { createReminderScheduler } from './reminderScheduler';
import { createShareSheet } from './shareSheet';
import { createSqlConnections } from './sqlConnection';

export function createNativeServices(): PlatformServices {
  const notificationPermission = createNotificationPermission(preferences);
  return {
    prepareStorage: () => prepareStorage(logger),
    ...createSqlConnections(),
    deferTask,
    applyAppearance,
    fileSystem,
    archiver: createArchiver(fileSystem),
    imageResizer,
    pdfPrinter: createPdfPrinter(fileSystem),
    reminderScheduler: createReminderScheduler(notificationPermission),
    notificationPermission,
    notificationTaps: createNotificationTaps(preferences, logger),
    incomingFiles: createIncomingFiles(fileSystem, deviceInfo, logger),
    photoPicker,
    documentPicker: createDocumentPicker(fileSystem, deviceInfo),
    shareSheet: createShareSheet(fileSystem.cacheDirectory),
    preferences,
    encryptedStorage,
    clock,
    deviceInfo,
    haptics,
    logger,
    PdfView,
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  };
}
