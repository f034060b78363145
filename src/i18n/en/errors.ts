import type { AppErrorCode } from '../../domain/errors';

/** The user's message for each `AppError` code. `hint_<reason>` replaces `hint` for that reason. */
export const errors = {
  BACKUP_INVALID: {
    title: 'Backup file not valid',
    hint_NOT_ZIP: 'It is not a ZIP file, or it was cut short. Choose a file that Davit exported.',
    hint_DAMAGED_ARCHIVE: 'Part of the ZIP file is damaged. Ask for it to be sent again.',
    hint_ENCRYPTED: 'It is protected by a password. Choose the file as Davit exported it.',
    hint_NO_DATA: 'It has no data.json inside. Choose a file that Davit exported.',
    hint_SEVERAL_BACKUPS: 'It holds more than one backup. Choose them one at a time.',
    hint_TOO_MANY_ENTRIES: 'It holds more than the limit of 100,000 files.',
    hint_DATA_TOO_LARGE: 'Its data.json is larger than the limit of 100 MB.',
    hint_CORRUPT_JSON: 'Its data.json is damaged. Ask for a new export.',
    hint_NEWER_VERSION: 'It was made by a newer version of Davit. Update the app, then try again.',
    hint_INVALID_VALUE: 'A value in it is missing or impossible ({{location}}).',
    hint_DUPLICATE_RECORD: 'It holds the same record twice ({{location}}).',
    hint_MISSING_PARENT: 'A record in it belongs to one that is missing ({{location}}).',
  },
  CAMERA_DENIED: {
    title: 'Camera access is off',
    hint: 'Choose a photo from the library, or allow the camera in the phone’s settings.',
  },
  CAMERA_UNAVAILABLE: {
    title: 'Camera unavailable',
    hint: 'You can still add photos from the library.',
  },
  DATABASE_TOO_NEW: {
    title: 'Update Davit',
    hint: 'Your records were saved by a newer version. They are untouched and will open after the update.',
  },
  EXPORT_FAILED: {
    title: 'Backup could not be created',
    hint: 'Nothing was shared. Try again.',
    hint_TOO_LARGE:
      'A backup holds up to 100,000 files and 100 MB of records. Export fewer craft at a time.',
  },
  FILE_TOO_LARGE: { title: 'This file is too large', hint: 'A checklist can be up to 50 MB.' },
  FILE_UNREADABLE: {
    title: 'Cannot read this file',
    hint: 'Save it on this phone first, then choose it again.',
  },
  PDF_UNREADABLE: {
    title: 'Cannot open this PDF',
    hint: 'It may be damaged or protected by a password. Try another copy.',
    hint_NOT_PDF: 'This file is not a PDF. Only PDF files can be imported.',
  },
  RECORD_NOT_FOUND: {
    title: 'No longer on this phone',
    hint: 'This record has been deleted.',
  },
  REPORT_FAILED: {
    title: 'Report could not be created, try without photos',
    hint: 'Your records are not affected.',
  },
  STORAGE_FULL: {
    title: 'Device storage full',
    hint: 'Free some space on this phone, then try again.',
  },
  UNEXPECTED: { title: 'Something went wrong', hint: 'Your saved records are safe. Try again.' },
} satisfies Record<
  AppErrorCode | 'UNEXPECTED',
  { title: string; [hintKey: `hint${string}`]: string }
>;
