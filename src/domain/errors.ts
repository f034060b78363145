export type AppErrorCode =
  | 'BACKUP_INVALID'
  | 'CAMERA_DENIED'
  | 'CAMERA_UNAVAILABLE'
  | 'DATABASE_DAMAGED'
  | 'DATABASE_TOO_NEW'
  | 'EXPORT_FAILED'
  | 'FILE_TOO_LARGE'
  | 'FILE_UNREADABLE'
  | 'PDF_UNREADABLE'
  | 'RECORD_NOT_FOUND'
  | 'REPORT_FAILED'
  | 'SPREADSHEET_INVALID'
  | 'STORAGE_FULL';

interface AppErrorOptions {
  cause?: unknown;
  /** Selects the variant `hint_<reason>` of the user's message in `i18n/en/errors.ts`. */
  reason?: string;
  /** Values for the placeholders of the user's message. */
  values?: Record<string, string | number>;
}

/** An expected failure. `message` is technical and contains no user text; users see `code`'s text. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  readonly options: AppErrorOptions;

  constructor(code: AppErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.options = options;
  }
}

export function hasErrorCode(error: unknown, code: AppErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}
