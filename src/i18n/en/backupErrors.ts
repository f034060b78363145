export const backupErrors = {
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
  EXPORT_FAILED: {
    title: 'Backup could not be created',
    hint: 'Nothing was shared. Try again.',
    hint_INVALID_RECORD:
      'One record holds a value that could not be restored ({{location}}). Export the other craft with Choose craft.',
    hint_TOO_LARGE:
      'A backup holds up to 100,000 files and 100 MB of records. Export fewer craft at a time.',
  },
};
