import type { ComponentType } from 'react';
import type { CalendarDate, Instant } from './entities';

// Every `path` in this file is absolute, has no `file://` prefix and is not percent-encoded.

export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlConnection {
  /** Runs one statement. Rejects with a plain `Error` that contains SQLite's message. */
  execute(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
}

export interface DirectoryEntry {
  name: string;
  sizeBytes: number;
}

export interface FileSystem {
  /** Permanent and excluded from OS backups. */
  dataDirectory: string;
  /** The OS may empty this directory at any time. Only files inside it can be shared. */
  cacheDirectory: string;
  /** Returns the URI from which `Image` loads the file. */
  getFileUri(path: string): string;
  exists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  /** Returns the SHA-256 digest in hexadecimal, without loading the file into JavaScript. */
  hashFile(path: string): Promise<string>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Also creates missing parents. Resolves if the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** The parent of `targetPath` must exist, and `targetPath` must not. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** The parent of `targetPath` must exist, and `targetPath` must not. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Resolves if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** On iOS, rejects for invalid UTF-8. Android substitutes replacement characters. */
  readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string>;
  /** Returns the first `byteCount` bytes, or all bytes of a shorter file. */
  readFileHeader(path: string, byteCount: number): Promise<number[]>;
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  /** Adds the decoded bytes to the end of an existing file. */
  appendFile(path: string, base64: string): Promise<void>;
}

export interface ArchiveEntry {
  /** The name as stored in the archive; it may contain backslashes. */
  name: string;
  /** The declared uncompressed size, which a damaged archive can misstate. */
  sizeBytes: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface Archiver {
  /** Writes the contents of `sourceDirectory` to the root of a new ZIP file. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Rejects if the file is not a ZIP archive. On Android an empty file has zero entries. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Returns the path of each extracted file, in the order of `entryNames`. */
  extractEntries(
    archivePath: string,
    entryNames: string[],
    outputDirectory: string,
  ): Promise<string[]>;
}

export interface ResizeOptions {
  maxEdgePx: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

export interface ResizedImage {
  path: string;
  width: number;
  height: number;
  sizeBytes: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata to a temporary file, which the caller moves or deletes.
   * Never enlarges. Rejects if the source cannot be decoded.
   */
  resizeImage(sourcePath: string, options: ResizeOptions): Promise<ResizedImage>;
}

export interface PdfPrinter {
  /**
   * Prints `html` with the page size and margins of `PDF_PAGE`, so `html` holds no `@page` rule.
   * Returns the path of a temporary file, which the caller deletes.
   */
  printHtml(html: string): Promise<string>;
}

/** Comes back when the user taps the notification. */
export type NotificationData = Record<string, string>;

export interface ReminderScheduler {
  /**
   * Rejects if `fireAt` is not in the future. Does nothing while permission is missing. `id` must be
   * new, because Android finishes cancelling an id after the call has resolved.
   */
  schedule(
    id: string,
    fireAt: Instant,
    title: string,
    body: string,
    data?: NotificationData,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Includes a notification whose time passed while the device could not show it. */
  listPendingIds(): Promise<string[]>;
}

export interface EventSource<Event> {
  /** Takes one listener, which first receives the earlier events. Returns its unsubscribe function. */
  subscribe(listener: (event: Event) => void): () => void;
}

export type PermissionStatus = 'GRANTED' | 'DENIED' | 'NOT_REQUESTED';

export interface NotificationPermission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}

/** The camera and the library return paths of temporary files that the caller deletes, or `[]` on cancel. */
export interface PhotoPicker {
  /** Rejects with the `AppError` code CAMERA_DENIED or CAMERA_UNAVAILABLE. */
  capturePhoto(): Promise<string[]>;
  /**
   * `maxCount` is at least 1; older pickers ignore it and return more files. Rejects with the
   * `AppError` code FILE_UNREADABLE.
   */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Opens the system page on which the user can allow the camera. */
  openCameraSettings(): Promise<void>;
}

export interface PickDocumentOptions {
  /** A hint for the picker only: the user can still choose a file of another type. */
  fileType: 'pdf' | 'zip' | 'spreadsheet';
  maxSizeBytes?: number;
}

export interface PickedDocument {
  /** A temporary copy, which the caller moves or deletes. */
  path: string;
  /** The original file name, or '' if the provider gives none. */
  name: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /**
   * Returns null on cancel. Rejects with the `AppError` code FILE_TOO_LARGE, STORAGE_FULL or
   * FILE_UNREADABLE, and then keeps no copy.
   */
  pickDocument(options: PickDocumentOptions): Promise<PickedDocument | null>;
}

/** A file that the user opened with this app from another. */
export interface IncomingFile {
  /** Call it at once. Rejects with the `AppError` code STORAGE_FULL or FILE_UNREADABLE. */
  copyToCache(): Promise<PickedDocument>;
}

/** Android often reports a successful share as cancelled, so there a cancel is UNKNOWN. */
export type ShareResult = 'SHARED' | 'CANCELLED' | 'UNKNOWN';

export interface ShareSheet {
  /** `path` must be inside `FileSystem.cacheDirectory`. */
  shareFile(path: string, mimeType: string): Promise<ShareResult>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Clock {
  getNow(): Instant;
  /** Returns the IANA name of the device's current time zone. */
  getTimeZone(): string;
}

export interface DeviceInfo {
  getAppVersion(): string;
  getDeviceName(): Promise<string>;
  /** Returns null if the OS does not report the free space. */
  getFreeStorageBytes(): Promise<number | null>;
}

export interface Haptics {
  triggerFeedback(kind: 'success' | 'warning' | 'selection'): void;
}

export const APPEARANCES = ['SYSTEM', 'LIGHT', 'DARK'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Logger {
  /** `operation` is a fixed technical label and never contains user text. */
  logError(operation: string, error: unknown): void;
}

/** Fills its parent, scrolls vertically and zooms by pinch. `path` must not change while mounted. */
export interface PdfViewProps {
  path: string;
  /** Called once after loading and on each page change. `pageNumber` starts at 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  /** Called for a missing, corrupt or password-protected file. */
  onError(): void;
}

/** A modal picker that is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  maximumDate?: CalendarDate;
  onConfirm(value: string): void;
  onCancel(): void;
}

/** The device capabilities that an entry point passes to `App`. They hold no business logic. */
export interface PlatformServices {
  /**
   * Runs first at each launch. Creates the data and cache directories, and deletes the temporary
   * files that the pickers, the resizer and the printer left behind.
   */
  prepareStorage(): Promise<void>;
  /** Opens or creates `fileName` in the data directory. The default is `DATABASE_FILE_NAME`. */
  openSqlConnection(fileName?: string): Promise<SqlConnection>;
  /** Waits for running statements; later ones reject. Resolves if `fileName` is not open. */
  closeSqlConnection(fileName?: string): Promise<void>;
  /** Runs `task` once the current screen has had time to load. Returns a function that cancels it. */
  deferTask(task: () => unknown): () => void;
  /** Makes the system's own views, such as pickers and the share sheet, follow `appearance`. */
  applyAppearance(appearance: Appearance): void;
  fileSystem: FileSystem;
  archiver: Archiver;
  imageResizer: ImageResizer;
  pdfPrinter: PdfPrinter;
  reminderScheduler: ReminderScheduler;
  notificationPermission: NotificationPermission;
  notificationTaps: EventSource<NotificationData>;
  incomingFiles: EventSource<IncomingFile>;
  photoPicker: PhotoPicker;
  documentPicker: DocumentPicker;
  shareSheet: ShareSheet;
  preferences: KeyValueStorage;
  encryptedStorage: KeyValueStorage;
  clock: Clock;
  deviceInfo: DeviceInfo;
  haptics: Haptics;
  logger: Logger;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
