export const recovery = {
  title: 'Your records cannot be opened',
  body_zero: 'The file that holds them is damaged or missing. Davit has deleted nothing.',
  body_one:
    'The file that holds them is damaged or missing. Your photo is still on this phone, and Davit has deleted nothing.',
  body_other:
    'The file that holds them is damaged or missing. Your {{count}} photos are still on this phone, and Davit has deleted nothing.',
  checking: 'Checking the automatic copy',
  copy: 'Automatic copy',
  noCopy: 'No automatic copy',
  noCopyHint: 'Use your last backup file, or one from a colleague.',
  useCopy: 'Use automatic copy',
  restoreFile: 'Restore a backup file',
  restoreQuestion: 'Restore this backup?',
  restoreBody: 'Exported {{time}}, with {{craft}} and {{defects}}.',
  restorePartialBody: 'Exported {{time}}, with {{craft}} and {{defects}}. It is not a full backup.',
  restore: 'Restore',
  startEmpty: 'Start empty',
  startEmptyQuestion: 'Start with no records?',
  startEmptyBody:
    'Your craft, defects, gear and inspections will not be shown. Photos are kept, and you can restore a backup file later.',
  startEmptyCopyBody:
    'The records in the automatic copy will be lost. Photos are kept, and you can restore a backup file later.',
  files: {
    title_one: '{{count}} file has no record',
    title_other: '{{count}} files have no record',
    body: 'Photos or checklists that were kept when your records were recovered.',
    share: 'Share as ZIP',
    sharing: 'Making the ZIP…',
    deleteQuestion_one: 'Delete {{count}} file?',
    deleteQuestion_other: 'Delete {{count}} files?',
    deleteBody: 'No backup from this phone will hold them. Share the ZIP first to keep them.',
  },
  clock: {
    title: 'Is today {{today}}?',
    body: 'Some changes are dated {{date}}, so they override newer work in every merge.',
    confirm: 'Yes, correct them',
    deny: 'No',
    corrected: 'Changes brought back to today',
    wrongTitle: 'Set the date on this phone',
    wrongBody: 'Correct it in the phone’s settings before you record anything.',
  },
};

export const recoveryErrors = {
  DATABASE_DAMAGED: {
    title: 'The records on this phone are damaged',
    hint: 'Use the automatic copy or a backup file.',
  },
};
