import type { AppErrorCode } from '../../domain/errors';
import { backupErrors } from './backupErrors';
import { recoveryErrors } from './recovery';
import { reportErrors } from './reports';
import { spreadsheetErrors } from './spreadsheets';

/** The user's message for each `AppError` code. `hint_<reason>` replaces `hint` for that reason. */
export const errors = {
  ...backupErrors,
  ...recoveryErrors,
  ...reportErrors,
  ...spreadsheetErrors,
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
  STORAGE_FULL: {
    title: 'Device storage full',
    hint: 'Free some space on this phone, then try again.',
  },
  UNEXPECTED: {
    title: 'Something went wrong',
    hint: 'Try again. If it keeps happening, restart Davit.',
  },
} satisfies Record<
  AppErrorCode | 'UNEXPECTED',
  { title: string; [hintKey: `hint${string}`]: string }
>;
